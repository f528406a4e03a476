from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from baton.core.schemas import RequestModel, ResponseModel
from baton.models.message import DeliveryStatus, MessageSender, MessageType
from baton.models.message_codes import DeliveryFailure, SystemEventKind
from baton.modules.conversations.handoff import HandoffReason
from baton.modules.media.schemas import MediaResponse
from baton.modules.templates.schemas import VariableValues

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
    type: Literal["text", "template"]
    body: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    template_id: UUID | None = Field(default=None, description="Its text replaces `body`.")
    variables: VariableValues = Field(default_factory=dict)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.type == "text" and not self.body:
            raise ValueError(f"type={self.type} requires a non-empty body")
        if (self.type == "template") != (self.template_id is not None):
            raise ValueError("template_id must be set if and only if type=template")
        return self
