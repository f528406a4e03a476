from datetime import datetime
from uuid import UUID

from sqlalchemy import Update, exists, func, update
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation
from baton.models.conversation_period import ConversationPeriod
from baton.models.message import Message, MessageSender


def build_current_period_update(conversation_id: UUID) -> Update:
    return update(ConversationPeriod).where(
        ConversationPeriod.conversation_id == conversation_id,
        ConversationPeriod.closed_at.is_(None),
    )


def open_period(session: Session, conversation: Conversation) -> None:
    period = ConversationPeriod(
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        opened_at=func.clock_timestamp(),
    )
    session.add(period)
    # Flushing here keeps `opened_at` earlier than the `created_at` of the period's messages.
    session.flush()


def close_period(session: Session, conversation: Conversation, member_id: UUID | None) -> None:
    session.execute(
        build_current_period_update(conversation.id).values(
            closed_at=func.clock_timestamp(), closed_by_member_id=member_id
        )
    )


def record_agent_needed(session: Session, conversation: Conversation, needed_at: datetime) -> None:
    session.execute(
        build_current_period_update(conversation.id)
        .where(ConversationPeriod.first_agent_needed_at.is_(None))
        .values(first_agent_needed_at=needed_at)
    )


def record_first_reply(session: Session, reply: Message) -> None:
    statement = build_current_period_update(reply.conversation_id)
    if reply.sender is MessageSender.BOT:
        statement = statement.where(ConversationPeriod.first_assistant_reply_at.is_(None)).values(
            first_assistant_reply_at=reply.created_at
        )
    else:
        has_customer_message = exists().where(
            Message.conversation_id == reply.conversation_id,
            Message.sender == MessageSender.CUSTOMER,
            Message.created_at >= ConversationPeriod.opened_at,
        )
        statement = statement.where(ConversationPeriod.first_agent_reply_at.is_(None)).values(
            first_agent_reply_at=reply.created_at,
            first_agent_reply_member_id=reply.member_id,
            is_opened_by_business=~has_customer_message,
        )
    session.execute(statement)
