from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.errors import InvalidRequestError, NotFoundError
from baton.core.text import collapse_whitespace
from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource
from baton.modules.contacts.schemas import ContactResponse, ContactUpdate
from baton.modules.contacts.search_text import update_search_text
from baton.modules.conversations.events import publish_conversation_updated


def load_contact(session: Session, workspace_id: UUID, contact_id: UUID) -> Contact:
    contact = session.get(Contact, contact_id)
    if contact is None or contact.workspace_id != workspace_id:
        raise NotFoundError(f"contact_id={contact_id} does not exist")
    return contact


def build_contact_response(contact: Contact) -> ContactResponse:
    return ContactResponse(
        id=contact.id,
        workspace_id=contact.workspace_id,
        name=contact.name,
        phone=contact.phone,
        source=ConversationSource.WEB if contact.web_visitor_id else ConversationSource.WHATSAPP,
        whatsapp_username=contact.whatsapp_username,
        notes=contact.notes,
        created_at=contact.created_at,
    )


def get_contact(session: Session, workspace_id: UUID, contact_id: UUID) -> ContactResponse:
    return build_contact_response(load_contact(session, workspace_id, contact_id))


def update_contact(
    session: Session, workspace_id: UUID, contact_id: UUID, update: ContactUpdate
) -> ContactResponse:
    contact = load_contact(session, workspace_id, contact_id)
    # The lock keeps `search_text` consistent when two requests change different fields.
    session.refresh(contact, with_for_update={"key_share": True})
    if "phone" in update.model_fields_set and update.phone != contact.phone:
        if contact.web_visitor_id is None:
            raise InvalidRequestError(
                f"phone is read-only, because contact_id={contact_id} is a WhatsApp contact",
                fields={"phone": "frozen_field"},
            )
        contact.phone = update.phone
    if update.name and update.name != contact.name:
        contact.name, contact.is_name_edited = collapse_whitespace(update.name), True
    if update.notes is not None:
        contact.notes = update.notes
    update_search_text(contact)
    for conversation in session.scalars(select(Conversation).filter_by(contact_id=contact_id)):
        publish_conversation_updated(session, conversation)
    return build_contact_response(contact)
