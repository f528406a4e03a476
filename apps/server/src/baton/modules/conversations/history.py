"""Appends to a conversation's history. The caller holds the conversation lock."""

from sqlalchemy.orm import Session

from baton.core.text import fold_search_text
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.message import INTERNAL_MESSAGE_TYPES, Message, MessageSender, MessageType
from baton.models.message_codes import SystemEventKind
from baton.modules.conversations.events import (
    publish_conversation_event,
    publish_conversation_updated,
)
from baton.modules.conversations.preview import build_preview


def append_message(session: Session, conversation: Conversation, message: Message) -> None:
    """Store `message`. This is the only function that inserts a message row."""
    message.workspace_id = conversation.workspace_id
    message.conversation_id = conversation.id
    if message.type is not MessageType.EVENT:
        message.search_text = fold_search_text(message.body or "")
    session.add(message)
    session.flush()

    # A notice would hide the question that a person must answer.
    if message.type not in INTERNAL_MESSAGE_TYPES and message.sender is not MessageSender.SYSTEM:
        conversation.last_message_at = message.created_at
        conversation.last_message_id = message.id
        conversation.last_message_sender = message.sender
        conversation.last_message_member_id = message.member_id
        conversation.last_preview = build_preview(message)
    publish_conversation_event(session, conversation, "message.new", message.id)
    publish_conversation_updated(session, conversation)


def append_system_event(
    session: Session,
    conversation: Conversation,
    kind: SystemEventKind,
    body: str,
    actor: Member | None = None,
) -> None:
    event = Message(
        sender=MessageSender.SYSTEM,
        type=MessageType.EVENT,
        event_kind=kind,
        body=body,
        member_id=actor.id if actor else None,
    )
    append_message(session, conversation, event)
