from http import HTTPStatus

from baton.core.errors import ApiError


class AlreadyClaimedError(ApiError):
    """`details` has `assignee_member_id` and `assignee_name`."""

    status = HTTPStatus.CONFLICT
    code = "already_claimed"


class UnseenMessageError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "unseen_customer_message"
