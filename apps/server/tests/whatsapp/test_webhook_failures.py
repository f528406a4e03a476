from datetime import timedelta

import pytest

OUTAGE_ERROR_CODE = 131000


@pytest.fixture
def failed_attempt(agent_api, human_conversation_id, worker, whatsapp):
    """A reply that WhatsApp accepted, then reported as failed with a retryable code."""
    agent_api.send_message(human_conversation_id, "Until six")
    worker.run_jobs()
    [attempt] = whatsapp.accepted_messages
    whatsapp.post_status(attempt, "failed", OUTAGE_ERROR_CODE)
    return attempt


def test_retryable_code_in_webhook_is_not_resent(failed_attempt, worker, clock, list_sent_texts):
    clock.shift(timedelta(hours=1))

    worker.run_jobs()

    assert list_sent_texts() == ["Until six"]


def test_retryable_code_in_webhook_notifies_member(list_pushes, failed_attempt, worker):
    worker.run_jobs()

    assert list_pushes()[-1]["body"] == "Not delivered: Until six"
