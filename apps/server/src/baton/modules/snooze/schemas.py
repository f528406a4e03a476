from datetime import datetime, timedelta

from pydantic import AwareDatetime, Field, field_validator

from baton.core.clock import get_current_time
from baton.modules.conversations.schemas import SeenMessageGuard

MAX_SNOOZE_DURATION = timedelta(days=30)


def is_valid_snooze_end(until: datetime) -> bool:
    return timedelta() < until - get_current_time() <= MAX_SNOOZE_DURATION


class SnoozeRequest(SeenMessageGuard):
    until: AwareDatetime | None = Field(description="Null ends the snooze.")

    @field_validator("until")
    @classmethod
    def validate_until(cls, until: datetime | None) -> datetime | None:
        if until and not is_valid_snooze_end(until):
            raise ValueError(f"until={until} must be in the next {MAX_SNOOZE_DURATION.days} days")
        return until
