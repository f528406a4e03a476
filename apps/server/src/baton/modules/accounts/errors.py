from http import HTTPStatus

from baton.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class NoWorkspaceError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "no_workspace"
