from datetime import datetime
from uuid import UUID

from baton.core.jobs import Job


class EndSnoozeJob(Job):
    kind = "end_snooze"

    workspace_id: UUID
    conversation_id: UUID
    member_id: UUID
    snoozed_until: datetime
