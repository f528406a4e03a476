"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus
from math import ceil

from sqlalchemy import case, select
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

    def build_error(self, expires_at: datetime) -> RateLimitedError:
        return RateLimitedError(
            f"limit={self.name} allows max_request_count={self.max_request_count} "
            f"per interval={self.interval}",
            limit_name=self.name,
            retry_after_seconds=ceil((expires_at - get_current_time()).total_seconds()),
        )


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
        raise limit.build_error(expires_at)


def require_rate_limit_capacity(
    database: Database, subjects_by_limit: Mapping[RateLimit, str]
) -> None:
    """Raise if any limit is used up, without counting a request. For limits on failures only."""
    limits_by_key = {
        limit.build_key(subject): limit for limit, subject in subjects_by_limit.items()
    }
    with database.begin() as session:
        counters = session.scalars(
            select(RateLimitCounter).where(
                RateLimitCounter.key.in_(list(limits_by_key)),
                RateLimitCounter.expires_at > get_current_time(),
            )
        ).all()
    for counter in counters:
        limit = limits_by_key[counter.key]
        if counter.request_count >= limit.max_request_count:
            raise limit.build_error(counter.expires_at)
