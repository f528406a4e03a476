import signal
import sys
import time
from collections.abc import Callable
from multiprocessing import get_context
from multiprocessing.connection import wait
from threading import Thread

import structlog

from baton.core.broker import RUN_JOB_TASK_NAME, create_celery_app
from baton.core.context import AppContext
from baton.core.jobs import JobQueue
from baton.core.outbox import Outbox
from baton.core.tasks import load_tasks

POLL_INTERVAL_SECONDS = 0.5
# An assistant job holds its thread for the whole assistant call.
THREAD_COUNTS = {JobQueue.DEFAULT: 32, JobQueue.ASSISTANT: 100}

logger = structlog.get_logger()


def poll_outbox(outbox: Outbox) -> None:
    while True:
        try:
            outbox.publish_due_jobs()
        except Exception:
            logger.exception("outbox_poll_failed")
        time.sleep(POLL_INTERVAL_SECONDS)


def consume_queue(create_context: Callable[[], AppContext], queue: JobQueue) -> None:
    context = create_context()
    outbox = Outbox(context)
    if queue is JobQueue.DEFAULT:
        outbox.schedule_periodic_jobs()
        Thread(target=poll_outbox, args=(outbox,), name="outbox-poller", daemon=True).start()

    celery_app = create_celery_app(context.settings)

    @celery_app.task(name=RUN_JOB_TASK_NAME)
    def run_job(job_id: int) -> None:
        outbox.run_job(job_id)

    celery_app.Worker(
        queues=[queue.value],
        pool="threads",
        concurrency=THREAD_COUNTS[queue],
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
        quiet=True,
    ).start()


def run_worker(create_context: Callable[[], AppContext]) -> None:
    """Run one process per queue, so that assistant calls never delay delivery or push.

    When either process exits, the other is stopped and the exit status is 1.
    """
    # Importing the tasks before the fork lets the processes share their memory.
    load_tasks()
    processes = [
        get_context("fork").Process(target=consume_queue, args=(create_context, queue))
        for queue in JobQueue
    ]
    for process in processes:
        process.start()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    try:
        wait([process.sentinel for process in processes])
        sys.exit(1)
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.join()
