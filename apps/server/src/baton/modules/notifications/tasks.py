from sqlalchemy import select

from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.models.member import Member
from baton.models.notification import Notification
from baton.modules.notifications.jobs import SendPushJob
from baton.providers.push.interface import Push


def send_pushes(context: AppContext, job: SendPushJob) -> None:
    push_sender = context.providers.push_sender
    if push_sender is None:
        return
    with context.database.begin() as session:
        notification = session.get_one(Notification, job.notification_id)
        recipients = session.scalars(
            select(Member).where(Member.id.in_(notification.recipient_member_ids))
        ).all()
    identifiers = {
        "type": notification.kind,
        "notification_id": notification.id,
        "conversation_id": notification.conversation_id,
        "message_id": notification.message_id,
    }
    data = {key: str(value) for key, value in identifiers.items() if value}
    for member in recipients:
        if member.push_token and member.push_platform:
            push_sender.send_push(
                Push(
                    member.push_token,
                    member.push_platform,
                    notification.title,
                    notification.body,
                    data,
                )
            )


TASKS = [Task(SendPushJob, send_pushes)]
