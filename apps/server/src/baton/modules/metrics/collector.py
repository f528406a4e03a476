from collections.abc import Iterator
from itertools import accumulate

from prometheus_client.core import (
    CounterMetricFamily,
    GaugeMetricFamily,
    HistogramMetricFamily,
    Metric,
)
from prometheus_client.registry import Collector
from prometheus_client.utils import floatToGoString
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.jobs import JobQueue
from baton.core.metrics import ASSISTANT_LATENCY, DELIVERY_FAILURES, LATENCY_BUCKET_BOUNDS
from baton.core.outbox import IS_FIRST_IN_ORDER
from baton.models.metric_total import MetricTotal
from baton.models.outbox_job import OutboxJob


class DatabaseCollector(Collector):
    def __init__(self, session: Session) -> None:
        self._session = session

    def collect(self) -> Iterator[Metric]:
        yield self._collect_queue_age()
        yield self._collect_failed_jobs()
        yield self._collect_delivery_failures()
        yield self._collect_assistant_latency()

    def _collect_queue_age(self) -> Metric:
        now = get_current_time()
        metric = GaugeMetricFamily(
            "baton_queue_age_seconds", "Wait of the oldest job that could start.", labels=["queue"]
        )
        for queue in JobQueue:
            oldest_run_at = self._session.scalar(
                select(func.min(OutboxJob.run_at)).where(
                    OutboxJob.queue == queue,
                    OutboxJob.run_at <= now,
                    OutboxJob.failed_at.is_(None),
                    func.coalesce(OutboxJob.lease_expires_at, now) <= now,
                    IS_FIRST_IN_ORDER,
                )
            )
            metric.add_metric([queue], (now - (oldest_run_at or now)).total_seconds())
        return metric

    def _collect_failed_jobs(self) -> Metric:
        job_count = self._session.scalar(select(func.count(OutboxJob.failed_at)))
        return GaugeMetricFamily("baton_failed_jobs", "Jobs that used all attempts.", job_count)

    def _collect_delivery_failures(self) -> Metric:
        metric = CounterMetricFamily(DELIVERY_FAILURES, "Failed sends.", labels=["reason"])
        for total in self._list_totals(DELIVERY_FAILURES):
            metric.add_metric([total.label], total.observation_count)
        return metric

    def _collect_assistant_latency(self) -> Metric:
        totals = self._list_totals(ASSISTANT_LATENCY)
        counts = {float(total.label): total.observation_count for total in totals}
        cumulative_counts = accumulate(counts.get(bound, 0) for bound in LATENCY_BUCKET_BOUNDS)
        return HistogramMetricFamily(
            ASSISTANT_LATENCY,
            "Duration of assistant calls.",
            buckets=list(
                zip(map(floatToGoString, LATENCY_BUCKET_BOUNDS), cumulative_counts, strict=True)
            ),
            sum_value=sum(total.value_sum for total in totals),
        )

    def _list_totals(self, name: str) -> list[MetricTotal]:
        return list(self._session.scalars(select(MetricTotal).where(MetricTotal.name == name)))
