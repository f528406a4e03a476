from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.schemas import Email, Name, RequestModel, ResponseModel
from baton.models.workspace import ChannelFailure
from baton.modules.auth.passwords import NewPassword

MAX_KNOWLEDGE_LENGTH = 20_000
MAX_NOTICE_LENGTH = 500


class WorkspaceSummary(ResponseModel):
    id: UUID
    name: str
    whatsapp_phone_number_id: str | None
    whatsapp_failure: ChannelFailure | None
    assistant_enabled: bool
    created_at: datetime


class WorkspaceResponse(WorkspaceSummary):
    assistant_knowledge: str
    handoff_notice: str


class WorkspaceUpdate(RequestModel):
    """Omitted and null fields are unchanged."""

    name: Name | None = None
    assistant_enabled: bool | None = None
    assistant_knowledge: str | None = Field(default=None, max_length=MAX_KNOWLEDGE_LENGTH)
    expected_assistant_knowledge: str | None = Field(
        default=None,
        max_length=MAX_KNOWLEDGE_LENGTH,
        exclude=True,
        description="The update is refused unless the saved knowledge equals this text.",
    )
    handoff_notice: str | None = Field(default=None, max_length=MAX_NOTICE_LENGTH)


class NewWorkspace(RequestModel):
    name: Name
    admin_name: Name
    admin_email: Email
    admin_password: NewPassword
