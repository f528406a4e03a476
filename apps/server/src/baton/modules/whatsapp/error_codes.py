from baton.models.message_codes import DeliveryFailure

ERROR_CODES_BY_FAILURE = {
    DeliveryFailure.RATE_LIMITED: {4, 80007, 130429, 131056},
    DeliveryFailure.PROVIDER_UNAVAILABLE: {1, 2, 131000, 131016, 131057, 133004},
    DeliveryFailure.CHANNEL_DISCONNECTED: {0, 3, 10, 190, 131005, *range(200, 300)},
    DeliveryFailure.NUMBER_NOT_REGISTERED: {33, 131037, 131045, 133010},
    DeliveryFailure.ACCOUNT_RESTRICTED: {368, 131031},
    DeliveryFailure.COUNTRY_NOT_ALLOWED: {130497},
    DeliveryFailure.NUMBER_LIMITED: {131048, 131064},
    DeliveryFailure.BILLING_PROBLEM: {131042},
    DeliveryFailure.WINDOW_CLOSED: {131047},
    DeliveryFailure.RECIPIENT_UNREACHABLE: {131026},
    DeliveryFailure.RECIPIENT_NOT_ALLOWED: {131021, 131030},
    DeliveryFailure.MARKETING_LIMITED: {130472, 131049},
    DeliveryFailure.MARKETING_OPTED_OUT: {131050},
    DeliveryFailure.PHONE_REQUIRED: {131062},
    DeliveryFailure.MEDIA_REJECTED: {131053},
    DeliveryFailure.TEMPLATE_PARAMETERS_INVALID: {132000, 132012, 132018},
    DeliveryFailure.TEMPLATE_TOO_LONG: {132005},
    DeliveryFailure.TEMPLATE_UNAVAILABLE: {132001, 132007, 132015, 132016},
}


def get_delivery_failure(error_code: int | None) -> DeliveryFailure:
    if error_code is None:
        return DeliveryFailure.PROVIDER_UNAVAILABLE
    for failure, error_codes in ERROR_CODES_BY_FAILURE.items():
        if error_code in error_codes:
            return failure
    return DeliveryFailure.UNKNOWN
