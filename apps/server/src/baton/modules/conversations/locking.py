"""Every change to a conversation or its messages starts by locking the conversation row."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from baton.core.errors import NotFoundError
from baton.models.conversation import Conversation
from baton.models.message import Message

# FOR NO KEY UPDATE, so that inserting a row that references the conversation is not blocked.
LOCK_STATEMENT = (
    select(Conversation)
    .options(
        joinedload(Conversation.workspace, innerjoin=True),
        joinedload(Conversation.contact, innerjoin=True),
    )
    .with_for_update(of=Conversation, key_share=True)
    .execution_options(populate_existing=True)
)


def lock_conversation(session: Session, workspace_id: UUID, conversation_id: UUID) -> Conversation:
    conversation = session.scalar(
        LOCK_STATEMENT.where(
            Conversation.id == conversation_id, Conversation.workspace_id == workspace_id
        )
    )
    if conversation is None:
        raise NotFoundError(f"conversation_id={conversation_id} does not exist")
    return conversation


def lock_message(session: Session, message_id: UUID) -> tuple[Conversation, Message]:
    """Lock a message's conversation. `message_id` is trusted: it is not scoped to a workspace."""
    conversation_id = select(Message.conversation_id).where(Message.id == message_id)
    conversation = session.scalars(
        LOCK_STATEMENT.where(Conversation.id == conversation_id.scalar_subquery())
    ).one()
    return conversation, session.get_one(Message, message_id, populate_existing=True)
