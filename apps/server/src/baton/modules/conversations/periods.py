from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, update
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation
from baton.models.conversation_period import ConversationPeriod
from baton.models.message import Message, MessageSender

# An UPDATE reserves the names of its table's columns, so these parameters have other names.
CURRENT_PERIOD_UPDATE = update(ConversationPeriod).where(
    ConversationPeriod.conversation_id == bindparam("locked_conversation_id"),
    ConversationPeriod.closed_at.is_(None),
)
OPEN_STATEMENT = insert(ConversationPeriod).values(opened_at=func.clock_timestamp())
CLOSE_STATEMENT = CURRENT_PERIOD_UPDATE.values(
    closed_at=func.clock_timestamp(), closed_by_member_id=bindparam("member_id")
)
AGENT_NEEDED_STATEMENT = CURRENT_PERIOD_UPDATE.where(
    ConversationPeriod.first_agent_needed_at.is_(None)
).values(first_agent_needed_at=bindparam("needed_at"))
ASSISTANT_REPLY_STATEMENT = CURRENT_PERIOD_UPDATE.where(
    ConversationPeriod.first_assistant_reply_at.is_(None)
).values(first_assistant_reply_at=bindparam("replied_at"))
HAS_CUSTOMER_MESSAGE = exists().where(
    Message.conversation_id == ConversationPeriod.conversation_id,
    Message.sender == MessageSender.CUSTOMER,
    Message.created_at >= ConversationPeriod.opened_at,
)
AGENT_REPLY_STATEMENT = CURRENT_PERIOD_UPDATE.where(
    ConversationPeriod.first_agent_reply_at.is_(None)
).values(
    first_agent_reply_at=bindparam("replied_at"),
    first_agent_reply_member_id=bindparam("member_id"),
    is_opened_by_business=~HAS_CUSTOMER_MESSAGE,
)


def open_period(session: Session, conversation: Conversation) -> None:
    parameters = {"workspace_id": conversation.workspace_id, "conversation_id": conversation.id}
    session.connection().execute(OPEN_STATEMENT, parameters)


def close_period(session: Session, conversation: Conversation, member_id: UUID | None) -> None:
    parameters = {"locked_conversation_id": conversation.id, "member_id": member_id}
    session.connection().execute(CLOSE_STATEMENT, parameters)


def record_agent_needed(session: Session, conversation: Conversation, needed_at: datetime) -> None:
    parameters = {"locked_conversation_id": conversation.id, "needed_at": needed_at}
    session.connection().execute(AGENT_NEEDED_STATEMENT, parameters)


def record_first_reply(session: Session, reply: Message) -> None:
    is_by_assistant = reply.sender is MessageSender.BOT
    session.connection().execute(
        ASSISTANT_REPLY_STATEMENT if is_by_assistant else AGENT_REPLY_STATEMENT,
        {
            "locked_conversation_id": reply.conversation_id,
            "replied_at": reply.created_at,
            "member_id": reply.member_id,
        },
    )
