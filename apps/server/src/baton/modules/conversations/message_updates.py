from sqlalchemy.orm import Session

from baton.core.text import fold_search_text
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.conversations.events import (
    publish_conversation_event,
    publish_conversation_updated,
)
from baton.modules.conversations.preview import build_preview


def propagate_message_update(
    session: Session, conversation: Conversation, message: Message
) -> None:
    """Call under the conversation lock, after a change to a stored message or its media."""
    message.search_text = fold_search_text(message.body)
    publish_conversation_event(session, conversation, "message.updated", message.id)
    if conversation.last_message_id == message.id:
        conversation.last_preview = build_preview(message)
        publish_conversation_updated(session, conversation)
