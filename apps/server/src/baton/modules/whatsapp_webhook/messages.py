from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from baton.models.conversation import ConversationSource
from baton.models.message import Message, MessageType
from baton.modules.intake.service import receive_customer_message
from baton.modules.whatsapp_webhook.schemas import WebhookContact, WebhookMessage
from baton.modules.whatsapp_webhook.senders import identify_sender, resolve_contact

UNSUPPORTED_MESSAGE_TEXT = "This message cannot be shown"

logger = structlog.get_logger()


def store_message(
    session: Session, workspace_id: UUID, item: WebhookMessage, contacts: list[WebhookContact]
) -> None:
    if not (item.from_wa_id or item.from_user_id):
        logger.warning("webhook_message_has_no_sender", workspace_id=workspace_id)
        return
    contact = resolve_contact(session, workspace_id, identify_sender(item, contacts))
    message = Message(
        external_id=item.id,
        provider_sent_at=item.timestamp,
        type=MessageType.TEXT if item.text else MessageType.UNSUPPORTED,
        body=item.text or UNSUPPORTED_MESSAGE_TEXT,
    )
    receive_customer_message(session, contact, ConversationSource.WHATSAPP, message)
