from baton.core.schemas import RequestModel, ResponseModel
from baton.models.member import MemberRole


class MemberUpdate(RequestModel):
    role: MemberRole


class RemovalResponse(ResponseModel):
    """`waiting_conversation_count` counts the released conversations that need a person's reply."""

    waiting_conversation_count: int
