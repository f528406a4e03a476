"""Keeps a contact's WhatsApp identifiers current. The caller holds the contact lock."""

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.contact_alias import ContactAlias
from baton.modules.contacts.phone_forms import list_phone_forms
from baton.modules.contacts.search_text import update_search_text
from baton.modules.whatsapp_webhook.schemas import WebhookContact


def list_wa_id_phones(wa_id: str | None) -> list[str]:
    return list_phone_forms(f"+{wa_id}") if wa_id else []


def get_fallback_name(username: str | None, phone: str | None) -> str:
    return username or phone or "WhatsApp user"


def is_current_identity(contact: Contact, customer: WebhookContact) -> bool:
    """Return False when `customer` matches `contact` only through an alias."""
    if customer.user_id and customer.user_id == contact.whatsapp_user_id:
        return True
    return contact.phone in list_wa_id_phones(customer.wa_id)


def update_identity(session: Session, contact: Contact, customer: WebhookContact) -> None:
    has_fallback_name = contact.name == get_fallback_name(contact.whatsapp_username, contact.phone)
    if customer.user_id and customer.user_id != contact.whatsapp_user_id:
        change_user_id(session, contact, customer.user_id)
    if customer.wa_id and customer.wa_id != contact.whatsapp_id:
        change_number(session, contact, customer.wa_id)
    contact.whatsapp_username = customer.username or contact.whatsapp_username
    if not contact.is_name_edited and (customer.name or has_fallback_name):
        contact.name = customer.name or get_fallback_name(contact.whatsapp_username, contact.phone)
    update_search_text(contact)


def change_user_id(session: Session, contact: Contact, user_id: str) -> None:
    replace_alias(session, contact, contact.whatsapp_user_id, user_id)
    owner = find_other_contact(session, contact, Contact.whatsapp_user_id == user_id)
    if owner is None:
        contact.whatsapp_user_id = user_id
    elif contact.whatsapp_id:
        contact.whatsapp_user_id = None


def change_number(session: Session, contact: Contact, wa_id: str) -> None:
    phones = list_wa_id_phones(wa_id)
    previous_wa_id, contact.whatsapp_id = contact.whatsapp_id, wa_id
    if contact.phone in phones:
        return
    replace_alias(session, contact, previous_wa_id, wa_id)
    owner = find_other_contact(session, contact, Contact.phone.in_(phones))
    if owner is None:
        contact.phone = phones[0]
    elif owner.whatsapp_user_id and contact.whatsapp_user_id:
        # The number passed to another person. Replies to its previous owner use their user id.
        owner.phone = owner.whatsapp_id = None
        update_search_text(owner)
        session.flush()
        contact.phone = phones[0]
    else:
        # One person has two contacts, and `phone` is unique. Replies use `whatsapp_id`.
        contact.phone = None


def find_other_contact(
    session: Session, contact: Contact, condition: ColumnElement[bool]
) -> Contact | None:
    return session.scalar(
        select(Contact).where(
            Contact.workspace_id == contact.workspace_id,
            Contact.web_visitor_id.is_(None),
            Contact.id != contact.id,
            condition,
        )
    )


def replace_alias(
    session: Session, contact: Contact, previous_identifier: str | None, current_identifier: str
) -> None:
    workspace_id = contact.workspace_id
    session.execute(
        delete(ContactAlias).filter_by(workspace_id=workspace_id, identifier=current_identifier)
    )
    if previous_identifier:
        alias = ContactAlias(
            workspace_id=workspace_id, identifier=previous_identifier, contact_id=contact.id
        )
        session.merge(alias)
