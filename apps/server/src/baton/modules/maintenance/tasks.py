from datetime import timedelta

from sqlalchemy import delete

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import Job
from baton.core.tasks import Task
from baton.models.notification import Notification
from baton.models.outbox_job import OutboxJob
from baton.models.rate_limit_counter import RateLimitCounter

RETENTION_PERIOD = timedelta(days=7)


class DeleteExpiredRowsJob(Job):
    kind = "delete_expired_rows"


def delete_expired_rows(context: AppContext, _job: DeleteExpiredRowsJob) -> None:
    now = get_current_time()
    for statement in (
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(Notification).where(Notification.created_at <= now - RETENTION_PERIOD),
        delete(OutboxJob).where(OutboxJob.failed_at <= now - RETENTION_PERIOD),
    ):
        with context.database.begin() as session:
            session.execute(statement)


TASKS = [Task(DeleteExpiredRowsJob, delete_expired_rows, interval=timedelta(hours=1))]
