"""Replies that waited in a phone's send queue."""

from uuid import uuid4

import pytest


@pytest.fixture
def send_queued_reply(agent_api, human_conversation_id):
    """Sends a reply that the agent wrote before the test body ran."""
    fields = {
        "id": str(uuid4()),
        "last_seen_message_at": agent_api.list_messages(human_conversation_id)[-1]["created_at"],
    }
    return lambda: agent_api.send_message(human_conversation_id, "Until six", **fields)


def test_reply_after_unseen_reply_is_refused(admin_api, human_conversation_id, send_queued_reply):
    admin_api.send_message(human_conversation_id, "We close at six")

    error = send_queued_reply().json()

    assert (error["code"], error["details"]) == ("unseen_reply", {"member_name": "Maya Okafor"})


def test_reply_after_unseen_note_is_accepted(admin_api, human_conversation_id, send_queued_reply):
    admin_api.send_message(human_conversation_id, "A regular customer", type="note")

    assert send_queued_reply().status_code == 200


def test_reply_after_own_reply_is_accepted(agent_api, human_conversation_id, send_queued_reply):
    agent_api.send_message(human_conversation_id, "One moment")

    assert send_queued_reply().status_code == 200


def test_stored_reply_is_returned_after_unseen_reply(
    admin_api, human_conversation_id, send_queued_reply
):
    message_id = send_queued_reply().json()["id"]
    admin_api.send_message(human_conversation_id, "We close at six")

    assert send_queued_reply().json()["id"] == message_id


def test_stored_reply_is_found_by_id(agent_api, send_queued_reply):
    message_id = send_queued_reply().json()["id"]

    assert agent_api.get(f"/messages/{message_id}").json()["body"] == "Until six"


def test_message_of_other_workspace_returns_404(other_workspace_api, send_queued_reply):
    message_id = send_queued_reply().json()["id"]

    assert other_workspace_api.get(f"/messages/{message_id}").status_code == 404


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_extreme_timestamp_is_accepted(agent_api, human_conversation_id, timestamp):
    response = agent_api.send_message(human_conversation_id, "Hi", last_seen_message_at=timestamp)

    assert response.status_code == 200
