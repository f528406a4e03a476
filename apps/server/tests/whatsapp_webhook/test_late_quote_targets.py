from datetime import timedelta

import pytest
from sqlalchemy import select

from baton.models.outbox_job import OutboxJob
from tests.fixtures.webhook_files import read_webhook_item


@pytest.fixture
def run_jobs_after(worker, clock):
    def run_jobs_after(**delay):
        clock.shift(timedelta(**delay))
        worker.run_jobs()

    return run_jobs_after


def test_quote_is_linked_when_its_target_arrives(post_webhook_file, run_jobs_after, list_messages):
    post_webhook_file("text_quoted_reply")
    post_webhook_file("text")

    run_jobs_after(seconds=2)

    reply, target = list_messages()
    assert (reply["quoted_message_id"], reply["is_quote_unavailable"]) == (target["id"], False)


def test_lookup_is_repeated_until_target_arrives(post_webhook_file, run_jobs_after, list_messages):
    post_webhook_file("text_quoted_reply")
    run_jobs_after(minutes=10)
    post_webhook_file("text")

    run_jobs_after(minutes=11)

    reply, target = list_messages()
    assert reply["quoted_message_id"] == target["id"]


def test_deleted_message_is_not_linked(post_webhook_file, run_jobs_after, list_messages):
    post_webhook_file("text_quoted_reply")
    reply_id = read_webhook_item("text_quoted_reply")["id"]
    post_webhook_file("revoke", revoke={"original_message_id": reply_id})
    post_webhook_file("text")

    run_jobs_after(seconds=2)

    assert list_messages()[0]["quoted_message_id"] is None


def test_lookups_end_after_7_days(post_webhook_file, team, run_jobs_after, database):
    post_webhook_file("text_quoted_reply")

    run_jobs_after(days=7)

    with database.begin() as session:
        assert "resolve_quote" not in session.scalars(select(OutboxJob.kind)).all()
