"""Every change to a conversation or its messages starts by locking the conversation row."""

from uuid import UUID

from sqlalchemy import bindparam, select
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
LOCK_BY_ID_STATEMENT = LOCK_STATEMENT.where(
    Conversation.id == bindparam("conversation_id"),
    Conversation.workspace_id == bindparam("workspace_id"),
)
# After waiting for a lock, PostgreSQL reads only the locked rows again, so the message is locked
# too. It locks them in the order of `of`.
LOCK_BY_MESSAGE_STATEMENT = (
    LOCK_STATEMENT.add_columns(Message)
    .join(Message, Message.conversation_id == Conversation.id)
    .where(Message.id == bindparam("message_id"))
    .with_for_update(of=[Conversation, Message], key_share=True)
)


def lock_conversation(session: Session, workspace_id: UUID, conversation_id: UUID) -> Conversation:
    parameters = {"workspace_id": workspace_id, "conversation_id": conversation_id}
    conversation = session.scalar(LOCK_BY_ID_STATEMENT, parameters)
    if conversation is None:
        raise NotFoundError(f"conversation_id={conversation_id} does not exist")
    return conversation


def lock_message(session: Session, message_id: UUID) -> tuple[Conversation, Message]:
    """Lock a message's conversation. `message_id` is trusted: it is not scoped to a workspace."""
    row = session.execute(LOCK_BY_MESSAGE_STATEMENT, {"message_id": message_id}).one()
    return row.Conversation, row.Message
