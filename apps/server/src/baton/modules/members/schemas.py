from uuid import UUID

from baton.core.schemas import ResponseModel
from baton.models.member import MemberRole


class MemberSummary(ResponseModel):
    id: UUID
    workspace_id: UUID
    display_name: str
    email: str
    role: MemberRole
    online: bool
    available: bool


class ProfileResponse(MemberSummary):
    callback_phone: str | None
    notify_messages: bool
    notify_assignments: bool


class MemberResponse(MemberSummary):
    open_conversation_count: int


class MemberPage(ResponseModel):
    items: list[MemberResponse]
    next_cursor: None = None
