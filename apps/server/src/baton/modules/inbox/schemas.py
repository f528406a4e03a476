from baton.core.schemas import ResponseModel
from baton.modules.conversations.schemas import ConversationResponse


class ConversationPage(ResponseModel):
    items: list[ConversationResponse]
    next_cursor: str | None
