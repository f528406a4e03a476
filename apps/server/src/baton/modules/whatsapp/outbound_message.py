from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.providers.whatsapp.interface import OutboundMessage


def build_outbound_message(conversation: Conversation, message: Message) -> OutboundMessage:
    contact = conversation.contact
    return OutboundMessage(
        callback_data=str(message.id),
        recipient_phone=f"+{contact.whatsapp_id}" if contact.whatsapp_id else contact.phone,
        recipient_user_id=contact.whatsapp_user_id,
        type="text",
        content={"body": message.body},
    )
