from http import HTTPStatus

from baton.core.errors import ApiError


class AlreadyMemberError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_member"


class AlreadyInvitedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_invited"
