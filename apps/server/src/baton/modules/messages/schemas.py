from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.models.message import DeliveryStatus, MessageSender, MessageType
from baton.models.message_codes import DeliveryFailure, SystemEventKind
from baton.modules.conversations.handoff import HandoffReason
from baton.modules.media.schemas import MediaResponse

MAX_TEXT_LENGTH = 4096


class MessageDetails(ResponseModel):
    handoff_reason: HandoffReason | None = None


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
    reaction: str | None
    edited_at: datetime | None
    deleted_at: datetime | None
    external_id: str | None
    delivery: DeliveryStatus
    delivery_failure: DeliveryFailure | None
    created_at: datetime = Field(description="Arrival time, which orders the history.")
    provider_sent_at: datetime | None = Field(description="The time to display, when present.")


class MessagePage(ResponseModel):
    items: list[MessageResponse]
    next_cursor: str | None


class SendMessageRequest(RequestModel):
    id: UUID = Field(description="Chosen by the client; the idempotency key.")
    type: Literal["text"]
    body: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
