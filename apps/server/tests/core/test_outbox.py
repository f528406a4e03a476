from datetime import timedelta
from unittest.mock import Mock

import pytest

from baton.core import outbox
from baton.core.clock import get_current_time
from baton.core.jobs import REPUBLISH_DELAY, Job, enqueue_job
from baton.core.tasks import RetryJobError, Task


class OrderedJob(Job):
    kind = "ordered"

    label: str = "periodic"

    def get_ordering_key(self):
        return "shared-key"


@pytest.fixture
def register_task(monkeypatch):
    def register_task(side_effect=None, **options):
        handler = Mock(side_effect=side_effect)
        monkeypatch.setattr(
            outbox, "load_tasks", lambda: {"ordered": Task(OrderedJob, handler, **options)}
        )
        return handler

    return register_task


def enqueue_labels(database, *labels, run_at=None):
    with database.begin() as session:
        for label in labels:
            enqueue_job(session, OrderedJob(label=label), run_at)


def list_handled_labels(handler):
    return [call.args[1].label for call in handler.call_args_list]


def test_job_published_twice_runs_once(database, worker, register_task):
    handler = register_task()
    enqueue_labels(database, "first")
    database.job_publisher.job_ids *= 2

    worker.run_jobs()

    assert list_handled_labels(handler) == ["first"]


def test_job_lost_by_broker_is_published_again(database, worker, register_task, clock):
    handler = register_task()
    enqueue_labels(database, "first")
    database.job_publisher.job_ids.clear()

    clock.shift(REPUBLISH_DELAY)
    worker.run_jobs()

    assert list_handled_labels(handler) == ["first"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_labels"), [(30, []), (61, ["first"])])
def test_job_runs_only_after_run_at(
    database, worker, register_task, clock, elapsed_seconds, expected_labels
):
    handler = register_task()
    enqueue_labels(database, "first", run_at=get_current_time() + timedelta(seconds=60))

    clock.shift(elapsed_seconds)
    worker.run_jobs()

    assert list_handled_labels(handler) == expected_labels


def test_jobs_with_one_key_run_in_enqueue_order(database, worker, register_task):
    handler = register_task()
    enqueue_labels(database, "first", "second", "third")
    database.job_publisher.job_ids.reverse()

    worker.run_jobs()

    assert list_handled_labels(handler) == ["first", "second", "third"]


def test_retried_job_keeps_its_position(database, worker, register_task, clock):
    handler = register_task([RetryJobError(timedelta(seconds=60)), None, None])
    enqueue_labels(database, "first", "second")
    worker.run_jobs()

    clock.shift(60)
    worker.run_jobs()

    assert list_handled_labels(handler) == ["first", "first", "second"]


def test_interrupted_job_restarts_after_lease_expiry(database, worker, register_task, clock):
    handler = register_task([SystemExit, None])
    enqueue_labels(database, "first")
    with pytest.raises(SystemExit):
        worker.run_jobs()

    clock.shift(outbox.LEASE_DURATION)
    worker.run_jobs()

    assert list_handled_labels(handler) == ["first", "first"]


def test_running_job_with_renewed_lease_is_not_restarted(app, database, register_task, clock):
    def run_past_first_lease(context, job):
        clock.shift(outbox.LEASE_DURATION)
        job_runner.renew_leases()
        job_runner.run_job(job_id)

    handler = register_task(run_past_first_lease)
    job_runner = outbox.Outbox(app.state.context)
    enqueue_labels(database, "first")
    [job_id] = database.job_publisher.job_ids

    job_runner.run_job(job_id)

    assert list_handled_labels(handler) == ["first"]


def test_last_failed_attempt_calls_failure_handler(database, worker, register_task, monkeypatch):
    monkeypatch.setattr(outbox, "MAX_ATTEMPT_COUNT", 1)
    failure_handler = Mock()
    register_task([ValueError, None], handle_failure=failure_handler)
    enqueue_labels(database, "first", "second")

    worker.run_jobs()

    assert list_handled_labels(failure_handler) == ["first"]


def test_periodic_job_runs_once_per_interval(worker, register_task, clock):
    handler = register_task(interval=timedelta(hours=1))
    worker.run_periodic_jobs()
    worker.run_periodic_jobs()

    clock.shift(timedelta(hours=1))
    worker.run_periodic_jobs()

    assert handler.call_count == 2
