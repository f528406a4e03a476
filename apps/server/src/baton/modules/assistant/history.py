from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from baton.models.message import INTERNAL_MESSAGE_TYPES, DeliveryStatus, Message, MessageSender
from baton.modules.conversations.preview import TYPE_LABELS
from baton.providers.assistant.interface import ChatTurn

HISTORY_MESSAGE_COUNT = 20


def load_chat_turns(session: Session, question: Message) -> list[ChatTurn]:
    """Load the latest messages, ending with `question` and omitting later customer messages."""
    other_messages = session.scalars(
        select(Message)
        .where(
            Message.conversation_id == question.conversation_id,
            Message.type.not_in(INTERNAL_MESSAGE_TYPES),
            Message.delivery != DeliveryStatus.FAILED,
            Message.deleted_at.is_(None),
            or_(Message.sender != MessageSender.CUSTOMER, Message.created_at < question.created_at),
        )
        .order_by(Message.created_at.desc())
        .limit(HISTORY_MESSAGE_COUNT - 1)
    ).all()
    return [build_chat_turn(message) for message in [*reversed(other_messages), question]]


def build_chat_turn(message: Message) -> ChatTurn:
    label = TYPE_LABELS.get(message.type)
    return ChatTurn(
        role="customer" if message.sender is MessageSender.CUSTOMER else "business",
        text=f"[{label.lower()}] {message.body}".strip() if label else message.body,
    )
