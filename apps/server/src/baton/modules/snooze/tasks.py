from collections.abc import Sequence

from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.models.member import Member
from baton.models.message_codes import SystemEventKind
from baton.models.notification import NotificationKind
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.locking import lock_conversation
from baton.modules.notifications.service import Recipient, list_responsible_members, notify_members
from baton.modules.snooze.jobs import EndSnoozeJob


def end_snooze(context: AppContext, job: EndSnoozeJob) -> None:
    with context.database.begin() as session:
        conversation = lock_conversation(session, job.workspace_id, job.conversation_id)
        if conversation.snoozed_until != job.snoozed_until:
            return
        conversation.snoozed_until = None
        append_system_event(session, conversation, SystemEventKind.SNOOZE, "Snooze ended")
        members: Sequence[Member | Recipient] = list_responsible_members(session, conversation)
        members = members or [session.get_one(Member, job.member_id)]
        body = f"Snooze ended: {conversation.last_preview}"
        notify_members(session, members, conversation, NotificationKind.REMINDER, body)


TASKS = [Task(EndSnoozeJob, end_snooze)]
