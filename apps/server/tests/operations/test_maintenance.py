from datetime import timedelta

import pytest
from sqlalchemy import func, select

from baton.models.auth_session import AuthSession
from baton.models.notification import Notification


@pytest.mark.parametrize(
    ("model", "elapsed_days", "expected_count"),
    [(Notification, 6, 1), (Notification, 8, 0), (AuthSession, 89, 1), (AuthSession, 91, 0)],
)
def test_row_is_deleted_after_retention(
    database,
    human_conversation_id,
    receive_text,
    worker,
    clock,
    model,
    elapsed_days,
    expected_count,
):
    receive_text("Hello?")

    clock.shift(timedelta(days=elapsed_days))
    worker.run_periodic_jobs()

    with database.begin() as session:
        assert session.scalar(select(func.count()).select_from(model)) == expected_count
