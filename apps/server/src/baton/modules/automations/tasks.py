from datetime import timedelta

from baton.core.context import AppContext
from baton.core.jobs import Job
from baton.core.tasks import Task
from baton.modules.automations.routing import route_waiting_conversation
from baton.modules.automations.timers import TIMED_AUTOMATIONS, run_timed_automation
from baton.modules.conversations.jobs import RouteWaitingConversationJob


class RunTimedAutomationsJob(Job):
    kind = "run_timed_automations"


def run_timed_automations(context: AppContext, _job: RunTimedAutomationsJob) -> None:
    for automation in TIMED_AUTOMATIONS:
        run_timed_automation(context.database, automation)


TASKS = [
    Task(RouteWaitingConversationJob, route_waiting_conversation),
    Task(RunTimedAutomationsJob, run_timed_automations, interval=timedelta(seconds=15)),
]
