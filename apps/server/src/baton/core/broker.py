"""Celery configuration. The broker carries only job ids; the outbox is the record of work."""

from concurrent.futures import ThreadPoolExecutor
from typing import Any

import structlog
from celery import Celery
from kombu import Queue
from kombu.transport import pgmq
from pgmq import PGMQueue, QueueRecord
from psycopg.rows import class_row
from psycopg_pool import ConnectionPool

from baton.core.jobs import JobQueue
from baton.core.settings import Settings

RUN_JOB_TASK_NAME = "baton.run_job"

logger = structlog.get_logger()


class PooledQueueClient(PGMQueue):
    pool: ConnectionPool

    def close(self) -> None:
        """The base class leaves a pool that it did not create open."""
        self.pool.close()

    def list_queues(self, *_args: Any, **_kwargs: Any) -> list[QueueRecord]:
        """The base method warns on each call, and kombu's warning filter is not thread-safe."""
        with self.pool.connection() as connection:
            cursor = connection.cursor(row_factory=class_row(QueueRecord))
            return cursor.execute("SELECT * FROM pgmq.list_queues()").fetchall()


class PostgresTransport(pgmq.Transport):
    """The PGMQ transport, connecting with the same address as the database engine.

    The stock client rebuilds the address from five of its parts, which discards `sslmode` and
    replaces libpq's default host and user.
    """

    client: Any

    def verify_connection(self, _connection: Any) -> bool:
        """The base method queries before each read and send. The pool checks its connections."""
        return True

    def _create_pgmq_client(self) -> PGMQueue:
        pool = ConnectionPool(
            self.client.transport_options["conn_string"],
            min_size=1,
            max_size=2,
            check=ConnectionPool.check_connection,
            open=True,
        )
        return PooledQueueClient(pool=pool, init_extension=False)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("baton", set_as_current=False)
    celery_app.conf.update(
        # A migration creates the PGMQ queues: declaring one blocks behind a consumer's long poll.
        task_queues=[Queue(queue.value, no_declare=True) for queue in JobQueue],
        task_default_queue=JobQueue.DEFAULT.value,
        task_ignore_result=True,
        # With the threads pool, any prefetch limit leaves threads idle while tasks wait.
        worker_prefetch_multiplier=0,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
    )
    if settings.broker_url:
        # The outbox publishes an unfinished job again, so Redis need not track deliveries.
        celery_app.conf.update(
            broker_url=settings.broker_url, broker_transport_options={"ack_emulation": False}
        )
    else:
        celery_app.conf.update(
            broker_url="pgmq://database",
            broker_transport=f"{__name__}:{PostgresTransport.__name__}",
            broker_transport_options={
                "conn_string": settings.database_url,
                "wait_time_seconds": 1,
                "poll_interval_ms": 25,
                "polling_interval": 0.025,
            },
        )
    return celery_app


class CeleryJobPublisher:
    """Publishes from a background thread, so that a slow broker never delays a response."""

    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-publisher")

    def publish_job(self, job_id: int, queue: str) -> None:
        self._executor.submit(self._send_task, job_id, queue)

    def _send_task(self, job_id: int, queue: str) -> None:
        try:
            self._celery_app.send_task(
                RUN_JOB_TASK_NAME, args=[job_id], queue=str(queue), ignore_result=True
            )
        except Exception:
            # The outbox poller publishes the job again.
            logger.exception("job_publication_failed", job_id=job_id)
