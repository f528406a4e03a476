from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.conversation import ConversationSource
from baton.models.message import Message, MessageSender, MessageType
from baton.modules.conversations.creation import lock_or_create_conversation
from baton.modules.conversations.locking import lock_message
from baton.modules.conversations.message_updates import propagate_message_update
from baton.modules.intake.service import append_customer_message
from baton.modules.media.inbound import create_inbound_media
from baton.modules.messages.awaiting_reply import exclude_deleted_questions
from baton.modules.whatsapp_webhook.content import MessageContent, parse_content
from baton.modules.whatsapp_webhook.content_schemas import SystemContent
from baton.modules.whatsapp_webhook.echoes import store_echo
from baton.modules.whatsapp_webhook.identity import is_current_identity, update_identity
from baton.modules.whatsapp_webhook.number_changes import apply_number_change
from baton.modules.whatsapp_webhook.queries import find_message
from baton.modules.whatsapp_webhook.quotes import set_quote
from baton.modules.whatsapp_webhook.revisions import (
    apply_revisions,
    list_revisions,
    parse_revision,
    store_revision,
)
from baton.modules.whatsapp_webhook.schemas import WebhookContact, WebhookEcho, WebhookMessage
from baton.modules.whatsapp_webhook.senders import identify_customer, lock_or_create_contact
from baton.modules.whatsapp_webhook.validation import parse_item

logger = structlog.get_logger()


def process_message(
    session: Session, workspace_id: UUID, item: WebhookMessage, profiles: list[WebhookContact]
) -> None:
    if item.type == "system":
        if change := parse_item(SystemContent, item.content):
            apply_number_change(session, workspace_id, item, change)
        return
    customer = identify_customer(item, profiles)
    if not (customer.wa_id or customer.user_id):
        logger.warning("webhook_message_has_no_customer", workspace_id=workspace_id)
        return
    contact = lock_or_create_contact(session, workspace_id, customer)
    if revision := parse_revision(item):
        store_revision(session, contact, revision)
        return
    content = parse_content(item.type, item.content, item.error_code)
    stored_message = find_message(session, workspace_id, item.id)
    if stored_message is None:
        if is_current_identity(contact, customer):
            update_identity(session, contact, customer)
        store_new_message(session, contact, item, content)
    elif stored_message.type is MessageType.UNSUPPORTED:
        replace_placeholder(session, stored_message.id, item, content)


def store_new_message(
    session: Session, contact: Contact, item: WebhookMessage, content: MessageContent
) -> None:
    is_echo = isinstance(item, WebhookEcho)
    message = Message(
        sender=MessageSender.AGENT if is_echo else MessageSender.CUSTOMER,
        external_id=item.id,
        provider_sent_at=item.timestamp,
    )
    set_content(session, contact, message, item, content)
    conversation = lock_or_create_conversation(session, contact, ConversationSource.WHATSAPP)
    if is_echo:
        store_echo(session, conversation, message)
        return
    append_customer_message(session, conversation, message)
    if message.deleted_at:
        message.is_awaiting_assistant = False
        exclude_deleted_questions(session, conversation)


def replace_placeholder(
    session: Session, message_id: UUID, item: WebhookMessage, content: MessageContent
) -> None:
    """WhatsApp can report content as unavailable, and deliver it later under the same id."""
    if content.type is MessageType.UNSUPPORTED:
        return
    conversation, message = lock_message(session, message_id)
    set_content(session, conversation.contact, message, item, content)
    propagate_message_update(session, conversation, message)


def set_content(
    session: Session,
    contact: Contact,
    message: Message,
    item: WebhookMessage,
    content: MessageContent,
) -> None:
    message.type, message.body = content.type, content.body
    details = content.details.model_copy(
        update={"is_forwarded": item.is_forwarded, "ad_headline": item.ad_headline}
    )
    message.details = details.model_dump(mode="json", exclude_defaults=True) or None
    if item.quoted_id:
        set_quote(session, contact, message, item.quoted_id)
    apply_revisions(message, list_revisions(session, contact.id, message))
    if content.media and not message.deleted_at:
        message.media = create_inbound_media(
            session,
            contact.workspace_id,
            provider_media_id=content.media.id,
            mime=content.media.mime_type,
            file_name=content.media.filename,
        )
