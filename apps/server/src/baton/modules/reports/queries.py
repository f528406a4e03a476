from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute, Session

from baton.models.conversation_period import ConversationPeriod as Period
from baton.modules.reports.schemas import IntervalReport

IS_ASSISTANT_ONLY = and_(
    Period.first_assistant_reply_at.is_not(None),
    Period.first_agent_needed_at.is_(None),
    Period.first_agent_reply_at.is_(None),
)
WAIT_STARTED_AT = case(
    (Period.first_agent_needed_at <= Period.first_agent_reply_at, Period.first_agent_needed_at),
    else_=Period.opened_at,
)


@dataclass(frozen=True)
class DurationStatistics:
    period_count: int = 0
    median_seconds: float | None = None


@dataclass(frozen=True)
class DurationReport:
    total: DurationStatistics
    by_member: dict[UUID | None, DurationStatistics]

    def get_member_statistics(self, member_id: UUID) -> DurationStatistics:
        return self.by_member.get(member_id, DurationStatistics())


def count_periods_by_interval(
    session: Session, workspace_id: UUID, interval_starts: list[datetime]
) -> list[IntervalReport]:
    bucket = func.width_bucket(Period.opened_at, array(interval_starts)).label("bucket")
    rows = session.execute(
        select(bucket, func.count().filter(IS_ASSISTANT_ONLY), func.count())
        .where(Period.workspace_id == workspace_id, Period.opened_at >= interval_starts[0])
        .group_by("bucket")
    )
    intervals = [
        IntervalReport(starts_at=start, assistant_count=0, team_count=0)
        for start in interval_starts
    ]
    for bucket_number, assistant_count, period_count in rows:
        intervals[bucket_number - 1].assistant_count = assistant_count
        intervals[bucket_number - 1].team_count = period_count - assistant_count
    return intervals


def summarize_first_replies(
    session: Session, workspace_id: UUID, since: datetime
) -> DurationReport:
    return summarize_durations(
        session,
        Period.first_agent_reply_at - WAIT_STARTED_AT,
        Period.first_agent_reply_member_id,
        and_(
            Period.workspace_id == workspace_id,
            Period.first_agent_reply_at >= since,
            ~Period.is_opened_by_business,
        ),
    )


def summarize_closings(session: Session, workspace_id: UUID, since: datetime) -> DurationReport:
    return summarize_durations(
        session,
        Period.closed_at - Period.opened_at,
        Period.closed_by_member_id,
        and_(Period.workspace_id == workspace_id, Period.closed_at >= since),
    )


def summarize_durations(
    session: Session,
    duration: ColumnElement[Any],
    member_id: InstrumentedAttribute[UUID | None],
    condition: ColumnElement[bool],
) -> DurationReport:
    median_seconds = func.percentile_cont(0.5).within_group(func.date_part("epoch", duration))
    # ROLLUP adds one row for all members together, which the ordering puts last.
    *member_rows, total_row = session.execute(
        select(member_id, func.count(), median_seconds)
        .where(condition)
        .group_by(func.rollup(member_id))
        .order_by(func.grouping(member_id))
    )
    return DurationReport(
        total=DurationStatistics(*total_row[1:]),
        by_member={row[0]: DurationStatistics(*row[1:]) for row in member_rows},
    )
