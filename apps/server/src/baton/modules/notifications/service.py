from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Executable, bindparam
from sqlalchemy.orm import Session

from baton.core.database import execute_without_orm
from baton.core.jobs import enqueue_job
from baton.models.conversation import Conversation
from baton.models.member import Member, MemberRole
from baton.models.notification import Notification, NotificationKind
from baton.modules.members.service import ACTIVE_MEMBERS_STATEMENT, list_active_members
from baton.modules.notifications.channels import NotificationChannel, get_notification_channel
from baton.modules.notifications.events import publish_notification
from baton.modules.notifications.jobs import SendPushJob


class Recipient(NamedTuple):
    """The columns of a member that a notification needs. Entities load much more slowly."""

    id: UUID
    display_name: str
    push_token: str | None
    notify_messages: bool
    notify_assignments: bool


RECIPIENTS_STATEMENT = ACTIVE_MEMBERS_STATEMENT.with_only_columns(
    *Member.__table__.columns[Recipient._fields]
)
ASSIGNEE_STATEMENT = RECIPIENTS_STATEMENT.where(Member.id == bindparam("assignee_member_id"))


def is_notification_enabled(member: Member | Recipient, kind: NotificationKind) -> bool:
    channel = get_notification_channel(kind)
    if channel is NotificationChannel.ASSIGNMENTS:
        return member.notify_assignments
    if channel is NotificationChannel.MESSAGES:
        return member.notify_messages
    return True


def list_responsible_members(session: Session, conversation: Conversation) -> list[Recipient]:
    """Return the assignee or, in an unassigned conversation that needs a person, every member."""
    # An assignment that commits during the assignee's removal is not released by it.
    if conversation.assignee_member_id and (
        assignees := list_recipients(session, ASSIGNEE_STATEMENT, conversation)
    ):
        return assignees
    if conversation.is_assistant_active:
        return []
    return list_recipients(session, RECIPIENTS_STATEMENT, conversation)


def list_recipients(
    session: Session, statement: Executable, conversation: Conversation
) -> list[Recipient]:
    parameters = {
        "workspace_id": conversation.workspace_id,
        "assignee_member_id": conversation.assignee_member_id,
    }
    return [Recipient(*row) for row in execute_without_orm(session, statement, parameters)]


def list_admins(session: Session, workspace_id: UUID) -> list[Member]:
    members = list_active_members(session, workspace_id)
    return [member for member in members if member.role is MemberRole.ADMIN]


def send_notification(
    session: Session, members: Sequence[Member | Recipient], notification: Notification
) -> None:
    """Deliver `notification` to those of `members` who have its kind enabled."""
    recipients = [
        member for member in members if is_notification_enabled(member, notification.kind)
    ]
    if not recipients:
        return
    notification.id = uuid4()
    notification.recipient_member_ids = [member.id for member in recipients]
    session.add(notification)
    publish_notification(session, notification)
    collapse_key = notification.conversation_id or notification.id
    for member in recipients:
        if member.push_token:
            job = SendPushJob(
                notification_id=notification.id, member_id=member.id, collapse_key=collapse_key
            )
            enqueue_job(session, job)


def notify_members(
    session: Session,
    members: Sequence[Member | Recipient],
    conversation: Conversation,
    kind: NotificationKind,
    body: str,
    message_id: UUID | None = None,
) -> None:
    """Send a notification that names the conversation's contact and opens the conversation."""
    notification = Notification(
        workspace_id=conversation.workspace_id,
        kind=kind,
        conversation_id=conversation.id,
        message_id=message_id,
        title=conversation.contact.name,
        body=body,
    )
    send_notification(session, members, notification)
