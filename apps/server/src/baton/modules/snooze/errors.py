from http import HTTPStatus

from baton.core.errors import ApiError


class ConversationClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conversation_closed"
