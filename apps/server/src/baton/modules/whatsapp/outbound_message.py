from typing import Any

from baton.models.conversation import Conversation
from baton.models.message import Message, MessageType
from baton.modules.templates.rendering import TEMPLATE_DETAILS_KEY
from baton.modules.whatsapp_media.outbound import build_media_content
from baton.providers.whatsapp.interface import OutboundMessage


def build_outbound_message(
    conversation: Conversation, message: Message, provider_media_id: str | None
) -> OutboundMessage:
    contact = conversation.contact
    return OutboundMessage(
        callback_data=str(message.id),
        recipient_phone=f"+{contact.whatsapp_id}" if contact.whatsapp_id else contact.phone,
        recipient_user_id=contact.whatsapp_user_id,
        type=message.type.value,
        content=build_content(message, provider_media_id),
        quoted_external_id=message.quoted_message.external_id if message.quoted_message else None,
    )


def build_content(message: Message, provider_media_id: str | None) -> dict[str, Any]:
    if message.media_id:
        return build_media_content(message, provider_media_id)
    if message.type is MessageType.TEMPLATE and message.details:
        return dict(message.details[TEMPLATE_DETAILS_KEY])
    return {"body": message.body}
