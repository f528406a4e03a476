import structlog
from sqlalchemy.orm import Session

from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.models.member import Member
from baton.models.notification import Notification
from baton.modules.inbox_counts.service import count_unread_conversations
from baton.modules.notifications.channels import get_notification_channel
from baton.modules.notifications.jobs import SendPushJob
from baton.modules.push.tokens import remove_push_token
from baton.providers.push.interface import InvalidPushTokenError, Push, PushRejectedError

logger = structlog.get_logger()


def build_push(session: Session, job: SendPushJob) -> Push | None:
    """Return None if the member's token was removed after the job was enqueued."""
    member = session.get_one(Member, job.member_id)
    if member.push_token is None or member.push_platform is None:
        return None
    notification = session.get_one(Notification, job.notification_id)
    identifiers = {
        "type": notification.kind,
        "notification_id": notification.id,
        "conversation_id": notification.conversation_id,
        "message_id": notification.message_id,
    }
    return Push(
        token=member.push_token,
        platform=member.push_platform,
        title=notification.title,
        body=notification.body,
        data={key: str(value) for key, value in identifiers.items() if value},
        collapse_key=str(job.collapse_key),
        android_channel=get_notification_channel(notification.kind),
        badge_count=count_unread_conversations(session, member),
    )


def send_push(context: AppContext, job: SendPushJob) -> None:
    push_sender = context.providers.push_sender
    if push_sender is None:
        return
    with context.database.begin() as session:
        push = build_push(session, job)
    if push is None:
        return
    try:
        push_sender.send_push(push)
    except InvalidPushTokenError:
        with context.database.begin() as session:
            remove_push_token(session, push.token)
    except PushRejectedError as error:
        logger.error("push_rejected", member_id=str(job.member_id), reason=str(error))


TASKS = [Task(SendPushJob, send_push)]
