from http import HTTPStatus

from baton.core.errors import ApiError


class UndoUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "undo_unavailable"
