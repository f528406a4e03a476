"""Claiming, taking over and assigning. The caller holds the conversation lock."""

from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.errors import ForbiddenError
from baton.models.conversation import Conversation, ConversationMode, ConversationStatus
from baton.models.member import Member, MemberRole
from baton.models.message_codes import SystemEventKind
from baton.models.notification import NotificationKind
from baton.modules.conversations.errors import AlreadyClaimedError
from baton.modules.conversations.events import publish_conversation_event
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.read_receipts import request_read_receipt
from baton.modules.conversations.state import set_mode, set_status
from baton.modules.notifications.service import list_responsible_members, notify_members


def require_claimable(
    session: Session, conversation: Conversation, member: Member, expected_assignee_id: UUID | None
) -> None:
    if conversation.assignee_member_id in (None, member.id, expected_assignee_id):
        return
    assignee = session.get_one(Member, conversation.assignee_member_id)
    raise AlreadyClaimedError(
        f"Already claimed by {assignee.display_name}",
        assignee_member_id=assignee.id,
        assignee_name=assignee.display_name,
    )


def require_assign_permission(conversation: Conversation, member: Member) -> None:
    if member.role is not MemberRole.ADMIN and conversation.assignee_member_id != member.id:
        raise ForbiddenError(
            f"member_id={member.id} is neither an admin nor the assignee of "
            f"conversation_id={conversation.id}"
        )


def set_assignee(session: Session, conversation: Conversation, member_id: UUID | None) -> None:
    """Set the assignee without a system event; the caller appends its own."""
    if conversation.assignee_member_id != member_id:
        conversation.assignee_member_id = member_id
        publish_conversation_event(session, conversation, "assignment", member_id)


def apply_claim(session: Session, conversation: Conversation, member: Member) -> None:
    is_open = conversation.status is ConversationStatus.OPEN
    if conversation.assignee_member_id == member.id and not is_open:
        return
    set_assignee(session, conversation, member.id)
    if is_open:
        set_status(session, conversation, ConversationStatus.IN_PROGRESS, member)
    body = f"{member.display_name} claimed the chat"
    append_system_event(session, conversation, SystemEventKind.ASSIGNMENT, body, member)


def apply_take_over(session: Session, conversation: Conversation, member: Member) -> None:
    current_state = (conversation.assignee_member_id, conversation.mode, conversation.status)
    if current_state == (member.id, ConversationMode.HUMAN, ConversationStatus.IN_PROGRESS):
        return
    set_assignee(session, conversation, member.id)
    set_mode(session, conversation, ConversationMode.HUMAN)
    set_status(session, conversation, ConversationStatus.IN_PROGRESS, member)
    body = f"{member.display_name} took over"
    append_system_event(session, conversation, SystemEventKind.TAKE_OVER, body, member)
    request_read_receipt(session, conversation, member)


def apply_assignment(
    session: Session, conversation: Conversation, assignee: Member, actor: Member
) -> None:
    if conversation.assignee_member_id == assignee.id:
        return
    if assignee.id == actor.id:
        apply_claim(session, conversation, actor)
        return
    set_assignee(session, conversation, assignee.id)
    body = f"{actor.display_name} assigned the chat to {assignee.display_name}"
    append_system_event(session, conversation, SystemEventKind.ASSIGNMENT, body, actor)
    notification_body = f"{actor.display_name} assigned this chat to you"
    notify_members(
        session, [assignee], conversation, NotificationKind.ASSIGNMENT, notification_body
    )


def apply_release(session: Session, conversation: Conversation, actor: Member) -> None:
    set_assignee(session, conversation, None)
    if conversation.status is ConversationStatus.IN_PROGRESS:
        set_status(session, conversation, ConversationStatus.OPEN, actor)
    body = f"{actor.display_name} unassigned the chat"
    append_system_event(session, conversation, SystemEventKind.ASSIGNMENT, body, actor)


def release_to_team(session: Session, conversation: Conversation, actor: Member) -> None:
    """Release the conversation, and notify the other members if its customer is waiting."""
    if conversation.assignee_member_id is None:
        return
    apply_release(session, conversation, actor)
    # The end of a snooze sends its own notification.
    if conversation.awaiting_reply_since and not conversation.snoozed_until:
        members = list_responsible_members(session, conversation)
        teammates = [member for member in members if member.id != actor.id]
        body = f"Waiting for a reply. {actor.display_name} unassigned the chat."
        notify_members(session, teammates, conversation, NotificationKind.HANDOFF, body)
