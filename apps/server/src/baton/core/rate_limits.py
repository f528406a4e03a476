"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from http import HTTPStatus
from math import ceil

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from baton.core.clock import get_current_time
from baton.core.database import Database
from baton.core.errors import ApiError
from baton.models.rate_limit_counter import RateLimitCounter


class RateLimitedError(ApiError):
    """`details` has `limit_name` and `retry_after_seconds`."""

    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    interval: timedelta

    def build_key(self, subject: str) -> str:
        # Hashed, so that the table holds no email or network address.
        return f"{self.name}:{sha256(subject.encode()).hexdigest()}"


def enforce_rate_limit(database: Database, limit: RateLimit, subject: str) -> None:
    """Count a request by `subject` in its own transaction, so that a failed request counts too."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=limit.build_key(subject), request_count=1, expires_at=now + limit.interval)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.interval), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    with database.begin() as session:
        request_count, expires_at = session.execute(statement).one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(
            f"limit={limit.name} allows max_request_count={limit.max_request_count} "
            f"per interval={limit.interval}",
            limit_name=limit.name,
            retry_after_seconds=ceil((expires_at - now).total_seconds()),
        )
