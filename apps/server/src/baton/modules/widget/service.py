"""Everything that a visitor can change."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource
from baton.models.media import Media
from baton.models.message import DeliveryStatus, Message, MessageType
from baton.models.message_codes import SystemEventKind
from baton.modules.contacts.search_text import update_search_text
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.locking import lock_conversation
from baton.modules.intake.service import receive_customer_message
from baton.modules.media.service import get_message_type
from baton.modules.messages.delivery import advance_delivery
from baton.modules.widget import queries
from baton.modules.widget.schemas import (
    VisitorContactUpdate,
    VisitorMessage,
    VisitorReceiptRequest,
    VisitorTextRequest,
)
from baton.modules.widget.tokens import Visitor


def find_or_create_contact(session: Session, visitor: Visitor) -> Contact:
    identity = {"workspace_id": visitor.workspace_id, "web_visitor_id": visitor.id}
    statement = select(Contact).filter_by(**identity)
    if contact := session.scalar(statement):
        return contact
    name = f"Visitor {visitor.id[:4].upper()}"
    session.execute(insert(Contact).values(name=name, **identity).on_conflict_do_nothing())
    contact = session.scalars(statement).one()
    update_search_text(contact)
    return contact


def receive_message(session: Session, visitor: Visitor, message: Message) -> VisitorMessage:
    contact = find_or_create_contact(session, visitor)
    stored_message = receive_customer_message(session, contact, ConversationSource.WEB, message)
    return queries.build_visitor_messages(session, visitor, [stored_message])[0]


def receive_text(session: Session, visitor: Visitor, request: VisitorTextRequest) -> VisitorMessage:
    message = Message(
        external_id=queries.build_external_id(visitor, request.client_id),
        type=MessageType.TEXT,
        body=request.body,
    )
    return receive_message(session, visitor, message)


def receive_attachment(
    session: Session, visitor: Visitor, client_id: str, upload: Media
) -> VisitorMessage:
    """A repeated `client_id` leaves `upload` without a message, so the cleanup job deletes it."""
    message = Message(
        external_id=queries.build_external_id(visitor, client_id),
        type=get_message_type(upload),
        media_id=upload.id,
    )
    return receive_message(session, visitor, message)


def lock_visitor_conversation(session: Session, visitor: Visitor) -> Conversation:
    conversation_id = queries.get_conversation_id(session, visitor)
    return lock_conversation(session, visitor.workspace_id, conversation_id)


def record_receipt(session: Session, visitor: Visitor, receipt: VisitorReceiptRequest) -> None:
    conversation = lock_visitor_conversation(session, visitor)
    statement = queries.select_messages(visitor)
    last_message = session.scalar(statement.where(Message.id == receipt.message_id))
    if last_message is None:
        raise NotFoundError(f"message_id={receipt.message_id} does not exist")
    replies = session.scalars(
        statement.where(queries.IS_UNREAD_REPLY, Message.created_at <= last_message.created_at)
    )
    for reply in replies.all():
        advance_delivery(session, conversation, reply, DeliveryStatus(receipt.status))


def update_contact(session: Session, visitor: Visitor, update: VisitorContactUpdate) -> None:
    # Other transactions lock the contact first; the opposite order can deadlock.
    session.execute(
        select(Contact.id)
        .filter_by(workspace_id=visitor.workspace_id, web_visitor_id=visitor.id)
        .with_for_update(key_share=True)
    )
    conversation = lock_visitor_conversation(session, visitor)
    contact = conversation.contact
    changed_fields = []
    if update.name and update.name != contact.name and not contact.is_name_edited:
        contact.name = update.name
        changed_fields.append("name")
    if update.phone and update.phone != contact.phone:
        contact.phone = update.phone
        changed_fields.append("phone number")
    if changed_fields:
        update_search_text(contact)
        body = f"The visitor left their {' and '.join(changed_fields)}"
        append_system_event(session, conversation, SystemEventKind.CONTACT_CHANGE, body)
