from http import HTTPStatus

from baton.core.errors import ApiError


class MessageIdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "message_id_conflict"


class WindowClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "window_closed"
