from http import HTTPStatus

from baton.core.errors import ApiError


class OriginNotAllowedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "origin_not_allowed"


class TooManyOriginsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "too_many_origins"
