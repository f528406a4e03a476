"""Reads, without a lock, what decides whether the assistant may answer a customer message."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam, func, or_, select
from sqlalchemy.orm import Session, aliased, joinedload, load_only

from baton.models.conversation import Conversation
from baton.models.message import Message, MessageSender
from baton.models.workspace import Workspace

# These limits stop a loop with a customer's auto-responder.
MAX_REPLY_COUNTS = {timedelta(minutes=2): 15, timedelta(hours=24): 40}

Reply = aliased(Message, name="reply")


class Question(NamedTuple):
    message: Message
    conversation: Conversation
    is_reply_limit_reached: bool


def select_reply_count(interval: timedelta) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Reply.conversation_id == Conversation.id,
            Reply.sender == MessageSender.BOT,
            Reply.created_at > func.now() - interval,
        )
        .scalar_subquery()
    )


IS_REPLY_LIMIT_REACHED = or_(
    *(select_reply_count(interval) >= count for interval, count in MAX_REPLY_COUNTS.items())
)
QUESTION_STATEMENT = (
    select(Message, Conversation, IS_REPLY_LIMIT_REACHED)
    .join(Conversation, Conversation.id == Message.conversation_id)
    .where(Message.id == bindparam("message_id"))
    .options(
        load_only(
            Message.conversation_id,
            Message.created_at,
            Message.sender,
            Message.type,
            Message.body,
            Message.is_awaiting_assistant,
        ),
        load_only(Conversation.source, Conversation.mode, Conversation.last_customer_message_at),
        joinedload(Conversation.workspace, innerjoin=True).load_only(
            Workspace.assistant_enabled, Workspace.assistant_knowledge
        ),
    )
)


def load_question(session: Session, message_id: UUID) -> Question:
    return Question(*session.execute(QUESTION_STATEMENT, {"message_id": message_id}).one())
