from uuid import uuid4

import pytest


def test_reply_reaches_customer(agent_api, human_conversation_id, worker, whatsapp):
    agent_api.send_message(human_conversation_id, "Until six")

    worker.run_jobs()

    [message] = whatsapp.accepted_messages
    assert (message.body["to"], message.body["text"]["body"]) == ("+447700900123", "Until six")


def test_repeated_request_sends_once(agent_api, human_conversation_id, worker, list_sent_texts):
    message_id = str(uuid4())

    agent_api.send_message(human_conversation_id, "Until six", id=message_id)
    agent_api.send_message(human_conversation_id, "Until six", id=message_id).raise_for_status()
    worker.run_jobs()

    assert list_sent_texts() == ["Until six"]


def test_message_id_of_other_author_returns_409(admin_api, agent_api, human_conversation_id):
    message_id = agent_api.send_message(human_conversation_id, "Until six").json()["id"]

    assert admin_api.send_message(human_conversation_id, "Hi", id=message_id).status_code == 409


def test_reply_takes_over_unassigned_conversation(agent_api, receive_text):
    conversation_id = receive_text()

    agent_api.send_message(conversation_id, "Until six")

    assert agent_api.get_conversation(conversation_id)["assignee_member_id"] == agent_api.member_id


def test_reply_clears_awaiting_reply(agent_api, human_conversation_id):
    agent_api.send_message(human_conversation_id, "Until six")

    assert agent_api.get_conversation(human_conversation_id)["awaiting_reply_since"] is None


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (4096, 200), (4097, 422)])
def test_text_length_is_limited(agent_api, human_conversation_id, length, expected_status):
    assert (
        agent_api.send_message(human_conversation_id, "a" * length).status_code == expected_status
    )


def test_text_outside_window_is_refused(agent_api, receive_text):
    response = agent_api.send_message(receive_text(age_seconds=25 * 3600), "Until six")

    assert (response.status_code, response.json()["code"]) == (409, "window_closed")
