from uuid import UUID

from baton.core.jobs import Job


class SendPushJob(Job):
    kind = "send_push"

    notification_id: UUID
