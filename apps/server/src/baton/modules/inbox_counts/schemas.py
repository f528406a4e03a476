from pydantic import Field

from baton.core.schemas import ResponseModel


class InboxCounts(ResponseModel):
    unread_conversation_count: int = Field(description="At most 100.")
    awaiting_reply_count: int = Field(description="At most 100.")
