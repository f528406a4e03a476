from datetime import timedelta

import structlog

from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.modules.templates.jobs import ScheduleTemplateSyncsJob, SyncTemplatesJob
from baton.modules.templates.synchronization import enqueue_template_syncs, sync_templates
from baton.providers.whatsapp.interface import WhatsAppRejectedError

logger = structlog.get_logger()


def run_template_sync(context: AppContext, job: SyncTemplatesJob) -> None:
    try:
        sync_templates(context, job.workspace_id)
    except WhatsAppRejectedError as error:
        if error.is_retryable:
            raise
        logger.warning("template_sync_rejected", workspace_id=job.workspace_id, code=error.code)


def schedule_template_syncs(context: AppContext, _job: ScheduleTemplateSyncsJob) -> None:
    with context.database.begin() as session:
        enqueue_template_syncs(session)


TASKS = [
    Task(SyncTemplatesJob, run_template_sync),
    Task(ScheduleTemplateSyncsJob, schedule_template_syncs, interval=timedelta(hours=1)),
]
