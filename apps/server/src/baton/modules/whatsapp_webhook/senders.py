"""Finds the contact that a webhook message belongs to."""

from contextlib import suppress
from uuid import UUID

from phonenumbers import normalize_digits_only
from pydantic import ValidationError
from sqlalchemy import ARRAY, Text, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.contact_alias import ContactAlias
from baton.modules.contacts.search_text import build_search_text
from baton.modules.whatsapp_webhook.content_schemas import CARD_LIST_ADAPTER
from baton.modules.whatsapp_webhook.identity import get_fallback_name, list_wa_id_phones
from baton.modules.whatsapp_webhook.schemas import WebhookContact, WebhookMessage

HAS_USER_ID = Contact.whatsapp_user_id == bindparam("user_id")
HAS_PHONE = Contact.phone == any_(bindparam("phones", type_=ARRAY(Text)))
HAS_ALIAS = Contact.id == (
    select(ContactAlias.contact_id)
    .where(
        ContactAlias.workspace_id == bindparam("workspace_id"),
        ContactAlias.identifier == bindparam("alias"),
    )
    .scalar_subquery()
)
LOCK_CONTACT_STATEMENT = (
    select(Contact)
    .where(
        Contact.workspace_id == bindparam("workspace_id"),
        Contact.web_visitor_id.is_(None),
        or_(HAS_USER_ID, HAS_ALIAS, HAS_PHONE),
    )
    .order_by(
        HAS_USER_ID.is_(True).desc(),
        HAS_ALIAS.is_(True).desc(),
        Contact.whatsapp_id.is_(None),
        Contact.created_at,
    )
    .limit(1)
    .with_for_update(of=Contact, key_share=True)
)
INSERT_CONTACT_STATEMENT = insert(Contact).on_conflict_do_nothing()


def identify_customer(item: WebhookMessage, profiles: list[WebhookContact]) -> WebhookContact:
    """Match by identifier: `contacts` and `messages` are not in the same order."""
    identifiers = {item.customer_user_id, item.customer_wa_id} - {None}
    matches = (profile for profile in profiles if identifiers & {profile.user_id, profile.wa_id})
    profile = next(matches, None) or WebhookContact()
    return profile.model_copy(
        update={
            "user_id": item.customer_user_id or profile.user_id,
            "wa_id": profile.wa_id or item.customer_wa_id or find_requested_wa_id(item),
        }
    )


def find_requested_wa_id(item: WebhookMessage) -> str | None:
    """Return the sender's own number, if `item` answers a request for it."""
    if item.type != "contacts":
        return None
    with suppress(ValidationError):
        for card in CARD_LIST_ADAPTER.validate_python(item.content):
            if "contact_request" in (card.origin, item.origin) and card.phones:
                digits = card.phones[0].wa_id or normalize_digits_only(card.phones[0].phone or "")
                return WebhookContact(wa_id=digits).wa_id
    return None


def lock_contact(session: Session, workspace_id: UUID, customer: WebhookContact) -> Contact | None:
    """Match by user id, then by alias, then by phone."""
    parameters = {
        "workspace_id": workspace_id,
        "user_id": customer.user_id,
        # A previous number can have a new owner, so it counts only when there is no user id.
        "alias": customer.user_id or customer.wa_id,
        "phones": list_wa_id_phones(customer.wa_id),
    }
    return session.scalar(LOCK_CONTACT_STATEMENT, parameters)


def lock_or_create_contact(
    session: Session, workspace_id: UUID, customer: WebhookContact
) -> Contact:
    """The lock serializes one customer's webhooks, also before their conversation exists."""
    while (contact := lock_contact(session, workspace_id, customer)) is None:
        phone = next(iter(list_wa_id_phones(customer.wa_id)), None)
        name = customer.name or get_fallback_name(customer.username, phone)
        session.connection().execute(
            INSERT_CONTACT_STATEMENT,
            {
                "workspace_id": workspace_id,
                "name": name,
                "phone": phone,
                "search_text": build_search_text(name, customer.username, phone),
                "whatsapp_id": customer.wa_id,
                "whatsapp_user_id": customer.user_id,
                "whatsapp_username": customer.username,
            },
        )
    return contact
