from datetime import datetime, time, timedelta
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


def list_day_starts(day_count: int, time_zone: ZoneInfo) -> list[datetime]:
    today = get_current_time().astimezone(time_zone).date()
    days = [today - timedelta(days=day_offset) for day_offset in reversed(range(day_count))]
    return [datetime.combine(day, time.min, time_zone) for day in days]


def get_report_summary(session: Session, workspace_id: UUID, query: ReportQuery) -> ReportSummary:
    time_zone_name = query.time_zone or session.get_one(Workspace, workspace_id).time_zone
    day_starts = list_day_starts(query.period_days, ZoneInfo(time_zone_name))
    days = queries.count_periods_by_day(session, workspace_id, day_starts)
    first_replies = queries.summarize_first_replies(session, workspace_id, day_starts[0])
    closings = queries.summarize_closings(session, workspace_id, day_starts[0])

    assistant_count = sum(day.assistant_count for day in days)
    conversation_count = assistant_count + sum(day.team_count for day in days)
    return ReportSummary(
        conversation_count=conversation_count,
        assistant_share=assistant_count / conversation_count if conversation_count else None,
        median_first_reply_seconds=first_replies.total.median_seconds,
        median_time_to_close_seconds=closings.total.median_seconds,
        days=days,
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
