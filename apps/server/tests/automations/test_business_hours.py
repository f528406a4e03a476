from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from baton.modules.automations.business_hours import find_closed_period_start
from baton.modules.automations.schemas import OpeningHours

# London moves from UTC+0 to UTC+1 on Sunday 2027-03-28, and back on Sunday 2027-10-31.
LONDON = ZoneInfo("Europe/London")
WEEKDAYS = [OpeningHours(weekday=day, opens_at="09:00", closes_at="17:00") for day in range(5)]
SATURDAY_NIGHT = [OpeningHours(weekday=5, opens_at="20:00", closes_at="04:00")]
ALL_MONDAY = [OpeningHours(weekday=0, opens_at="00:00", closes_at="00:00")]


@pytest.mark.parametrize(
    ("hours", "now"),
    [
        (WEEKDAYS, "2027-03-26T16:30Z"),
        (WEEKDAYS, "2027-03-29T08:00Z"),
        (SATURDAY_NIGHT, "2027-10-31T03:59Z"),
        (ALL_MONDAY, "2027-01-11T23:59Z"),
    ],
)
def test_open_business_has_no_closed_period(hours, now):
    assert find_closed_period_start(hours, LONDON, datetime.fromisoformat(now)) is None


@pytest.mark.parametrize(
    ("hours", "now", "expected_start"),
    [
        (WEEKDAYS, "2027-03-29T07:59Z", "2027-03-26T17:00Z"),
        (WEEKDAYS, "2027-03-29T16:00Z", "2027-03-29T16:00Z"),
        (WEEKDAYS, "2027-11-01T08:30Z", "2027-10-29T16:00Z"),
        (SATURDAY_NIGHT, "2027-03-28T03:30Z", "2027-03-28T03:00Z"),
        (SATURDAY_NIGHT, "2027-01-16T19:00Z", "2027-01-10T04:00Z"),
    ],
)
def test_closed_period_starts_at_last_closing(hours, now, expected_start):
    start = find_closed_period_start(hours, LONDON, datetime.fromisoformat(now))

    assert start == datetime.fromisoformat(expected_start)
