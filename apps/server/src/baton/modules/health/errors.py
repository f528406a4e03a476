from http import HTTPStatus

from baton.core.errors import ApiError


class NotReadyError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "not_ready"
