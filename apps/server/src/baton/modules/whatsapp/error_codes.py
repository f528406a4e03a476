from baton.models.message_codes import DeliveryFailure
from baton.providers.whatsapp.error_codes import CAUSES_BY_ERROR_CODE
from baton.providers.whatsapp.interface import WhatsAppRejectedError


def get_delivery_failure(error_code: int | None) -> DeliveryFailure:
    if error_code in CAUSES_BY_ERROR_CODE:
        return DeliveryFailure(CAUSES_BY_ERROR_CODE[error_code])
    return DeliveryFailure.UNKNOWN


def get_rejection_failure(error: WhatsAppRejectedError) -> DeliveryFailure:
    # A connection failure has no error code.
    if error.code is None and error.is_retryable:
        return DeliveryFailure.PROVIDER_UNAVAILABLE
    return get_delivery_failure(error.code)
