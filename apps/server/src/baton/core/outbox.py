"""The executing side of the transactional outbox."""

from datetime import timedelta
from typing import Any, NamedTuple

import structlog
from sqlalchemy import Connection, bindparam, delete, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import REPUBLISH_DELAY, Job
from baton.core.tasks import RetryJobError, Task, load_tasks
from baton.models.outbox_job import OutboxJob

# A running job renews its lease, so this is the time to recover from a killed worker.
LEASE_DURATION = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 8
POLL_BATCH_SIZE = 500

logger = structlog.get_logger()


class LeasedJob(NamedTuple):
    id: int
    kind: str
    payload: dict[str, Any]
    ordering_key: str | None
    attempt_count: int


EarlierJob = aliased(OutboxJob)
IS_FIRST_IN_ORDER = ~exists().where(
    EarlierJob.ordering_key == OutboxJob.ordering_key,
    EarlierJob.id < OutboxJob.id,
    EarlierJob.failed_at.is_(None),
)
LEASE_STATEMENT = (
    update(OutboxJob)
    .where(
        OutboxJob.id == bindparam("job_id"),
        OutboxJob.failed_at.is_(None),
        OutboxJob.run_at <= bindparam("now"),
        or_(OutboxJob.lease_expires_at.is_(None), OutboxJob.lease_expires_at <= bindparam("now")),
        IS_FIRST_IN_ORDER,
    )
    .values(
        lease_expires_at=bindparam("expires_at"),
        publish_at=bindparam("expires_at"),
        attempt_count=OutboxJob.attempt_count + 1,
    )
    .returning(*OutboxJob.__table__.columns[LeasedJob._fields])
)
DELETE_STATEMENT = delete(OutboxJob).where(OutboxJob.id == bindparam("job_id"))
DUE_JOB_IDS = (
    select(OutboxJob.id)
    .where(
        OutboxJob.failed_at.is_(None), OutboxJob.publish_at <= bindparam("now"), IS_FIRST_IN_ORDER
    )
    .order_by(OutboxJob.publish_at)
    .limit(POLL_BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
POLL_STATEMENT = (
    update(OutboxJob)
    .where(OutboxJob.id.in_(DUE_JOB_IDS))
    .values(publish_at=bindparam("republish_at"))
    .returning(OutboxJob.id, OutboxJob.queue)
)
NEXT_IN_ORDER_STATEMENT = (
    select(OutboxJob.id, OutboxJob.queue)
    .where(OutboxJob.ordering_key == bindparam("ordering_key"), OutboxJob.failed_at.is_(None))
    .order_by(OutboxJob.id)
    .limit(1)
)


class Outbox:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._database = context.database
        self._tasks = load_tasks()
        self._running_job_ids: set[int] = set()

    def schedule_periodic_jobs(self) -> None:
        now = get_current_time()
        periodic_jobs = [task.job_class for task in self._tasks.values() if task.interval]
        with self._database.begin() as session:
            for job in periodic_jobs:
                session.execute(
                    insert(OutboxJob)
                    .values(kind=job.kind, schedule_key=job.kind, queue=job.queue, payload={})
                    .values(run_at=now, publish_at=now)
                    .on_conflict_do_nothing()
                )

    def publish_due_jobs(self) -> None:
        """Publish scheduled jobs, jobs that the broker lost and jobs whose lease expired."""
        now = get_current_time()
        parameters = {"now": now, "republish_at": now + REPUBLISH_DELAY}
        with self._database.connect_in_autocommit() as connection:
            due_jobs = connection.execute(POLL_STATEMENT, parameters).all()
        for job_id, queue in sorted(due_jobs):
            self._database.job_publisher.publish_job(job_id, queue)

    def run_job(self, job_id: int) -> None:
        """Run the job unless it is finished, leased, not due or behind another in its order."""
        row = self._lease_job(job_id)
        if row is None:
            return
        task = self._tasks[row.kind]
        job = task.job_class.model_validate(row.payload)
        self._running_job_ids.add(row.id)
        try:
            task.handle_job(self._context, job)
        except RetryJobError as retry:
            self._reschedule_job(row, retry.delay, attempt_count=0)
        except Exception:
            logger.exception("job_failed", job_id=row.id, kind=row.kind, attempt=row.attempt_count)
            self._retry_or_fail_job(row, task, job)
        else:
            self._complete_job(row, task)
        finally:
            self._running_job_ids.discard(row.id)

    def renew_leases(self) -> None:
        job_ids = self._running_job_ids.copy()
        if not job_ids:
            return
        expires_at = get_current_time() + LEASE_DURATION
        with self._database.begin() as session:
            session.execute(
                update(OutboxJob)
                .where(OutboxJob.id.in_(job_ids), OutboxJob.lease_expires_at.is_not(None))
                .values(lease_expires_at=expires_at, publish_at=expires_at)
            )

    def _lease_job(self, job_id: int) -> LeasedJob | None:
        now = get_current_time()
        parameters = {"job_id": job_id, "now": now, "expires_at": now + LEASE_DURATION}
        with self._database.connect_in_autocommit() as connection:
            row = connection.execute(LEASE_STATEMENT, parameters).first()
        return LeasedJob(*row) if row else None

    def _complete_job(self, row: LeasedJob, task: Task[Any]) -> None:
        if task.interval:
            self._reschedule_job(row, task.interval, attempt_count=0)
            return
        with self._database.connect_in_autocommit() as connection:
            connection.execute(DELETE_STATEMENT, {"job_id": row.id})
            self._publish_next_in_order(connection, row)

    def _retry_or_fail_job(self, row: LeasedJob, task: Task[Any], job: Job) -> None:
        if row.attempt_count < MAX_ATTEMPT_COUNT:
            backoff = timedelta(seconds=2 ** (row.attempt_count - 1))
            self._reschedule_job(row, backoff, row.attempt_count)
        elif task.interval:
            self._reschedule_job(row, task.interval, attempt_count=0)
        else:
            if task.handle_failure:
                task.handle_failure(self._context, job)
            self._update_job(row, failed_at=get_current_time())
            with self._database.connect_in_autocommit() as connection:
                self._publish_next_in_order(connection, row)

    def _reschedule_job(self, row: LeasedJob, delay: timedelta, attempt_count: int) -> None:
        run_at = get_current_time() + delay
        self._update_job(
            row,
            run_at=run_at,
            publish_at=run_at,
            lease_expires_at=None,
            attempt_count=attempt_count,
        )

    def _update_job(self, row: LeasedJob, **values: object) -> None:
        with self._database.begin() as session:
            session.execute(update(OutboxJob).where(OutboxJob.id == row.id).values(**values))

    def _publish_next_in_order(self, connection: Connection, finished_row: LeasedJob) -> None:
        """The end of `finished_row` must be committed, or a job enqueued meanwhile is missed."""
        if finished_row.ordering_key is None:
            return
        parameters = {"ordering_key": finished_row.ordering_key}
        if next_job := connection.execute(NEXT_IN_ORDER_STATEMENT, parameters).first():
            self._database.job_publisher.publish_job(next_job.id, next_job.queue)
