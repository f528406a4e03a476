from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session

from baton.core.database import execute_without_orm
from baton.models.message import (
    INTERNAL_MESSAGE_TYPES,
    DeliveryStatus,
    Message,
    MessageSender,
    MessageType,
)
from baton.modules.conversations.preview import TYPE_LABELS
from baton.providers.assistant.interface import ChatTurn

HISTORY_MESSAGE_COUNT = 20

HISTORY_STATEMENT = (
    select(Message.sender, Message.type, Message.body)
    .where(
        Message.conversation_id == bindparam("conversation_id"),
        *(Message.type != message_type for message_type in INTERNAL_MESSAGE_TYPES),
        Message.delivery != DeliveryStatus.FAILED,
        Message.deleted_at.is_(None),
        or_(Message.sender != MessageSender.CUSTOMER, Message.created_at < bindparam("asked_at")),
    )
    .order_by(Message.created_at.desc())
    .limit(HISTORY_MESSAGE_COUNT - 1)
)


def load_chat_turns(session: Session, question: Message) -> list[ChatTurn]:
    """Load the latest messages, ending with `question` and omitting later customer messages."""
    parameters = {"conversation_id": question.conversation_id, "asked_at": question.created_at}
    rows = execute_without_orm(session, HISTORY_STATEMENT, parameters).all()
    earlier_turns = [build_chat_turn(*row) for row in reversed(rows)]
    return [*earlier_turns, build_chat_turn(question.sender, question.type, question.body)]


def build_chat_turn(sender: MessageSender, message_type: MessageType, body: str) -> ChatTurn:
    label = TYPE_LABELS.get(message_type)
    return ChatTurn(
        role="customer" if sender is MessageSender.CUSTOMER else "business",
        text=f"[{label.lower()}] {body}".strip() if label else body,
    )
