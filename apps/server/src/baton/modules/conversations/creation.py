from sqlalchemy import bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource
from baton.modules.conversations.locking import LOCK_STATEMENT
from baton.modules.conversations.periods import open_period

LOCK_BY_CONTACT_STATEMENT = LOCK_STATEMENT.where(
    Conversation.contact_id == bindparam("contact_id"), Conversation.source == bindparam("source")
)
INSERT_STATEMENT = (
    insert(Conversation)
    .values(last_message_at=func.clock_timestamp())
    .on_conflict_do_nothing()
    .returning(Conversation.id)
)


def lock_or_create_conversation(
    session: Session, contact: Contact, source: ConversationSource
) -> Conversation:
    key = {"contact_id": contact.id, "source": source}
    if conversation := session.scalar(LOCK_BY_CONTACT_STATEMENT, key):
        return conversation
    values = {**key, "workspace_id": contact.workspace_id}
    inserted_id = session.connection().scalar(INSERT_STATEMENT, values)
    conversation = session.scalars(LOCK_BY_CONTACT_STATEMENT, key).one()
    if inserted_id:
        open_period(session, conversation)
    return conversation
