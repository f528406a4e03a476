"""What each timed automation does to a locked conversation."""

from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationStatus
from baton.models.message_codes import SystemEventKind
from baton.models.notification import NotificationKind
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.state import set_status
from baton.modules.notifications.service import (
    list_admins,
    list_responsible_members,
    notify_members,
)


def remind_assignee(session: Session, conversation: Conversation) -> None:
    members = list_responsible_members(session, conversation)
    recipient = members[0].display_name if conversation.assignee_member_id else "the team"
    append_system_event(
        session, conversation, SystemEventKind.AUTOMATION, f"Reminder sent to {recipient}"
    )
    notify_members(
        session, members, conversation, NotificationKind.REMINDER, "Still waiting for a reply"
    )


def remind_admins(session: Session, conversation: Conversation) -> None:
    admins = list_admins(session, conversation.workspace_id)
    append_system_event(
        session, conversation, SystemEventKind.AUTOMATION, "Reminder sent to the admins"
    )
    notify_members(
        session, admins, conversation, NotificationKind.REMINDER, "Still waiting after a reminder"
    )


def warn_about_window(session: Session, conversation: Conversation) -> None:
    body = "Less than 2 hours left to reply on WhatsApp"
    append_system_event(session, conversation, SystemEventKind.AUTOMATION, body)
    members = list_responsible_members(session, conversation)
    notify_members(session, members, conversation, NotificationKind.REMINDER, body)


def close_idle_conversation(session: Session, conversation: Conversation) -> None:
    set_status(session, conversation, ConversationStatus.CLOSED, actor=None)
    body = "Closed automatically after no further messages"
    append_system_event(session, conversation, SystemEventKind.AUTOMATION, body)
