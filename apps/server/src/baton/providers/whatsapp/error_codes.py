"""The Cloud API's documented error codes, by cause. Each cause is a `DeliveryFailure` value."""

ERROR_CODES_BY_CAUSE = {
    "rate_limited": {4, 80007, 130429, 131056},
    "provider_unavailable": {1, 2, 131000, 131016, 131057, 133004},
    "channel_disconnected": {0, 3, 10, 190, 131005, *range(200, 300)},
    "number_not_registered": {33, 131037, 131045, 133010},
    "account_restricted": {368, 131031},
    "country_not_allowed": {130497},
    "number_limited": {131048, 131064},
    "billing_problem": {131042},
    "window_closed": {131047},
    "recipient_unreachable": {131026},
    "recipient_not_allowed": {131021, 131030},
    "marketing_limited": {130472, 131049},
    "marketing_opted_out": {131050},
    "phone_required": {131062},
    "media_rejected": {131053},
    "template_parameters_invalid": {132000, 132012, 132018},
    "template_too_long": {132005},
    "template_unavailable": {132001, 132007, 132015, 132016},
    "unknown": {100, 131008, 131009, 131051, 131052, 135000},
}
CAUSES_BY_ERROR_CODE = {
    code: cause for cause, codes in ERROR_CODES_BY_CAUSE.items() for code in codes
}
RETRYABLE_CAUSES = {"rate_limited", "provider_unavailable"}
