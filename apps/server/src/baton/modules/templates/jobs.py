from uuid import UUID

from baton.core.jobs import Job


class SyncTemplatesJob(Job):
    """Replaces one workspace's templates with WhatsApp's current listing."""

    kind = "sync_templates"

    workspace_id: UUID


class ScheduleTemplateSyncsJob(Job):
    """Enqueues a `SyncTemplatesJob` for every connected workspace, in case a webhook was lost."""

    kind = "schedule_template_syncs"
