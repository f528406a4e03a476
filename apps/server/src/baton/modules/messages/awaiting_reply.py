from sqlalchemy import func, select
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationStatus
from baton.models.conversation_period import ConversationPeriod
from baton.models.message import INTERNAL_MESSAGE_TYPES, DeliveryStatus, Message, MessageSender


def recompute_awaiting_reply_since(session: Session, conversation: Conversation) -> None:
    """Set the field from history, after a reply failed or recovered from a failure."""
    if conversation.status is ConversationStatus.CLOSED:
        return
    last_reply_at = select(func.max(Message.created_at)).where(
        Message.conversation_id == conversation.id,
        Message.sender.in_([MessageSender.AGENT, MessageSender.BOT]),
        Message.type.not_in(INTERNAL_MESSAGE_TYPES),
        Message.delivery != DeliveryStatus.FAILED,
    )
    opened_at = select(func.max(ConversationPeriod.opened_at)).where(
        ConversationPeriod.conversation_id == conversation.id
    )
    answered_until = session.scalar(
        select(func.greatest(last_reply_at.scalar_subquery(), opened_at.scalar_subquery()))
    )
    conversation.awaiting_reply_since = session.scalar(
        select(func.min(Message.created_at)).where(
            Message.conversation_id == conversation.id,
            Message.sender == MessageSender.CUSTOMER,
            Message.created_at > answered_until,
        )
    )
