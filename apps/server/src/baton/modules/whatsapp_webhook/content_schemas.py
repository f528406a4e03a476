"""The objects that a webhook message's `type` names."""

from typing import Annotated, Literal

from pydantic import AliasChoices, AliasPath, Field, TypeAdapter

from baton.modules.whatsapp_webhook.schemas import (
    Identifier,
    Label,
    Lenient,
    WaId,
    WebhookModel,
    declare_nested_field,
)

CurrencyCode = Annotated[str, Field(pattern=r"^[A-Za-z]{3}$")]


class TextContent(WebhookModel):
    body: str = Field(min_length=1)


class MediaContent(WebhookModel):
    id: Identifier
    mime_type: Lenient[Identifier | None] = None
    caption: Lenient[str] = ""
    filename: Lenient[Label | None] = None


class LocationContent(WebhookModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    name: Lenient[Label | None] = None
    address: Lenient[Label | None] = None


class CardPhone(WebhookModel):
    phone: Lenient[Label | None] = None
    wa_id: Lenient[WaId | None] = None


class CardEmail(WebhookModel):
    email: Lenient[Label | None] = None


class CardContent(WebhookModel):
    name: Lenient[Label | None] = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("name", "formatted_name"), AliasPath("name", "first_name")
        ),
    )
    organization: Lenient[Label | None] = declare_nested_field("org", "company")
    phones: Lenient[list[CardPhone]] = Field(default_factory=list)
    emails: Lenient[list[CardEmail]] = Field(default_factory=list)
    origin: Lenient[str | None] = None


CARD_LIST_ADAPTER = TypeAdapter[list[CardContent]](
    Annotated[list[CardContent], Field(min_length=1)]
)


class ProductItem(WebhookModel):
    product_id: Label = Field(validation_alias="product_retailer_id")
    quantity: int = Field(ge=0)
    unit_price: Lenient[float | None] = Field(default=None, validation_alias="item_price")
    currency: Lenient[CurrencyCode | None] = None


class OrderContent(WebhookModel):
    text: Lenient[Label | None] = None
    product_items: list[ProductItem] = Field(min_length=1)


class ButtonReplyContent(WebhookModel):
    """A tap on a template's quick reply, a reply button or a list row."""

    title: Label = Field(
        validation_alias=AliasChoices(
            "text", AliasPath("button_reply", "title"), AliasPath("list_reply", "title")
        )
    )
    description: Lenient[Label | None] = declare_nested_field("list_reply", "description")


class ReactionContent(WebhookModel):
    message_id: Identifier
    emoji: Lenient[str] = ""


class RevokeContent(WebhookModel):
    original_message_id: Identifier


class EditContent(WebhookModel):
    original_message_id: Identifier
    # Absent when the edit removed a caption.
    text: str = Field(
        default="",
        validation_alias=AliasChoices(
            AliasPath("message", "text", "body"),
            AliasPath("message", "image", "caption"),
            AliasPath("message", "video", "caption"),
            AliasPath("message", "document", "caption"),
        ),
    )
    type: Literal["text", "image", "video", "document"] = Field(
        validation_alias=AliasPath("message", "type")
    )


class SystemContent(WebhookModel):
    wa_id: Lenient[WaId | None] = None
    user_id: Lenient[Identifier | None] = None
    previous_user_id: Lenient[Identifier | None] = None
