from enum import StrEnum, auto

from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationMode, ConversationStatus
from baton.models.message import Message, MessageSender, MessageType
from baton.models.message_codes import SystemEventKind
from baton.models.notification import NotificationKind
from baton.modules.conversations.assignment import set_assignee
from baton.modules.conversations.automation_requests import request_routing
from baton.modules.conversations.history import append_message
from baton.modules.conversations.outbound import send_notice
from baton.modules.conversations.periods import record_agent_needed
from baton.modules.conversations.preview import build_preview
from baton.modules.conversations.state import set_mode, set_status
from baton.modules.notifications.service import list_responsible_members, notify_members


class HandoffReason(StrEnum):
    HANDED_OVER = auto()
    TIMED_OUT = auto()
    SERVICE_ERROR = auto()
    UNREADABLE_ATTACHMENT = auto()
    WINDOW_CLOSED = auto()
    REPLY_NOT_DELIVERED = auto()
    REPLY_LIMIT = auto()


def hand_off_conversation(
    session: Session, conversation: Conversation, reason: HandoffReason
) -> None:
    """Pass a locked conversation from the assistant to the team."""
    set_mode(session, conversation, ConversationMode.HUMAN)
    set_status(session, conversation, ConversationStatus.OPEN, actor=None)
    set_assignee(session, conversation, None)
    if conversation.awaiting_reply_since is None:
        conversation.awaiting_reply_since = conversation.last_customer_message_created_at
    event = Message(
        sender=MessageSender.SYSTEM,
        type=MessageType.EVENT,
        event_kind=SystemEventKind.HANDOFF,
        body="Assistant unavailable",
        details={"handoff_reason": reason},
    )
    append_message(session, conversation, event)
    record_agent_needed(session, conversation, event.created_at)
    request_routing(session, conversation)

    customer_message = session.get_one(Message, conversation.last_customer_message_id)
    notify_members(
        session,
        list_responsible_members(session, conversation),
        conversation,
        NotificationKind.HANDOFF,
        f"Needs a person: {build_preview(customer_message)}",
        customer_message.id,
    )

    is_deliverable = conversation.is_window_open and reason is not HandoffReason.REPLY_NOT_DELIVERED
    if conversation.workspace.handoff_notice and is_deliverable:
        send_notice(session, conversation, conversation.workspace.handoff_notice)
