from http import HTTPStatus

from baton.core.errors import ApiError


class KnowledgeChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "knowledge_changed"
