"""The writing side of the transactional outbox."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import ClassVar, Protocol

from pydantic import BaseModel
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.outbox_job import OutboxJob

# A job that no worker has leased this long after its publication is published again.
REPUBLISH_DELAY = timedelta(seconds=5)
DUE_JOBS_KEY = "due_jobs"


class JobQueue(StrEnum):
    DEFAULT = auto()
    ASSISTANT = auto()


class Job(BaseModel):
    """The payload of a background job. A job can run more than once."""

    # Stored in the outbox: renaming a kind needs a migration.
    kind: ClassVar[str]
    queue: ClassVar[JobQueue] = JobQueue.DEFAULT

    def get_ordering_key(self) -> str | None:
        """Return a key shared by the jobs that must run one at a time, in enqueue order."""
        return None


class JobPublisher(Protocol):
    def publish_job(self, job_id: int, queue: str) -> None: ...


def enqueue_job(session: Session, job: Job, run_at: datetime | None = None) -> None:
    """Store `job` in the caller's transaction, to run at `run_at` or immediately."""
    now = get_current_time()
    row = OutboxJob(
        kind=job.kind,
        queue=job.queue,
        payload=job.model_dump(mode="json"),
        ordering_key=job.get_ordering_key(),
        run_at=run_at or now,
        publish_at=run_at or now + REPUBLISH_DELAY,
    )
    session.add(row)
    if run_at is None:
        list_due_jobs(session).append(row)


def list_due_jobs(session: Session) -> list[OutboxJob]:
    due_jobs: list[OutboxJob] = session.info.setdefault(DUE_JOBS_KEY, [])
    return due_jobs
