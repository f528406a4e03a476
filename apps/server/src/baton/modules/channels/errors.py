from http import HTTPStatus

from baton.core.errors import ApiError


class AccessTokenRejectedError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "access_token_rejected"


class BusinessAccountNotFoundError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "business_account_not_found"


class PhoneNumberNotFoundError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "phone_number_not_found"


class AccountRestrictedError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "account_restricted"


class VerificationUnavailableError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "verification_unavailable"


class PhoneNumberInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "phone_number_in_use"
