from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.core.time_zones import TimeZoneName


class ReportQuery(RequestModel):
    period_days: int = Field(default=7, ge=1, le=30, description="Calendar days, ending today.")
    time_zone: TimeZoneName | None = Field(default=None, description="Default: the workspace's.")


class IntervalReport(ResponseModel):
    starts_at: datetime
    assistant_count: int
    team_count: int


class MemberReport(ResponseModel):
    member_id: UUID
    display_name: str
    closed_count: int
    median_first_reply_seconds: float | None


class ReportSummary(ResponseModel):
    conversation_count: int
    assistant_share: float | None = Field(description="From 0 to 1.")
    median_first_reply_seconds: float | None
    median_time_to_close_seconds: float | None
    intervals: list[IntervalReport] = Field(description="Days, or hours if `period_days` is 1.")
    members: list[MemberReport]
