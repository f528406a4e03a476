from http import HTTPStatus

from baton.core.errors import ApiError


class DuplicateShortcutError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "duplicate_shortcut"


class SavedReplyLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "saved_reply_limit"
