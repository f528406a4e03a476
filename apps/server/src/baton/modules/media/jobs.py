from datetime import datetime
from uuid import UUID

from baton.core.jobs import Job


class CopyInboundMediaJob(Job):
    """Handled by the `whatsapp_media` module."""

    kind = "copy_inbound_media"

    media_id: UUID
    requested_at: datetime

    def get_ordering_key(self) -> str:
        return f"{self.kind}:{self.media_id}"


class DeleteUnusedMediaJob(Job):
    kind = "delete_unused_media"
