from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from baton.modules.automations.schemas import OpeningHours


def convert_local_time(day: date, local_time: str, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.fromisoformat(local_time), time_zone).astimezone(UTC)


def iterate_recent_openings(
    business_hours: list[OpeningHours], time_zone: ZoneInfo, now: datetime
) -> Iterator[tuple[datetime, datetime]]:
    """Yield the opening and closing instants of today and the 7 days before it."""
    today = now.astimezone(time_zone).date()
    for day in (today - timedelta(days=day_offset) for day_offset in range(8)):
        for hours in business_hours:
            if hours.weekday == day.weekday():
                closing_day = day if hours.closes_at > hours.opens_at else day + timedelta(days=1)
                yield (
                    convert_local_time(day, hours.opens_at, time_zone),
                    convert_local_time(closing_day, hours.closes_at, time_zone),
                )


def find_closed_period_start(
    business_hours: list[OpeningHours], time_zone: ZoneInfo, now: datetime
) -> datetime | None:
    """Return the instant at which the business last closed, or None while it is open."""
    openings = iterate_recent_openings(business_hours, time_zone, now)
    latest_closing = max(closes_at for opens_at, closes_at in openings if opens_at <= now)
    return latest_closing if latest_closing <= now else None
