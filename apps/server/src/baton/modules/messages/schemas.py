from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field, model_validator

from baton.core.pagination import PageQuery
from baton.core.schemas import RequestModel, ResponseModel
from baton.models.message import DeliveryStatus, MessageSender, MessageType
from baton.models.message_codes import DeliveryFailure, SystemEventKind
from baton.modules.conversations.handoff import HandoffReason
from baton.modules.media.schemas import MediaResponse
from baton.modules.messages.rich_content import ContactCard, OrderItem, SharedLocation
from baton.modules.templates.schemas import VariableValues

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
MAX_MENTION_COUNT = 100


class MessageDetails(ResponseModel):
    """A message has only the fields that apply to its type."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    handoff_reason: HandoffReason | None = None
    location: SharedLocation | None = None
    contact_cards: list[ContactCard] | None = None
    order_items: list[OrderItem] | None = None
    order_note: str | None = None
    ad_headline: str | None = None
    is_button_reply: bool = False
    is_forwarded: bool = False


class QuotedMessage(ResponseModel):
    id: UUID
    sender: MessageSender
    member_id: UUID | None
    member_name: str | None
    type: MessageType
    body: str
    deleted_at: datetime | None


class MessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    sender: MessageSender
    member_id: UUID | None
    member_name: str | None
    type: MessageType
    body: str
    media_id: UUID | None
    media: MediaResponse | None = None
    template_id: UUID | None
    details: MessageDetails | None
    event_kind: SystemEventKind | None
    quoted_message_id: UUID | None
    quoted_message: QuotedMessage | None = None
    is_quote_unavailable: bool = Field(description="It quotes a message that is not stored.")
    reaction: str | None
    edited_at: datetime | None
    deleted_at: datetime | None
    external_id: str | None
    delivery: DeliveryStatus
    delivery_failure: DeliveryFailure | None
    created_at: datetime = Field(description="Arrival time, which orders the history.")
    provider_sent_at: datetime | None = Field(description="The time to display, when present.")


class HistoryQuery(PageQuery):
    newer_cursor: str | None = Field(default=None, max_length=200)
    around_message_id: UUID | None = Field(default=None, description="Centers the page on it.")

    @model_validator(mode="after")
    def require_one_position(self) -> Self:
        if sum(map(bool, [self.cursor, self.newer_cursor, self.around_message_id])) > 1:
            raise ValueError("cursor, newer_cursor and around_message_id are mutually exclusive")
        return self


class FirstUnreadMessageResponse(ResponseModel):
    message_id: UUID | None


class MessagePage(ResponseModel):
    items: list[MessageResponse]
    next_cursor: str | None
    newer_cursor: str | None = Field(
        description="Continues an `around_message_id` or `newer_cursor` page towards the latest."
    )


class SendMessageRequest(RequestModel):
    id: UUID = Field(description="Chosen by the client; the idempotency key.")
    type: Literal["text", "image", "video", "document", "note", "template"]
    body: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    media_id: UUID | None = Field(default=None, description="An upload; `body` is its caption.")
    template_id: UUID | None = Field(default=None, description="Its text replaces `body`.")
    variables: VariableValues = Field(default_factory=dict)
    mentioned_member_ids: list[UUID] = Field(default_factory=list, max_length=MAX_MENTION_COUNT)
    quoted_message_id: UUID | None = None
    last_seen_message_at: AwareDatetime | None = Field(
        default=None, description="A reply is refused if another person has replied since then."
    )

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.type in ("text", "note") and not self.body:
            raise ValueError(f"type={self.type} requires a non-empty body")
        if (self.type in ("image", "video", "document")) != (self.media_id is not None):
            raise ValueError("media_id must be set if and only if type is image, video or document")
        if self.media_id and len(self.body) > MAX_CAPTION_LENGTH:
            raise ValueError(f"body of type={self.type} exceeds max_length={MAX_CAPTION_LENGTH}")
        if (self.type == "template") != (self.template_id is not None):
            raise ValueError("template_id must be set if and only if type=template")
        if self.mentioned_member_ids and self.type != "note":
            raise ValueError(f"mentioned_member_ids requires type=note, but type={self.type}")
        return self
