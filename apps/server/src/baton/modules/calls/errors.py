from http import HTTPStatus

from baton.core.errors import ApiError


class CallingNotConfiguredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "calling_not_configured"


class CallingUnavailableError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "calling_unavailable"


class CallbackPhoneMissingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "callback_phone_missing"


class ContactPhoneMissingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "contact_phone_missing"


class CallInProgressError(ApiError):
    """`details` has the `call_id` and `conversation_id` of the member's active call."""

    status = HTTPStatus.CONFLICT
    code = "call_in_progress"


START_CALL_ERRORS = (
    CallingNotConfiguredError,
    CallingUnavailableError,
    CallbackPhoneMissingError,
    ContactPhoneMissingError,
    CallInProgressError,
)
