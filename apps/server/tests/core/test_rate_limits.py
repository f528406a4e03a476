from datetime import timedelta

import pytest

from baton.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit

LIMIT = RateLimit("test", max_request_count=1, interval=timedelta(seconds=60))


def is_request_allowed(database, subject):
    try:
        enforce_rate_limit(database, LIMIT, subject)
    except RateLimitedError:
        return False
    return True


@pytest.mark.parametrize(
    ("subject", "elapsed_seconds", "expected_result"),
    [("maya", 0, False), ("jonas", 0, True), ("maya", 60, True)],
)
def test_limit_applies_per_subject_and_interval(
    database, clock, subject, elapsed_seconds, expected_result
):
    enforce_rate_limit(database, LIMIT, "maya")

    clock.shift(elapsed_seconds)

    assert is_request_allowed(database, subject) is expected_result
