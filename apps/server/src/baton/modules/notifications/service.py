from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.notification import Notification, NotificationKind
from baton.modules.members.service import list_active_members
from baton.modules.notifications.events import publish_notification
from baton.modules.notifications.jobs import SendPushJob


def is_notification_enabled(member: Member, kind: NotificationKind) -> bool:
    if kind is NotificationKind.ASSIGNMENT:
        return member.notify_assignments
    if kind in (NotificationKind.MESSAGE, NotificationKind.HANDOFF):
        return member.notify_messages
    return True


def list_responsible_members(session: Session, conversation: Conversation) -> list[Member]:
    """Return the assignee or, in an unassigned conversation that needs a person, every member."""
    if conversation.assignee_member_id:
        return [session.get_one(Member, conversation.assignee_member_id)]
    if conversation.is_assistant_active:
        return []
    return list_active_members(session, conversation.workspace_id)


def send_notification(session: Session, members: list[Member], notification: Notification) -> None:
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
    if any(member.push_token for member in recipients):
        enqueue_job(session, SendPushJob(notification_id=notification.id))


def notify_members(
    session: Session,
    members: list[Member],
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
