"""Everything that a visitor can read. Each query starts from the visitor's own conversation."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from baton.core.errors import NotFoundError
from baton.core.pagination import (
    PageQuery,
    encode_next_cursor,
    select_newest_page,
)
from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource, ConversationStatus
from baton.models.media import Media
from baton.models.member import Member
from baton.models.message import INTERNAL_MESSAGE_TYPES, DeliveryStatus, Message, MessageSender
from baton.modules.conversations.preview import build_preview
from baton.modules.widget.schemas import (
    VisitorConversationState,
    VisitorMessage,
    VisitorMessagePage,
    VisitorQuote,
)
from baton.modules.widget.tokens import Visitor

IS_UNREAD_REPLY = and_(
    Message.sender != MessageSender.CUSTOMER, Message.delivery != DeliveryStatus.READ
)
CONVERSATION_ID_STATEMENT = (
    select(Conversation.id)
    .join(Contact)
    .where(
        Contact.workspace_id == bindparam("workspace_id"),
        Contact.web_visitor_id == bindparam("visitor_id"),
        Conversation.source == ConversationSource.WEB,
    )
    .correlate(None)
)
IS_VISIBLE = and_(
    Message.conversation_id == CONVERSATION_ID_STATEMENT.scalar_subquery(),
    Message.type.not_in(INTERNAL_MESSAGE_TYPES),
)
MESSAGE_COUNT = select(func.count()).select_from(Message).where(IS_VISIBLE)
# Unlike `Conversation.last_message_id`, it includes notices.
LAST_MESSAGE_ID = select(Message.id).where(IS_VISIBLE).order_by(Message.created_at.desc()).limit(1)
STATE_STATEMENT = (
    select(
        Conversation,
        LAST_MESSAGE_ID.scalar_subquery(),
        MESSAGE_COUNT.where(IS_UNREAD_REPLY).scalar_subquery(),
        MESSAGE_COUNT.where(Message.is_awaiting_assistant).scalar_subquery(),
    )
    .options(joinedload(Conversation.workspace), joinedload(Conversation.contact))
    .where(Conversation.id == CONVERSATION_ID_STATEMENT.scalar_subquery())
)
MESSAGES_STATEMENT = select(Message).options(joinedload(Message.media)).where(IS_VISIBLE)


def build_external_id(visitor: Visitor, client_id: str) -> str:
    """External ids are unique per workspace, so the visitor's id keeps visitors' keys apart."""
    return f"web:{visitor.id}:{client_id}"


def build_parameters(visitor: Visitor) -> dict[str, object]:
    return {"workspace_id": visitor.workspace_id, "visitor_id": visitor.id}


def select_messages(visitor: Visitor) -> Select[Message]:
    return MESSAGES_STATEMENT.params(build_parameters(visitor))


def get_conversation_id(session: Session, visitor: Visitor) -> UUID:
    conversation_id = session.scalar(CONVERSATION_ID_STATEMENT, build_parameters(visitor))
    if conversation_id is None:
        raise NotFoundError(f"visitor_id={visitor.id} has no conversation")
    return conversation_id


def get_media(session: Session, visitor: Visitor, media_id: UUID) -> Media:
    media = session.scalar(
        select(Media).join(Message).where(Media.id == media_id, IS_VISIBLE),
        build_parameters(visitor),
    )
    if media is None:
        raise NotFoundError(f"media_id={media_id} does not exist")
    return media


def load_conversation_state(session: Session, visitor: Visitor) -> VisitorConversationState:
    row = session.execute(STATE_STATEMENT, build_parameters(visitor)).first()
    if row is None:
        return VisitorConversationState()
    conversation, last_message_id, unread_count, question_count = row
    return VisitorConversationState(
        last_message_id=last_message_id,
        unread_count=unread_count,
        is_assistant_answering=conversation.is_assistant_active and question_count > 0,
        is_callback_offered=(
            not conversation.is_assistant_active
            and conversation.status is not ConversationStatus.CLOSED
            and conversation.contact.phone is None
        ),
    )


def load_agent_first_names(session: Session, messages: Sequence[Message]) -> dict[UUID | None, str]:
    member_ids = {message.member_id for message in messages if message.member_id}
    if not member_ids:
        return {}
    members = session.scalars(select(Member).where(Member.id.in_(member_ids)))
    # A member can enter an email address as their display name.
    return {
        member.id: member.display_name.partition(" ")[0]
        for member in members
        if "@" not in member.display_name
    }


def load_quotes(
    session: Session, visitor: Visitor, messages: Sequence[Message]
) -> dict[UUID | None, VisitorQuote]:
    quoted_ids = {message.quoted_message_id for message in messages if message.quoted_message_id}
    if not quoted_ids:
        return {}
    return {
        message.id: VisitorQuote(sender=message.sender, preview=build_preview(message))
        for message in session.scalars(select_messages(visitor).where(Message.id.in_(quoted_ids)))
    }


def build_visitor_messages(
    session: Session, visitor: Visitor, messages: Sequence[Message]
) -> list[VisitorMessage]:
    first_names = load_agent_first_names(session, messages)
    quotes = load_quotes(session, visitor, messages)
    return [
        VisitorMessage(
            id=message.id,
            client_id=message.external_id.rpartition(":")[2] if message.external_id else None,
            sender=message.sender,
            agent_first_name=first_names.get(message.member_id),
            type=message.type,
            body=message.body,
            media=message.media,
            quote=quotes.get(message.quoted_message_id),
            created_at=message.created_at,
        )
        for message in messages
    ]


def list_messages(session: Session, visitor: Visitor, query: PageQuery) -> VisitorMessagePage:
    statement = select_newest_page(select_messages(visitor), Message.created_at, Message.id, query)
    messages = session.scalars(statement).all()
    sort_keys = [(message.created_at, message.id) for message in messages]
    return VisitorMessagePage(
        items=build_visitor_messages(session, visitor, messages[: query.limit]),
        next_cursor=encode_next_cursor(sort_keys, query.limit),
        state=load_conversation_state(session, visitor),
    )
