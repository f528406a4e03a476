from operator import itemgetter

import pytest

get_state = itemgetter("status", "mode", "assignee_member_id")


def test_new_conversation_is_open_bot_and_unassigned(agent_api, receive_text):
    conversation_id = receive_text()

    assert get_state(agent_api.get_conversation(conversation_id)) == ("open", "bot", None)


def test_take_over_sets_in_progress_human_and_assignee(agent_api, receive_text):
    response = agent_api.post(f"/conversations/{receive_text()}/take-over")

    assert get_state(response.json()) == ("in_progress", "human", agent_api.member_id)


def test_repeated_take_over_writes_one_event(agent_api, human_conversation_id):
    agent_api.post(f"/conversations/{human_conversation_id}/take-over")

    assert agent_api.list_message_bodies(human_conversation_id, type="event") == [
        "Jonas Lind took over"
    ]


def test_human_toggle_takes_over_unassigned_conversation(agent_api, receive_text):
    response = agent_api.update_conversation(receive_text(), mode="human")

    assert get_state(response.json()) == ("in_progress", "human", agent_api.member_id)


def test_human_toggle_keeps_existing_assignee(admin_api, agent_api, receive_text):
    conversation_id = receive_text()
    agent_api.post(f"/conversations/{conversation_id}/claim")

    response = admin_api.update_conversation(conversation_id, mode="human")

    assert get_state(response.json()) == ("in_progress", "human", agent_api.member_id)


@pytest.mark.parametrize(
    ("update", "expected_body"),
    [
        ({"status": "closed"}, "Jonas Lind closed the chat"),
        ({"status": "open"}, "Jonas Lind set the status to Open"),
        ({"mode": "bot"}, "Jonas Lind switched to Bot Mode"),
    ],
)
def test_change_writes_system_event(agent_api, human_conversation_id, update, expected_body):
    agent_api.update_conversation(human_conversation_id, **update)

    assert agent_api.list_message_bodies(human_conversation_id, type="event")[-1] == expected_body


def test_system_event_does_not_become_preview(agent_api, human_conversation_id):
    assert agent_api.get_conversation(human_conversation_id)["last_preview"] == "When are you open?"


def test_customer_message_reopens_closed_conversation(
    agent_api, human_conversation_id, receive_text
):
    agent_api.update_conversation(human_conversation_id, status="closed")

    receive_text("One more question")

    assert get_state(agent_api.get_conversation(human_conversation_id)) == ("open", "bot", None)


def test_reply_in_closed_conversation_assigns_author(admin_api, agent_api, human_conversation_id):
    agent_api.update_conversation(human_conversation_id, status="closed")

    admin_api.send_message(human_conversation_id, "One more thing")

    conversation = admin_api.get_conversation(human_conversation_id)
    assert get_state(conversation) == ("in_progress", "human", admin_api.member_id)


def test_close_is_refused_after_unseen_customer_message(
    agent_api, human_conversation_id, receive_text
):
    seen_message_id = agent_api.get_conversation(human_conversation_id)["last_customer_message_id"]
    receive_text("Wait, one more question")

    response = agent_api.update_conversation(
        human_conversation_id, status="closed", expected_last_customer_message_id=seen_message_id
    )

    assert (response.status_code, response.json()["code"]) == (409, "unseen_customer_message")


def test_closing_clears_awaiting_reply(agent_api, human_conversation_id):
    response = agent_api.update_conversation(human_conversation_id, status="closed")

    assert response.json()["awaiting_reply_since"] is None


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/messages"), ("POST", "/take-over")]
)
def test_other_workspace_gets_404(other_workspace_api, receive_text, method, path):
    response = other_workspace_api.send_request(method, f"/conversations/{receive_text()}{path}")

    assert response.status_code == 404
