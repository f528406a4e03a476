"""Badge counts. This module imports no conversation code, so that notifications can use it."""

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationMode, ConversationStatus
from baton.models.member import Member
from baton.models.read_mark import ReadMark
from baton.models.workspace import Workspace
from baton.modules.inbox_counts.schemas import InboxCounts

MAX_BADGE_COUNT = 100
# An exact unread count would compare a read mark for every conversation of the workspace.
RECENT_CONVERSATION_COUNT = 1000

RECENT_CONVERSATIONS = (
    select(Conversation.id, Conversation.status, Conversation.last_customer_message_created_at)
    .where(Conversation.workspace_id == bindparam("workspace_id"))
    .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    .limit(RECENT_CONVERSATION_COUNT)
    .subquery()
)
READ_MARK_TIME = (
    select(ReadMark.last_read_at)
    .where(
        ReadMark.member_id == bindparam("member_id"),
        ReadMark.conversation_id == RECENT_CONVERSATIONS.c.id,
    )
    .scalar_subquery()
)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(
    select(RECENT_CONVERSATIONS.c.id)
    .where(
        RECENT_CONVERSATIONS.c.status != ConversationStatus.CLOSED,
        RECENT_CONVERSATIONS.c.last_customer_message_created_at
        > func.greatest(READ_MARK_TIME, bindparam("joined_at")),
    )
    .limit(MAX_BADGE_COUNT)
    .subquery()
)


def build_awaiting_reply_condition(assistant_enabled: bool) -> ColumnElement[bool]:
    """Match the conversations that a member, not the assistant, must answer now."""
    condition = and_(
        Conversation.awaiting_reply_since.is_not(None), Conversation.snoozed_until.is_(None)
    )
    if assistant_enabled:
        return and_(condition, Conversation.mode == ConversationMode.HUMAN)
    return condition


def count_unread_conversations(session: Session, member: Member) -> int:
    """Count the recent conversations that are not closed and that `member` has not read."""
    parameters = {
        "workspace_id": member.workspace_id,
        "member_id": member.id,
        "joined_at": member.created_at,
    }
    return session.scalars(UNREAD_COUNT_STATEMENT, parameters).one()


def count_awaiting_reply(session: Session, workspace: Workspace) -> int:
    conversations = (
        select(Conversation.id)
        .where(
            Conversation.workspace_id == workspace.id,
            build_awaiting_reply_condition(workspace.assistant_enabled),
        )
        # Without an order, the planner prefers a table scan to the partial index.
        .order_by(Conversation.awaiting_reply_since)
        .limit(MAX_BADGE_COUNT)
        .subquery()
    )
    return session.scalars(select(func.count()).select_from(conversations)).one()


def get_inbox_counts(session: Session, member: Member, workspace: Workspace) -> InboxCounts:
    return InboxCounts(
        unread_conversation_count=count_unread_conversations(session, member),
        awaiting_reply_count=count_awaiting_reply(session, workspace),
    )
