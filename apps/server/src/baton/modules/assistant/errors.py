from http import HTTPStatus

from baton.core.errors import ApiError


class AssistantUnavailableError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "assistant_unavailable"


class KnowledgeFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "knowledge_full"
