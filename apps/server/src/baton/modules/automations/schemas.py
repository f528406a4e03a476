from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.core.time_zones import TimeZoneName
from baton.modules.workspaces.schemas import MAX_NOTICE_LENGTH

TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class OpeningHours(RequestModel):
    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    opens_at: str = Field(pattern=TIME_PATTERN)
    closes_at: str = Field(
        pattern=TIME_PATTERN, description="On the next day, unless it is after `opens_at`."
    )


class Automations(RequestModel):
    away_message_enabled: bool
    away_message: str = Field(min_length=1, max_length=MAX_NOTICE_LENGTH)
    time_zone: TimeZoneName
    business_hours: list[OpeningHours] = Field(min_length=1, max_length=7)
    assignment_enabled: bool
    reminder_enabled: bool
    reminder_minutes: int = Field(ge=1, le=24 * 60)
    window_warning_enabled: bool
    idle_close_enabled: bool
    idle_close_hours: int = Field(ge=1, le=30 * 24)


class TimeZonePage(ResponseModel):
    items: list[str]
    next_cursor: None = None
