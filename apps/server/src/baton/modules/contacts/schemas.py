from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.phones import Phone
from baton.core.schemas import Name, RequestModel, ResponseModel
from baton.models.conversation import ConversationSource, ConversationStatus
from baton.modules.conversations.schemas import ContactSummary

MAX_NOTES_LENGTH = 5000


class ContactResponse(ContactSummary):
    workspace_id: UUID
    source: ConversationSource
    whatsapp_username: str | None
    notes: str
    created_at: datetime


class ContactUpdate(RequestModel):
    name: Name | None = None
    notes: str | None = Field(default=None, max_length=MAX_NOTES_LENGTH)
    phone: Phone | None = Field(default=None, description="Web contacts only. Null removes it.")


class ConversationPeriodResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    source: ConversationSource
    status: ConversationStatus
    opened_at: datetime
    closed_at: datetime | None
    first_message_id: UUID | None = Field(
        description="The first customer message, or the team's when the customer sent none."
    )
    first_message_preview: str


class ConversationPeriodPage(ResponseModel):
    items: list[ConversationPeriodResponse]
    next_cursor: str | None
