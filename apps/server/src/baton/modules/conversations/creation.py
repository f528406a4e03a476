from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource
from baton.modules.conversations.locking import LOCK_STATEMENT
from baton.modules.conversations.periods import open_period


def lock_or_create_conversation(
    session: Session, contact: Contact, source: ConversationSource
) -> Conversation:
    lock_statement = LOCK_STATEMENT.where(
        Conversation.contact_id == contact.id, Conversation.source == source
    )
    if conversation := session.scalar(lock_statement):
        return conversation
    inserted_id = session.scalar(
        insert(Conversation)
        .values(workspace_id=contact.workspace_id, contact_id=contact.id, source=source)
        .values(last_message_at=func.clock_timestamp())
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    conversation = session.scalars(lock_statement).one()
    if inserted_id:
        open_period(session, conversation)
    return conversation
