from datetime import timedelta

import pytest


@pytest.fixture
def list_recipients(worker, list_pushes):
    """Runs the due jobs and returns the login of each push's recipient."""

    def list_recipients():
        worker.run_jobs()
        return sorted(push["token"].removesuffix("@example.com") for push in list_pushes())

    return list_recipients


def assign_conversation(api, conversation_id, member_id):
    path = f"/conversations/{conversation_id}/assign"
    api.post(path, json={"member_id": member_id}).raise_for_status()


def test_message_for_assistant_notifies_nobody(receive_text, list_recipients):
    receive_text("When are you open?")

    assert list_recipients() == []


def test_message_notifies_only_assignee(human_conversation_id, receive_text, list_recipients):
    receive_text()

    assert list_recipients() == ["agent"]


def test_message_in_bot_mode_notifies_assignee(agent_api, receive_text, list_recipients):
    agent_api.post(f"/conversations/{receive_text()}/claim")

    receive_text("When are you open?")

    assert list_recipients() == ["agent"]


def test_message_in_unassigned_human_chat_notifies_all_members(
    agent_api, human_conversation_id, receive_text, list_recipients
):
    agent_api.send_message(human_conversation_id, "We open at 7.")
    assign_conversation(agent_api, human_conversation_id, None)

    receive_text()

    assert list_recipients() == ["admin", "agent", "agent2"]


def test_release_of_waiting_conversation_notifies_other_members(
    agent_api, human_conversation_id, list_recipients
):
    assign_conversation(agent_api, human_conversation_id, None)

    assert list_recipients() == ["admin", "agent2"]


def test_assignment_notifies_new_assignee(admin_api, agent_api, receive_text, list_recipients):
    assign_conversation(admin_api, receive_text(), agent_api.member_id)

    assert list_recipients() == ["agent"]


def test_self_assignment_notifies_nobody(admin_api, receive_text, list_recipients):
    assign_conversation(admin_api, receive_text(), admin_api.member_id)

    assert list_recipients() == []


def test_own_reply_notifies_nobody(agent_api, human_conversation_id, list_recipients):
    agent_api.send_message(human_conversation_id, "We open at 7.")

    assert list_recipients() == []


@pytest.mark.parametrize(
    ("disabled_toggle", "expected_recipients"),
    [("notify_messages", []), ("notify_assignments", ["agent"])],
)
def test_message_follows_its_toggle(
    agent_api,
    human_conversation_id,
    receive_text,
    list_recipients,
    disabled_toggle,
    expected_recipients,
):
    agent_api.patch("/me", json={disabled_toggle: False})

    receive_text()

    assert list_recipients() == expected_recipients


@pytest.mark.parametrize(
    ("disabled_toggle", "expected_recipients"),
    [("notify_messages", ["agent"]), ("notify_assignments", [])],
)
def test_assignment_follows_its_toggle(
    admin_api, agent_api, receive_text, list_recipients, disabled_toggle, expected_recipients
):
    agent_api.patch("/me", json={disabled_toggle: False})

    assign_conversation(admin_api, receive_text(), agent_api.member_id)

    assert list_recipients() == expected_recipients


def test_signed_out_member_gets_no_push(
    agent_api, human_conversation_id, receive_text, list_recipients
):
    agent_api.post("/auth/logout")

    receive_text()

    assert list_recipients() == []


def test_sign_out_cancels_queued_push(
    agent_api, human_conversation_id, receive_text, list_recipients
):
    receive_text()

    agent_api.post("/auth/logout")

    assert list_recipients() == []


def test_password_reset_stops_pushes(
    client, human_conversation_id, receive_link, submit_link_form, receive_text, list_recipients
):
    client.post("/auth/password-resets", json={"email": "agent@example.com"})
    submit_link_form(receive_link())

    receive_text()

    assert list_recipients() == []


@pytest.mark.parametrize(
    ("elapsed_days", "expected_tokens"), [(89, ["agent@example.com"]), (91, [])]
)
def test_session_expiry_stops_pushes(
    agent_api,
    sign_in_member,
    team,
    receive_text,
    clock,
    worker,
    list_pushes,
    elapsed_days,
    expected_tokens,
):
    clock.shift(timedelta(days=elapsed_days))
    worker.run_periodic_jobs()

    assign_conversation(sign_in_member(team.admin), receive_text(), agent_api.member_id)
    worker.run_jobs()

    assert [push["token"] for push in list_pushes()] == expected_tokens


def test_socket_receives_notification_without_gateway(
    agent_api, human_conversation_id, receive_text, replace_providers
):
    replace_providers(push_sender=None)

    with agent_api.connect_socket() as socket:
        receive_text("Hello?")
        event = next(
            item for item in iter(socket.receive_json, None) if item["type"] == "notification"
        )

    assert (event["title"], event["body"], event["android_channel"]) == (
        "Priya Nair",
        "Hello?",
        "messages",
    )
