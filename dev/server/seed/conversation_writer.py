"""Stores conversations with past timestamps, without sending anything."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.contact import Contact
from baton.models.conversation import (
    Conversation,
    ConversationMode,
    ConversationSource,
    ConversationStatus,
)
from baton.models.conversation_period import ConversationPeriod
from baton.models.member import Member
from baton.models.message import (
    INTERNAL_MESSAGE_TYPES,
    DeliveryStatus,
    Message,
    MessageSender,
    MessageType,
)
from baton.models.read_mark import ReadMark
from baton.models.workspace import Workspace
from baton.modules.contacts.search_text import update_search_text
from baton.modules.conversations.creation import lock_or_create_conversation
from baton.modules.conversations.history import append_message
from baton.modules.conversations.periods import record_first_reply
from baton.modules.intake.service import record_customer_activity
from baton.modules.members.service import list_active_members


@dataclass(frozen=True)
class SampleConversation:
    contact_name: str
    # None makes it a web conversation.
    phone: str | None
    messages: list[Message]
    status: ConversationStatus = ConversationStatus.OPEN
    mode: ConversationMode = ConversationMode.BOT
    assignee: Member | None = None
    is_unread: bool = False


def build_message(
    author: MessageSender | Member, age_minutes: float, body: str, **columns: object
) -> Message:
    defaults = {
        "sender": MessageSender.AGENT if isinstance(author, Member) else author,
        "member_id": author.id if isinstance(author, Member) else None,
        "type": MessageType.TEXT,
        "delivery": DeliveryStatus.READ,
        "created_at": get_current_time() - timedelta(minutes=age_minutes),
    }
    return Message(body=body, **(defaults | columns))


def store_sample_conversation(
    session: Session, workspace: Workspace, sample: SampleConversation
) -> Conversation:
    started_at, ended_at = sample.messages[0].created_at, sample.messages[-1].created_at
    contact = Contact(
        workspace_id=workspace.id,
        name=sample.contact_name,
        phone=sample.phone,
        web_visitor_id=None if sample.phone else str(uuid4()),
        created_at=started_at,
    )
    update_search_text(contact)
    session.add(contact)
    session.flush()

    source = ConversationSource.WHATSAPP if sample.phone else ConversationSource.WEB
    conversation = lock_or_create_conversation(session, contact, source)
    period_update = update(ConversationPeriod).filter_by(conversation_id=conversation.id)
    session.execute(period_update.values(opened_at=started_at))
    for message in sample.messages:
        store_sample_message(session, conversation, message)
    conversation.status, conversation.mode = sample.status, sample.mode
    conversation.assignee_member_id = sample.assignee.id if sample.assignee else None

    if sample.status is ConversationStatus.CLOSED:
        conversation.awaiting_reply_since = None
        session.execute(
            period_update.values(
                closed_at=ended_at, closed_by_member_id=conversation.assignee_member_id
            )
        )
    if not sample.is_unread:
        session.add_all(
            ReadMark(member_id=member.id, conversation_id=conversation.id, last_read_at=ended_at)
            for member in list_active_members(session, workspace.id)
        )
    return conversation


def store_sample_message(session: Session, conversation: Conversation, message: Message) -> None:
    append_message(session, conversation, message)
    if message.sender is MessageSender.CUSTOMER:
        message.provider_sent_at = message.created_at
        record_customer_activity(conversation, message)
    elif message.delivery is DeliveryStatus.FAILED:
        conversation.has_failed_delivery = True
    elif message.sender is not MessageSender.SYSTEM and message.type not in INTERNAL_MESSAGE_TYPES:
        conversation.awaiting_reply_since = None
        record_first_reply(session, message)
