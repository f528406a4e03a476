from datetime import timedelta

import pytest

from baton.core.clock import get_current_time


@pytest.fixture
def snooze_conversation(agent_api, human_conversation_id):
    def snooze_conversation(hours, **fields):
        until = (get_current_time() + timedelta(hours=hours)).isoformat()
        return agent_api.post(
            f"/conversations/{human_conversation_id}/snooze", json={"until": until, **fields}
        )

    return snooze_conversation


@pytest.fixture
def count_waiting(agent_api):
    return lambda: len(agent_api.list_conversations(awaiting_reply=True))


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (61, 1)])
def test_conversation_leaves_waiting_until_snooze_ends(
    snooze_conversation, count_waiting, worker, clock, elapsed_minutes, expected_count
):
    snooze_conversation(hours=1)

    clock.shift(timedelta(minutes=elapsed_minutes))
    worker.run_jobs()

    assert count_waiting() == expected_count


def test_end_of_snooze_notifies_assignee(snooze_conversation, worker, clock, list_pushes):
    snooze_conversation(hours=1)

    clock.shift(timedelta(hours=1))
    worker.run_jobs()

    [push] = list_pushes()
    assert (push["token"], push["body"]) == (
        "agent@example.com",
        "Snooze ended: When are you open?",
    )


def test_customer_message_ends_snooze(snooze_conversation, count_waiting, receive_text):
    snooze_conversation(hours=1)

    receive_text("Any news?")

    assert count_waiting() == 1


def test_later_snooze_replaces_earlier_one(snooze_conversation, count_waiting, worker, clock):
    snooze_conversation(hours=1)
    snooze_conversation(hours=3)

    clock.shift(timedelta(hours=2))
    worker.run_jobs()

    assert count_waiting() == 0


def test_snooze_is_refused_after_unseen_message(snooze_conversation):
    response = snooze_conversation(hours=1, expected_last_customer_message_id=None)

    assert response.json()["code"] == "unseen_customer_message"


@pytest.mark.parametrize("hours", [-1, 31 * 24])
def test_time_outside_next_30_days_is_refused(snooze_conversation, hours):
    assert snooze_conversation(hours).status_code == 422
