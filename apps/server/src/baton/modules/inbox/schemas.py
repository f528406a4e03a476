from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from baton.core.pagination import PageQuery
from baton.core.schemas import RequestModel, ResponseModel
from baton.models.conversation import ConversationMode, ConversationSource, ConversationStatus
from baton.modules.conversations.schemas import ConversationResponse


class InboxQuery(PageQuery):
    source: ConversationSource | None = None
    status: ConversationStatus | None = None
    mode: ConversationMode | None = None
    assigned_to_me: bool = False
    awaiting_reply: bool = Field(default=False, description="Also orders by longest wait.")
    search_query: str = Field(
        default="", max_length=100, description="Part of a name, a phone number or a message."
    )


class Snippet(ResponseModel):
    """Split into strings, because Python and JavaScript count character offsets differently."""

    prefix: str
    match: str
    suffix: str


class SearchMatch(ResponseModel):
    field: Literal["name", "phone", "message"]
    snippet: Snippet
    message_id: UUID | None = None


class InboxConversation(ConversationResponse):
    search_match: SearchMatch | None = None


class ConversationPage(ResponseModel):
    items: list[InboxConversation]
    next_cursor: str | None = Field(
        description="A search can return a short or empty page that has a next page."
    )


class UndoCloseRequest(RequestModel):
    status: Literal["open", "in_progress"] = Field(description="The status before the close.")
    snoozed_until: AwareDatetime | None = Field(
        default=None, description="The snooze before the close. One that has ended is ignored."
    )
