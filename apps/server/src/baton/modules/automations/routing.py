"""The automations that run as soon as a customer needs a person."""

from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.models.automation import AutomationKind, AutomationSettings
from baton.models.conversation import Conversation
from baton.models.message_codes import SystemEventKind
from baton.models.notification import NotificationKind
from baton.modules.automations.business_hours import find_closed_period_start
from baton.modules.automations.runs import record_run
from baton.modules.automations.schemas import Automations
from baton.modules.automations.service import get_automations
from baton.modules.conversations.assignment import set_assignee
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.jobs import RouteWaitingConversationJob
from baton.modules.conversations.locking import lock_conversation
from baton.modules.conversations.outbound import send_notice
from baton.modules.members.service import count_open_conversations, list_active_members
from baton.modules.notifications.service import notify_members


def route_waiting_conversation(context: AppContext, job: RouteWaitingConversationJob) -> None:
    with context.database.begin() as session:
        conversation = lock_conversation(session, job.workspace_id, job.conversation_id)
        if conversation.awaiting_reply_since is None or conversation.is_assistant_active:
            return
        automations = get_automations(session, job.workspace_id)
        if automations.away_message_enabled:
            send_away_message(session, conversation, automations)
        if automations.assignment_enabled and conversation.assignee_member_id is None:
            assign_least_loaded_member(session, conversation)


def send_away_message(
    session: Session, conversation: Conversation, automations: Automations
) -> None:
    closed_since = find_closed_period_start(
        automations.business_hours, ZoneInfo(automations.time_zone), get_current_time()
    )
    if closed_since is None or not conversation.is_window_open:
        return
    if record_run(session, conversation.id, AutomationKind.AWAY_MESSAGE, closed_since):
        body = "Away message sent outside business hours"
        append_system_event(session, conversation, SystemEventKind.AUTOMATION, body)
        send_notice(session, conversation, automations.away_message)


def assign_least_loaded_member(session: Session, conversation: Conversation) -> None:
    # This lock makes simultaneous handoffs count each other's assignments.
    session.get_one(AutomationSettings, conversation.workspace_id, with_for_update=True)
    members = list_active_members(session, conversation.workspace_id)
    available_members = [member for member in members if member.available]
    if not available_members:
        return
    open_counts = count_open_conversations(session, conversation.workspace_id)
    assignee = min(available_members, key=lambda member: open_counts.get(member.id, 0))
    set_assignee(session, conversation, assignee.id)
    body = f"Automatically assigned to {assignee.display_name}"
    append_system_event(session, conversation, SystemEventKind.AUTOMATION, body)
    notify_members(
        session,
        [assignee],
        conversation,
        NotificationKind.ASSIGNMENT,
        "This chat was assigned to you",
    )
