"""Status and mode changes. The caller holds the conversation lock."""

from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationMode, ConversationStatus
from baton.models.member import Member
from baton.models.message_codes import SystemEventKind
from baton.modules.conversations.assistant_requests import (
    cancel_assistant_replies,
    request_reply_to_latest_question,
)
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.periods import close_period, open_period

STATUS_EVENT_TEXTS = {
    ConversationStatus.OPEN: "set the status to Open",
    ConversationStatus.IN_PROGRESS: "set the status to In-progress",
    ConversationStatus.CLOSED: "closed the chat",
}
MODE_EVENT_TEXTS = {
    ConversationMode.BOT: "switched to Bot Mode",
    ConversationMode.HUMAN: "switched to Human Mode",
}


def set_status(
    session: Session, conversation: Conversation, status: ConversationStatus, actor: Member | None
) -> None:
    """Set the status without a system event; the caller appends its own."""
    if conversation.status is status:
        return
    if conversation.status is ConversationStatus.CLOSED:
        open_period(session, conversation)
    if status is ConversationStatus.CLOSED:
        close_period(session, conversation, actor.id if actor else None)
        cancel_assistant_replies(session, conversation)
        conversation.awaiting_reply_since = conversation.snoozed_until = None
    conversation.status = status


def set_mode(session: Session, conversation: Conversation, mode: ConversationMode) -> None:
    """Set the mode without a system event; the caller appends its own."""
    if conversation.mode is mode:
        return
    conversation.mode = mode
    if mode is ConversationMode.HUMAN:
        cancel_assistant_replies(session, conversation)
    else:
        request_reply_to_latest_question(session, conversation)


def change_status(
    session: Session, conversation: Conversation, status: ConversationStatus, actor: Member
) -> None:
    if conversation.status is status:
        return
    set_status(session, conversation, status, actor)
    body = f"{actor.display_name} {STATUS_EVENT_TEXTS[status]}"
    append_system_event(session, conversation, SystemEventKind.STATUS_CHANGE, body, actor)


def change_mode(
    session: Session, conversation: Conversation, mode: ConversationMode, actor: Member
) -> None:
    if conversation.mode is mode:
        return
    set_mode(session, conversation, mode)
    body = f"{actor.display_name} {MODE_EVENT_TEXTS[mode]}"
    append_system_event(session, conversation, SystemEventKind.MODE_CHANGE, body, actor)


def reopen_conversation(session: Session, conversation: Conversation) -> None:
    """Return a closed conversation to the state of a new one, because its customer wrote."""
    set_status(session, conversation, ConversationStatus.OPEN, actor=None)
    set_mode(session, conversation, ConversationMode.BOT)
    conversation.assignee_member_id = None
    body = "Reopened by a new message"
    append_system_event(session, conversation, SystemEventKind.STATUS_CHANGE, body)
