from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute, Session

from baton.models.conversation_period import ConversationPeriod as Period
from baton.modules.reports.schemas import DayReport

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


def count_periods_by_day(
    session: Session, workspace_id: UUID, day_starts: list[datetime]
) -> list[DayReport]:
    day_number = func.width_bucket(Period.opened_at, array(day_starts)).label("day_number")
    rows = session.execute(
        select(day_number, func.count().filter(IS_ASSISTANT_ONLY), func.count())
        .where(Period.workspace_id == workspace_id, Period.opened_at >= day_starts[0])
        .group_by("day_number")
    )
    days = [DayReport(date=start.date(), assistant_count=0, team_count=0) for start in day_starts]
    for number, assistant_count, period_count in rows:
        days[number - 1].assistant_count = assistant_count
        days[number - 1].team_count = period_count - assistant_count
    return days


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
