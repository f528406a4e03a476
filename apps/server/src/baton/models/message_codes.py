from enum import StrEnum, auto


class SystemEventKind(StrEnum):
    TAKE_OVER = auto()
    ASSIGNMENT = auto()
    MODE_CHANGE = auto()
    STATUS_CHANGE = auto()
    HANDOFF = auto()
    CONTACT_CHANGE = auto()
    CALL = auto()
    SNOOZE = auto()
    AUTOMATION = auto()


class DeliveryFailure(StrEnum):
    """The cause of a failed send. The app maps each value to text for the agent."""

    NOT_CONFIRMED = auto()
    RATE_LIMITED = auto()
    PROVIDER_UNAVAILABLE = auto()
    CHANNEL_DISCONNECTED = auto()
    NUMBER_NOT_REGISTERED = auto()
    ACCOUNT_RESTRICTED = auto()
    COUNTRY_NOT_ALLOWED = auto()
    NUMBER_LIMITED = auto()
    BILLING_PROBLEM = auto()
    WINDOW_CLOSED = auto()
    RECIPIENT_UNREACHABLE = auto()
    RECIPIENT_NOT_ALLOWED = auto()
    MARKETING_LIMITED = auto()
    MARKETING_OPTED_OUT = auto()
    PHONE_REQUIRED = auto()
    MEDIA_REJECTED = auto()
    TEMPLATE_PARAMETERS_INVALID = auto()
    TEMPLATE_TOO_LONG = auto()
    TEMPLATE_UNAVAILABLE = auto()
    UNKNOWN = auto()
