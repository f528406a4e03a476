from http import HTTPStatus

from baton.core.errors import ApiError


class LastAdminError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "last_admin"
