from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.modules.contacts.search_text import update_search_text
from baton.modules.whatsapp_webhook.schemas import WebhookContact, WebhookMessage


def identify_sender(message: WebhookMessage, contacts: list[WebhookContact]) -> WebhookContact:
    """Match by identifier: `contacts` and `messages` are not in the same order."""
    identifiers = {message.from_user_id, message.from_wa_id} - {None}
    for contact in contacts:
        if identifiers & {contact.user_id, contact.wa_id}:
            return contact
    return WebhookContact(wa_id=message.from_wa_id, user_id=message.from_user_id)


def find_contact(
    session: Session, workspace_id: UUID, user_id: str | None, phone: str | None
) -> Contact | None:
    statement = select(Contact).where(
        Contact.workspace_id == workspace_id, Contact.web_visitor_id.is_(None)
    )
    if user_id and (contact := session.scalar(statement.filter_by(whatsapp_user_id=user_id))):
        return contact
    return session.scalar(statement.filter_by(phone=phone)) if phone else None


def resolve_contact(session: Session, workspace_id: UUID, sender: WebhookContact) -> Contact:
    phone = f"+{sender.wa_id}" if sender.wa_id else None
    while (contact := find_contact(session, workspace_id, sender.user_id, phone)) is None:
        session.execute(
            insert(Contact)
            .values(workspace_id=workspace_id, phone=phone, whatsapp_user_id=sender.user_id)
            .values(name=sender.username or phone or "WhatsApp user")
            .on_conflict_do_nothing()
        )
    contact.whatsapp_id = sender.wa_id or contact.whatsapp_id
    contact.whatsapp_username = sender.username or contact.whatsapp_username
    if sender.name and not contact.is_name_edited:
        contact.name = sender.name
    update_search_text(contact)
    return contact
