"""The parts of a Cloud API webhook that Baton reads.

Array items are typed `Any` and validated one at a time, so that an invalid item does not discard
the others.
"""

from typing import Annotated, Any, TypeVar

from pydantic import (
    AliasPath,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticUseDefault

from baton.core.clock import get_current_time

ValueT = TypeVar("ValueT")


def use_default_if_invalid(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError as error:
        raise PydanticUseDefault from error


# An invalid value counts as absent, so that an optional field never discards its message.
Lenient = Annotated[ValueT, WrapValidator(use_default_if_invalid)]
# Bounded, because PostgreSQL rejects an index entry over about 2,700 bytes.
Identifier = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=512)]
WaId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{1,20}$")]
Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
ErrorCode = Annotated[int, Field(ge=0, lt=2**31)]


def declare_nested_field(key: str, *nested_keys: str | int) -> Any:
    return Field(default=None, validation_alias=AliasPath(key, *nested_keys))


class WebhookModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, allow_inf_nan=False)


class WebhookBody(WebhookModel):
    entry: list[Any] = []


class WebhookEntry(WebhookModel):
    # The business account id.
    id: Lenient[str] = ""
    changes: list[Any] = []


class WebhookChange(WebhookModel):
    field: str
    value: dict[str, Any]


class MessagesValue(WebhookModel):
    phone_number_id: Identifier = Field(validation_alias=AliasPath("metadata", "phone_number_id"))
    contacts: Lenient[list[Any]] = []
    messages: Lenient[list[Any]] = []
    message_echoes: Lenient[list[Any]] = []
    statuses: Lenient[list[Any]] = []
    errors: Lenient[list[Any]] = []


class WebhookError(WebhookModel):
    code: ErrorCode


class WebhookContact(WebhookModel):
    wa_id: Lenient[WaId | None] = None
    user_id: Lenient[Identifier | None] = None
    name: Lenient[Label | None] = declare_nested_field("profile", "name")
    username: Lenient[Label | None] = declare_nested_field("profile", "username")


class WebhookMessage(WebhookModel):
    """A customer's message. Its content is the extra field that `type` names."""

    model_config = ConfigDict(extra="allow")

    id: Identifier
    type: Lenient[str] = "unsupported"
    timestamp: Lenient[AwareDatetime] = Field(default_factory=get_current_time)
    customer_wa_id: Lenient[WaId | None] = Field(None, validation_alias="from")
    customer_user_id: Lenient[Identifier | None] = Field(None, validation_alias="from_user_id")
    context: Lenient[dict[str, Any]] = {}
    quoted_id: Lenient[Identifier | None] = declare_nested_field("context", "id")
    ad_headline: Lenient[Label | None] = declare_nested_field("referral", "headline")
    error_code: Lenient[ErrorCode | None] = declare_nested_field("errors", 0, "code")
    origin: Lenient[str | None] = None

    @property
    def content(self) -> Any:
        return (self.model_extra or {}).get(self.type)

    @property
    def is_forwarded(self) -> bool:
        return bool(self.context.get("forwarded") or self.context.get("frequently_forwarded"))


class WebhookEcho(WebhookMessage):
    """A message that the business sent from the WhatsApp Business app."""

    customer_wa_id: Lenient[WaId | None] = Field(None, validation_alias="to")
    customer_user_id: Lenient[Identifier | None] = Field(None, validation_alias="to_user_id")


class WebhookStatus(WebhookModel):
    id: Identifier
    status: str
    biz_opaque_callback_data: Lenient[str | None] = None
    error_code: Lenient[ErrorCode | None] = declare_nested_field("errors", 0, "code")
