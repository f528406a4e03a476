from sqlalchemy.orm import Session

from baton.models.conversation import (
    Conversation,
    ConversationMode,
    ConversationStatus,
)
from baton.models.message import DeliveryStatus, Message
from baton.models.message_codes import SystemEventKind
from baton.modules.conversations.history import append_message, append_system_event
from baton.modules.conversations.periods import record_first_reply
from baton.modules.conversations.state import set_mode, set_status


def store_echo(session: Session, conversation: Conversation, message: Message) -> None:
    """Record a reply that the WhatsApp Business app has already sent."""
    if conversation.status is ConversationStatus.CLOSED:
        # Otherwise the customer's answer would reopen the conversation in Bot Mode.
        set_status(session, conversation, ConversationStatus.OPEN, actor=None)
        body = "Reopened from the WhatsApp Business app"
        append_system_event(session, conversation, SystemEventKind.STATUS_CHANGE, body)
    if conversation.mode is ConversationMode.BOT:
        set_mode(session, conversation, ConversationMode.HUMAN)
        body = "Switched to Human Mode by a reply from the WhatsApp Business app"
        append_system_event(session, conversation, SystemEventKind.MODE_CHANGE, body)
    message.delivery = DeliveryStatus.SENT
    append_message(session, conversation, message)
    record_first_reply(session, message)
    if not has_later_customer_message(conversation, message):
        conversation.awaiting_reply_since = None


def has_later_customer_message(conversation: Conversation, echo: Message) -> bool:
    if conversation.last_customer_message_at is None or echo.provider_sent_at is None:
        return False
    return conversation.last_customer_message_at > echo.provider_sent_at
