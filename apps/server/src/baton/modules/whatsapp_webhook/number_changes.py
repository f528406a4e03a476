from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message, MessageSender, MessageType
from baton.models.message_codes import SystemEventKind
from baton.modules.conversations.history import append_message, append_system_event
from baton.modules.conversations.locking import LOCK_STATEMENT
from baton.modules.whatsapp_webhook.content_schemas import SystemContent
from baton.modules.whatsapp_webhook.identity import (
    find_other_contact,
    list_wa_id_phones,
    update_identity,
)
from baton.modules.whatsapp_webhook.queries import find_message
from baton.modules.whatsapp_webhook.schemas import WebhookContact, WebhookMessage
from baton.modules.whatsapp_webhook.senders import lock_contact


def apply_number_change(
    session: Session, workspace_id: UUID, item: WebhookMessage, change: SystemContent
) -> None:
    if not (change.wa_id or change.user_id):
        return
    previous_identity = WebhookContact(
        wa_id=item.customer_wa_id, user_id=change.previous_user_id or item.customer_user_id
    )
    contact = lock_contact(session, workspace_id, previous_identity)
    if contact is None or find_message(session, workspace_id, item.id):
        return
    previous_label = describe_contact(contact)
    if change.wa_id is None and change.user_id != contact.whatsapp_user_id:
        # The new number is hidden, and a reply to the previous one could reach another person.
        contact.phone = contact.whatsapp_id = None
    update_identity(session, contact, WebhookContact(wa_id=change.wa_id, user_id=change.user_id))

    conversation = lock_contact_conversation(session, contact)
    if conversation is None:
        return
    event = Message(
        sender=MessageSender.SYSTEM,
        type=MessageType.EVENT,
        event_kind=SystemEventKind.CONTACT_CHANGE,
        external_id=item.id,
        body=describe_number_change(change),
    )
    append_message(session, conversation, event)

    duplicate = find_duplicate_contact(session, contact, change)
    if duplicate and (other_conversation := lock_contact_conversation(session, duplicate)):
        append_duplicate_notice(session, conversation, describe_contact(duplicate))
        append_duplicate_notice(session, other_conversation, previous_label)


def lock_contact_conversation(session: Session, contact: Contact) -> Conversation | None:
    return session.scalar(LOCK_STATEMENT.where(Conversation.contact_id == contact.id))


def find_duplicate_contact(
    session: Session, contact: Contact, change: SystemContent
) -> Contact | None:
    """Return the contact that had the new number or user id before `change` arrived."""
    user_ids = [change.user_id] if change.user_id else []
    phones = list_wa_id_phones(change.wa_id)
    condition = or_(Contact.whatsapp_user_id.in_(user_ids), Contact.phone.in_(phones))
    return find_other_contact(session, contact, condition)


def append_duplicate_notice(session: Session, conversation: Conversation, label: str) -> None:
    body = f"This customer has another chat, as {label}"
    append_system_event(session, conversation, SystemEventKind.CONTACT_CHANGE, body)


def describe_contact(contact: Contact) -> str:
    has_distinct_phone = contact.phone not in (None, contact.name)
    return f"{contact.name} ({contact.phone})" if has_distinct_phone else contact.name


def describe_number_change(change: SystemContent) -> str:
    if change.wa_id:
        return f"The customer changed their number to +{change.wa_id}"
    return "The customer changed their number"
