from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from baton.core.database import execute_without_orm
from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message, MessageType
from baton.models.workspace import Workspace

WORKSPACE_ID_STATEMENT = select(Workspace.id).where(
    Workspace.whatsapp_phone_number_id == bindparam("phone_number_id")
)
MESSAGE_STATEMENT = select(Message.id, Message.type).where(
    Message.workspace_id == bindparam("workspace_id"),
    Message.external_id == bindparam("external_id"),
)


def find_workspace_id(session: Session, phone_number_id: str) -> UUID | None:
    return session.connection().scalar(WORKSPACE_ID_STATEMENT, {"phone_number_id": phone_number_id})


def find_message(
    session: Session, workspace_id: UUID, external_id: str
) -> Row[UUID, MessageType] | None:
    parameters = {"workspace_id": workspace_id, "external_id": external_id}
    return execute_without_orm(session, MESSAGE_STATEMENT, parameters).first()


def find_referenced_message_id(session: Session, contact: Contact, external_id: str) -> UUID | None:
    """A quote, reaction, edit or deletion can refer only to a message of its own conversation."""
    return session.scalar(
        select(Message.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(
            Message.workspace_id == contact.workspace_id,
            Message.external_id == external_id,
            Conversation.contact_id == contact.id,
        )
    )
