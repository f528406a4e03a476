"""Checks of an agent's reply before it is stored. The caller holds the conversation lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.message import INTERNAL_MESSAGE_TYPES, DeliveryStatus, Message, MessageSender
from baton.modules.messages.errors import InvalidQuoteError, UnseenReplyError


def require_quotable_message(
    session: Session, conversation: Conversation, quoted_message_id: UUID
) -> None:
    message = session.get(Message, quoted_message_id)
    if message is None or message.workspace_id != conversation.workspace_id:
        raise NotFoundError(f"quoted_message_id={quoted_message_id} does not exist")
    if message.conversation_id != conversation.id or message.type in INTERNAL_MESSAGE_TYPES:
        raise InvalidQuoteError(
            f"quoted_message_id={quoted_message_id} is not a message that the customer of "
            f"conversation_id={conversation.id} can see"
        )


def require_no_unseen_reply(
    session: Session, conversation: Conversation, author: Member, last_seen_message_at: datetime
) -> None:
    unseen_reply = session.execute(
        select(Message.id, Member.display_name)
        .outerjoin(Member, Member.id == Message.member_id)
        .where(
            Message.conversation_id == conversation.id,
            Message.created_at > last_seen_message_at,
            Message.sender == MessageSender.AGENT,
            Message.member_id.is_distinct_from(author.id),
            Message.type.not_in(INTERNAL_MESSAGE_TYPES),
            Message.delivery != DeliveryStatus.FAILED,
        )
        .order_by(Message.created_at.desc())
        .limit(1)
    ).first()
    if unseen_reply:
        raise UnseenReplyError(
            f"message_id={unseen_reply.id} is another author's reply, later than "
            f"last_seen_message_at={last_seen_message_at}",
            member_name=unseen_reply.display_name,
        )
