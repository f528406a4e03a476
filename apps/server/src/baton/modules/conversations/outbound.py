"""Messages from the business to the customer. The caller holds the conversation lock."""

from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.conversation import Conversation, ConversationSource
from baton.models.message import DeliveryStatus, Message, MessageSender, MessageType
from baton.modules.conversations.history import append_message
from baton.modules.conversations.jobs import DispatchMessageJob
from baton.modules.conversations.periods import record_first_reply


def send_reply(session: Session, conversation: Conversation, reply: Message) -> None:
    append_outbound_message(session, conversation, reply)
    conversation.awaiting_reply_since = None
    record_first_reply(session, reply)


def send_notice(session: Session, conversation: Conversation, text: str) -> None:
    """Send automatic text that leaves the customer waiting for a reply."""
    notice = Message(sender=MessageSender.SYSTEM, type=MessageType.TEXT, body=text)
    append_outbound_message(session, conversation, notice)


def append_outbound_message(session: Session, conversation: Conversation, message: Message) -> None:
    # The widget reads a message from the database, so storing it completes the send.
    is_web = conversation.source is ConversationSource.WEB
    message.delivery = DeliveryStatus.SENT if is_web else DeliveryStatus.PENDING
    append_message(session, conversation, message)
    if not is_web:
        enqueue_dispatch(session, message)


def enqueue_dispatch(session: Session, message: Message) -> None:
    job = DispatchMessageJob(
        conversation_id=message.conversation_id,
        message_id=message.id,
        has_media=message.media_id is not None,
    )
    enqueue_job(session, job)
