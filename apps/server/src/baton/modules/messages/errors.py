from http import HTTPStatus

from baton.core.errors import ApiError


class MessageIdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "message_id_conflict"


class WindowClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "window_closed"


class InvalidQuoteError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "invalid_quote"


class UnseenReplyError(ApiError):
    """`details.member_name` is null for a reply from the WhatsApp Business app."""

    status = HTTPStatus.CONFLICT
    code = "unseen_reply"
