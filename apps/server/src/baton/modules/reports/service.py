from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.member import Member
from baton.models.workspace import Workspace
from baton.modules.reports import queries
from baton.modules.reports.queries import DurationReport
from baton.modules.reports.schemas import MemberReport, ReportQuery, ReportSummary

HOUR = timedelta(hours=1)


def list_interval_starts(day_count: int, time_zone: ZoneInfo) -> list[datetime]:
    """List the start of each day up to today, or of each hour of today if `day_count` is 1."""
    today = get_current_time().astimezone(time_zone).date()
    days = [today + timedelta(days=day_offset) for day_offset in range(1 - day_count, 2)]
    # Arithmetic in UTC gives the day of a clock change its 23 or 25 hours.
    *day_starts, end = [datetime.combine(day, time.min, time_zone).astimezone(UTC) for day in days]
    if day_count > 1:
        return day_starts
    return [day_starts[0] + index * HOUR for index in range((end - day_starts[0]) // HOUR)]


def get_report_summary(session: Session, workspace_id: UUID, query: ReportQuery) -> ReportSummary:
    time_zone_name = query.time_zone or session.get_one(Workspace, workspace_id).time_zone
    interval_starts = list_interval_starts(query.period_days, ZoneInfo(time_zone_name))
    intervals = queries.count_periods_by_interval(session, workspace_id, interval_starts)
    first_replies = queries.summarize_first_replies(session, workspace_id, interval_starts[0])
    closings = queries.summarize_closings(session, workspace_id, interval_starts[0])

    assistant_count = sum(interval.assistant_count for interval in intervals)
    conversation_count = assistant_count + sum(interval.team_count for interval in intervals)
    return ReportSummary(
        conversation_count=conversation_count,
        assistant_share=assistant_count / conversation_count if conversation_count else None,
        median_first_reply_seconds=first_replies.total.median_seconds,
        median_time_to_close_seconds=closings.total.median_seconds,
        intervals=intervals,
        members=list_member_reports(session, workspace_id, first_replies, closings),
    )


def list_member_reports(
    session: Session, workspace_id: UUID, first_replies: DurationReport, closings: DurationReport
) -> list[MemberReport]:
    """List current members, and removed members with activity, by descending `closed_count`."""
    member_ids_with_activity = first_replies.by_member.keys() | closings.by_member.keys()
    members = session.scalars(select(Member).where(Member.workspace_id == workspace_id))
    reports = [
        MemberReport(
            member_id=member.id,
            display_name=member.display_name,
            closed_count=closings.get_member_statistics(member.id).period_count,
            median_first_reply_seconds=first_replies.get_member_statistics(
                member.id
            ).median_seconds,
        )
        for member in members
        if member.removed_at is None or member.id in member_ids_with_activity
    ]
    return sorted(reports, key=lambda report: (-report.closed_count, report.display_name))
