from datetime import datetime
from uuid import UUID

from baton.core.jobs import Job


class ExpireDispatchJob(Job):
    """Fails a message whose dispatch no status webhook has confirmed."""

    kind = "expire_dispatch"

    message_id: UUID
    dispatch_started_at: datetime
