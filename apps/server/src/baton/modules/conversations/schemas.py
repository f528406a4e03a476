from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.models.conversation import ConversationMode, ConversationSource, ConversationStatus
from baton.models.message import MessageSender


class ContactSummary(ResponseModel):
    id: UUID
    name: str
    phone: str | None


class ConversationResponse(ResponseModel):
    id: UUID
    workspace_id: UUID
    contact_id: UUID
    contact: ContactSummary
    source: ConversationSource
    status: ConversationStatus
    mode: ConversationMode
    assignee_member_id: UUID | None
    assignee_name: str | None
    awaiting_reply_since: datetime | None
    snoozed_until: datetime | None
    has_failed_delivery: bool
    last_message_at: datetime
    last_message_sender: MessageSender | None
    last_message_member_id: UUID | None
    last_preview: str
    last_customer_message_id: UUID | None
    last_customer_message_at: datetime | None
    last_read_at: datetime
    unread_count: int = Field(description="At most 100.")


class SeenMessageGuard(RequestModel):
    expected_last_customer_message_id: UUID | None = Field(
        default=None,
        description="When present, closing or snoozing fails if the stored value differs.",
    )


class ConversationUpdate(SeenMessageGuard):
    status: ConversationStatus | None = None
    mode: ConversationMode | None = None


class ClaimRequest(RequestModel):
    expected_assignee_member_id: UUID | None = None


class AssignRequest(RequestModel):
    member_id: UUID | None = Field(description="Null releases the conversation.")


class ReadRequest(RequestModel):
    message_id: UUID
