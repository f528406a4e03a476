import time
from collections.abc import Iterator
from contextlib import contextmanager
from math import inf

from sqlalchemy import Connection, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.core.database import Database
from baton.models.metric_total import MetricTotal

DELIVERY_FAILURES = "baton_delivery_failures"
ASSISTANT_LATENCY = "baton_assistant_latency_seconds"
LATENCY_BUCKET_BOUNDS = [0.1, 0.5, 1.0, 2.5, 5.0, 10.0, 15.0, inf]

OBSERVATION_STATEMENT = (
    insert(MetricTotal)
    .values(observation_count=1, value_sum=bindparam("value"))
    .on_conflict_do_update(
        index_elements=[MetricTotal.name, MetricTotal.label],
        set_={
            "observation_count": MetricTotal.observation_count + 1,
            "value_sum": MetricTotal.value_sum + bindparam("value"),
        },
    )
)


def record_observation(connection: Connection, name: str, label: str, value: float) -> None:
    connection.execute(OBSERVATION_STATEMENT, {"name": name, "label": label, "value": value})


def record_delivery_failure(session: Session, reason: str) -> None:
    record_observation(session.connection(), DELIVERY_FAILURES, reason, 1)


@contextmanager
def measure_assistant_latency(database: Database) -> Iterator[None]:
    started_at = time.perf_counter()
    yield
    duration_seconds = time.perf_counter() - started_at
    upper_bound = min(bound for bound in LATENCY_BUCKET_BOUNDS if duration_seconds <= bound)
    with database.connect_in_autocommit() as connection:
        record_observation(connection, ASSISTANT_LATENCY, str(upper_bound), duration_seconds)
