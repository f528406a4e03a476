from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationStatus
from baton.models.conversation_period import ConversationPeriod
from baton.models.message import INTERNAL_MESSAGE_TYPES, DeliveryStatus, Message, MessageSender
from baton.modules.conversations.events import publish_conversation_updated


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
    conversation.awaiting_reply_since = find_first_question_time(
        session, conversation, Message.created_at > answered_until
    )


def exclude_deleted_questions(session: Session, conversation: Conversation) -> None:
    """Move `awaiting_reply_since` past the messages that the customer deleted."""
    if conversation.awaiting_reply_since:
        conversation.awaiting_reply_since = find_first_question_time(
            session, conversation, Message.created_at >= conversation.awaiting_reply_since
        )
        publish_conversation_updated(session, conversation)


def find_first_question_time(
    session: Session, conversation: Conversation, is_unanswered: ColumnElement[bool]
) -> datetime | None:
    return session.scalar(
        select(func.min(Message.created_at)).where(
            Message.conversation_id == conversation.id,
            Message.sender == MessageSender.CUSTOMER,
            Message.deleted_at.is_(None),
            is_unanswered,
        )
    )
