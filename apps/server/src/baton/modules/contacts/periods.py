"""Lists a contact's past conversations."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session, aliased, joinedload

from baton.core.pagination import (
    PageQuery,
    encode_next_cursor,
    select_newest_page,
)
from baton.models.conversation import Conversation, ConversationStatus
from baton.models.conversation_period import ConversationPeriod
from baton.models.message import INTERNAL_MESSAGE_TYPES, Message, MessageSender
from baton.modules.contacts.schemas import ConversationPeriodPage, ConversationPeriodResponse
from baton.modules.contacts.service import load_contact
from baton.modules.conversations.preview import build_preview

FirstMessage = aliased(Message, name="first_message")

FIRST_MESSAGE_STATEMENT = (
    select(Message.id)
    .where(
        Message.conversation_id == ConversationPeriod.conversation_id,
        Message.type.not_in(INTERNAL_MESSAGE_TYPES),
        Message.created_at >= ConversationPeriod.opened_at,
        or_(
            ConversationPeriod.closed_at.is_(None),
            Message.created_at <= ConversationPeriod.closed_at,
        ),
    )
    .order_by(Message.created_at)
    .limit(1)
    .correlate(ConversationPeriod)
)
FIRST_MESSAGE_ID = func.coalesce(
    FIRST_MESSAGE_STATEMENT.where(Message.sender == MessageSender.CUSTOMER).scalar_subquery(),
    FIRST_MESSAGE_STATEMENT.scalar_subquery(),
)


def build_period_response(
    period: ConversationPeriod, conversation: Conversation, first_message: Message | None
) -> ConversationPeriodResponse:
    return ConversationPeriodResponse(
        id=period.id,
        conversation_id=conversation.id,
        source=conversation.source,
        status=ConversationStatus.CLOSED if period.closed_at else conversation.status,
        opened_at=period.opened_at,
        closed_at=period.closed_at,
        first_message_id=first_message.id if first_message else None,
        first_message_preview=build_preview(first_message) if first_message else "",
    )


def list_conversation_periods(
    session: Session, workspace_id: UUID, contact_id: UUID, query: PageQuery
) -> ConversationPeriodPage:
    contact = load_contact(session, workspace_id, contact_id)
    statement = (
        select(ConversationPeriod, Conversation, FirstMessage)
        .join_from(ConversationPeriod, Conversation)
        .outerjoin(FirstMessage, FirstMessage.id == FIRST_MESSAGE_ID)
        .options(joinedload(FirstMessage.media))
        .where(Conversation.contact_id == contact.id)
    )
    rows = session.execute(
        select_newest_page(statement, ConversationPeriod.opened_at, ConversationPeriod.id, query)
    )
    periods = [build_period_response(*row) for row in rows]
    sort_keys = [(period.opened_at, period.id) for period in periods]
    return ConversationPeriodPage(
        items=periods[: query.limit], next_cursor=encode_next_cursor(sort_keys, query.limit)
    )
