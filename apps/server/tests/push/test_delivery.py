from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import ANY, Mock

import pytest


@pytest.fixture
def errors_by_token(simulator):
    return simulator.app.state.push_gateway.errors_by_token


def register_token(api, token="phone-1", platform="ios"):
    return api.put("/me/push-token", json={"token": token, "platform": platform})


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_push_names_customer_message_and_chat(
    agent_api, human_conversation_id, receive_text, worker, list_pushes, platform
):
    register_token(agent_api, "phone-1", platform)

    receive_text("The lid arrived cracked.")
    worker.run_jobs()

    assert list_pushes() == [
        {
            "token": "phone-1",
            "title": "Priya Nair",
            "body": "The lid arrived cracked.",
            "data": {
                "type": "message",
                "notification_id": ANY,
                "conversation_id": human_conversation_id,
                "message_id": agent_api.list_messages(human_conversation_id)[-1]["id"],
            },
        }
    ]


def test_repeated_registration_keeps_token(
    agent_api, human_conversation_id, receive_text, worker, list_pushes
):
    register_token(agent_api, "phone-1")
    register_token(agent_api, "phone-1")

    receive_text()
    worker.run_jobs()

    assert [push["token"] for push in list_pushes()] == ["phone-1"]


def test_registration_removes_token_from_previous_member(
    agent_api, other_workspace_api, human_conversation_id, receive_text, worker, list_pushes
):
    register_token(agent_api, "shared-phone")
    register_token(other_workspace_api, "shared-phone")

    receive_text()
    worker.run_jobs()

    assert list_pushes() == []


def test_concurrent_registrations_of_one_token_succeed(admin_api, agent_api, second_agent_api):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(register_token, [admin_api, agent_api, second_agent_api] * 3)

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("token", ["", "a" * 1025, "😀" * 1000])
def test_malformed_token_is_refused(agent_api, token):
    assert register_token(agent_api, token).status_code == 422


@pytest.mark.parametrize(
    ("error", "expected_bodies"),
    [
        ("Unregistered", []),
        ("BadDeviceToken", ["Second"]),
        ("ServiceUnavailable", ["First", "Second"]),
    ],
    ids=["token is removed", "push is dropped", "push is retried in order"],
)
def test_gateway_error_decides_later_pushes(
    human_conversation_id,
    receive_text,
    worker,
    clock,
    list_pushes,
    errors_by_token,
    error,
    expected_bodies,
):
    errors_by_token["agent@example.com"] = error
    receive_text("First")
    worker.run_jobs()
    errors_by_token.clear()

    receive_text("Second")
    clock.shift(timedelta(seconds=2))
    worker.run_jobs()

    assert [push["body"] for push in list_pushes()] == expected_bodies


def test_retry_repeats_no_delivered_push(
    admin_api, receive_text, worker, clock, list_pushes, errors_by_token
):
    admin_api.patch("/workspace", json={"assistant_enabled": False})
    errors_by_token["admin@example.com"] = "ServiceUnavailable"
    receive_text()
    worker.run_jobs()
    errors_by_token.clear()

    clock.shift(timedelta(seconds=2))
    worker.run_jobs()

    tokens = [push["token"] for push in list_pushes()]
    assert tokens == ["agent@example.com", "agent2@example.com", "admin@example.com"]


def test_badge_counts_unread_conversations(
    agent_api, human_conversation_id, receive_text, worker, replace_providers
):
    push_sender = Mock()
    replace_providers(push_sender=push_sender)
    register_token(agent_api)

    receive_text(phone="+447700900123")
    receive_text(phone="+447700900200")
    worker.run_jobs()

    assert push_sender.send_push.call_args.args[0].badge_count == 2
