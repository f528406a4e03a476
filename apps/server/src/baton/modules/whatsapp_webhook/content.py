"""Converts the content of a webhook message to the form in which Baton stores it."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from pydantic import ValidationError

from baton.models.message import MessageType
from baton.modules.messages.rich_content import ContactCard, OrderItem, SharedLocation
from baton.modules.messages.schemas import MessageDetails
from baton.modules.whatsapp_webhook.content_schemas import (
    CARD_LIST_ADAPTER,
    ButtonReplyContent,
    CardContent,
    LocationContent,
    MediaContent,
    OrderContent,
    TextContent,
)

MEDIA_UNAVAILABLE_CODE = 131052
MEDIA_UNAVAILABLE_TEXT = "The customer’s file could not be received"
UNSUPPORTED_MESSAGE_TEXT = "This message cannot be shown"


@dataclass(frozen=True)
class MessageContent:
    type: MessageType
    # For structured content, a summary that search, previews and the assistant read.
    body: str
    details: MessageDetails = field(default_factory=MessageDetails)
    media: MediaContent | None = None


def join_nonempty_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def parse_text(content: Any) -> MessageContent:
    return MessageContent(MessageType.TEXT, TextContent.model_validate(content).body)


def parse_media(message_type: MessageType, content: Any) -> MessageContent:
    media = MediaContent.model_validate(content)
    return MessageContent(message_type, media.caption, media=media)


def parse_location(content: Any) -> MessageContent:
    location = SharedLocation.model_validate(LocationContent.model_validate(content))
    body = join_nonempty_parts(", ", location.name, location.address)
    return MessageContent(MessageType.LOCATION, body, MessageDetails(location=location))


def build_contact_card(card: CardContent) -> ContactCard:
    return ContactCard(
        name=card.name,
        organization=card.organization,
        phones=[item.phone or f"+{item.wa_id}" for item in card.phones if item.phone or item.wa_id],
        emails=[item.email for item in card.emails if item.email],
    )


def parse_contact_cards(content: Any) -> MessageContent:
    cards = [build_contact_card(card) for card in CARD_LIST_ADAPTER.validate_python(content)]
    summaries = [join_nonempty_parts(", ", card.name, *card.phones, *card.emails) for card in cards]
    details = MessageDetails(contact_cards=cards)
    return MessageContent(MessageType.CONTACTS, join_nonempty_parts("; ", *summaries), details)


def parse_order(content: Any) -> MessageContent:
    order = OrderContent.model_validate(content)
    items = [OrderItem.model_validate(item) for item in order.product_items]
    summary = ", ".join(f"{item.quantity} × {item.product_id}" for item in items)
    details = MessageDetails(order_items=items, order_note=order.text)
    return MessageContent(
        MessageType.ORDER, join_nonempty_parts("\n", summary, order.text), details
    )


def parse_button_reply(content: Any) -> MessageContent:
    reply = ButtonReplyContent.model_validate(content)
    body = join_nonempty_parts("\n", reply.title, reply.description)
    return MessageContent(MessageType.TEXT, body, MessageDetails(is_button_reply=True))


CONTENT_PARSERS: dict[str, Callable[[Any], MessageContent]] = {
    "text": parse_text,
    "image": partial(parse_media, MessageType.IMAGE),
    "video": partial(parse_media, MessageType.VIDEO),
    "audio": partial(parse_media, MessageType.AUDIO),
    "document": partial(parse_media, MessageType.DOCUMENT),
    "sticker": partial(parse_media, MessageType.STICKER),
    "location": parse_location,
    "contacts": parse_contact_cards,
    "order": parse_order,
    "button": parse_button_reply,
    "interactive": parse_button_reply,
}


def parse_content(webhook_type: str, content: Any, error_code: int | None = None) -> MessageContent:
    """Return a placeholder when `webhook_type` is unknown or `content` is missing or invalid."""
    if webhook_type in CONTENT_PARSERS:
        with suppress(ValidationError):
            return CONTENT_PARSERS[webhook_type](content)
    if error_code == MEDIA_UNAVAILABLE_CODE:
        return MessageContent(MessageType.UNSUPPORTED, MEDIA_UNAVAILABLE_TEXT)
    return MessageContent(MessageType.UNSUPPORTED, UNSUPPORTED_MESSAGE_TEXT)
