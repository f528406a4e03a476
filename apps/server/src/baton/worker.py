import gc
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
from baton.core.signals import install_stop_signal_handler
from baton.core.tasks import load_tasks
from baton.modules.calls.listener import RECONNECT_DELAY_SECONDS, CallListener

POLL_INTERVAL_SECONDS = 0.5
LEASE_RENEWAL_INTERVAL_SECONDS = 3
# An assistant job holds its thread for the whole assistant call.
THREAD_COUNTS = {JobQueue.DEFAULT: 32, JobQueue.ASSISTANT: 100}

logger = structlog.get_logger()


def start_repeating_thread(action: Callable[[], None], interval_seconds: float) -> None:
    def repeat_action() -> None:
        while True:
            try:
                action()
            except Exception:
                logger.exception("repeated_action_failed", action=action.__name__)
            time.sleep(interval_seconds)

    Thread(target=repeat_action, name=action.__name__, daemon=True).start()


def consume_queue(create_context: Callable[[], AppContext], queue: JobQueue) -> None:
    context = create_context()
    outbox = Outbox(context)
    start_repeating_thread(outbox.renew_leases, LEASE_RENEWAL_INTERVAL_SECONDS)
    if queue is JobQueue.DEFAULT:
        outbox.schedule_periodic_jobs()
        start_repeating_thread(outbox.publish_due_jobs, POLL_INTERVAL_SECONDS)
        if call_provider := context.providers.call_provider:
            call_listener = CallListener(context, call_provider)
            start_repeating_thread(call_listener.listen_for_events, RECONNECT_DELAY_SECONDS)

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
    # A garbage collection would otherwise write to the shared pages, which copies them.
    gc.freeze()
    processes = [
        get_context("fork").Process(target=consume_queue, args=(create_context, queue))
        for queue in JobQueue
    ]
    for process in processes:
        process.start()
    install_stop_signal_handler()
    try:
        wait([process.sentinel for process in processes])
        sys.exit(1)
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.join()
