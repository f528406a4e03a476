from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation
from baton.models.message import DeliveryStatus, Message, MessageSender, MessageType

SENDERS = (MessageSender.BOT, MessageSender.CUSTOMER)


def extend_history(session: Session, conversation_id: UUID, message_count: int) -> None:
    """Add earlier messages until the conversation has `message_count`."""
    conversation = session.get_one(Conversation, conversation_id)
    stored_count, first_created_at = session.execute(
        select(func.count(), func.min(Message.created_at)).where(
            Message.conversation_id == conversation_id
        )
    ).one()
    rows = [
        {
            "workspace_id": conversation.workspace_id,
            "conversation_id": conversation_id,
            "sender": SENDERS[index % len(SENDERS)],
            "type": MessageType.TEXT,
            "body": f"Earlier message {index}",
            "delivery": DeliveryStatus.READ,
            "created_at": first_created_at - timedelta(minutes=index),
        }
        for index in range(stored_count, message_count)
    ]
    session.execute(insert(Message), rows)
