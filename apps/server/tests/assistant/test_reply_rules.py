import pytest
from fastapi.testclient import TestClient

from baton.app import create_app
from baton.models.workspace import DEFAULT_HANDOFF_NOTICE
from baton.providers.assistant.interface import AssistantError, AssistantTimeoutError


def list_handoff_reasons(api, conversation_id):
    events = api.list_messages(conversation_id, body="Assistant unavailable")
    return [event["details"]["handoff_reason"] for event in events]


def test_assistant_answers_from_knowledge(receive_text, worker, list_sent_texts):
    receive_text("Do you sell decaf beans?")

    worker.run_jobs()

    assert list_sent_texts() == ["Yes. Our Colombian decaf comes in 250 g and 1 kg bags."]


def test_each_message_gets_one_reply_in_order(
    generate_reply, receive_text, worker, list_sent_texts
):
    receive_text("first")
    receive_text("second")

    worker.run_jobs()

    assert list_sent_texts() == ["Re: first", "Re: second"]


def test_assistant_is_not_called_in_human_mode(
    generate_reply, human_conversation_id, receive_text, worker
):
    receive_text("Hello?")

    worker.run_jobs()

    assert generate_reply.call_count == 0


def test_take_over_during_call_discards_reply(generate_reply, agent_api, receive_text, worker):
    conversation_id = receive_text()

    def take_over_then_reply(request):
        agent_api.post(f"/conversations/{conversation_id}/take-over")
        return "Too late"

    generate_reply.side_effect = take_over_then_reply
    worker.run_jobs()

    assert agent_api.list_message_bodies(conversation_id) == [
        "When are you open?",
        "Jonas Lind took over",
    ]


@pytest.fixture
def receive_texts_after_restart(app, whatsapp, human_conversation_id, receive_text, worker):
    def receive_texts_after_restart():
        whatsapp.server_client = TestClient(create_app(app.state.context))
        for text in ("first", "second", "third"):
            receive_text(text)
        worker.run_jobs()

    return receive_texts_after_restart


def test_take_over_persists_across_restart(
    agent_api, human_conversation_id, receive_texts_after_restart
):
    receive_texts_after_restart()

    expected_fields = {"mode": "human", "assignee_member_id": agent_api.member_id}
    assert expected_fields.items() <= agent_api.get_conversation(human_conversation_id).items()


def test_assistant_is_not_called_after_restart(generate_reply, receive_texts_after_restart):
    receive_texts_after_restart()

    assert generate_reply.call_count == 0


def test_switch_to_bot_answers_latest_unanswered_message(
    generate_reply, agent_api, human_conversation_id, receive_text, worker, list_sent_texts
):
    receive_text("latest")

    agent_api.update_conversation(human_conversation_id, mode="bot")
    worker.run_jobs()

    assert list_sent_texts() == ["Re: latest"]


@pytest.mark.parametrize(
    ("outcome", "expected_reason"),
    [
        ("HANDOFF", "handed_over"),
        (AssistantError, "service_error"),
        (AssistantTimeoutError, "timed_out"),
    ],
)
def test_handoff_event_has_reason(
    generate_reply, agent_api, receive_text, worker, outcome, expected_reason
):
    generate_reply.side_effect = [outcome]
    conversation_id = receive_text()

    worker.run_jobs()

    assert list_handoff_reasons(agent_api, conversation_id) == [expected_reason]


def test_handoff_leaves_conversation_human_open_and_unassigned(
    generate_reply, agent_api, receive_text, worker
):
    generate_reply.side_effect = ["HANDOFF"]
    conversation_id = receive_text()
    agent_api.post(f"/conversations/{conversation_id}/claim")

    worker.run_jobs()

    expected_fields = {"mode": "human", "status": "open", "assignee_member_id": None}
    assert expected_fields.items() <= agent_api.get_conversation(conversation_id).items()


def test_handoff_notifies_all_members(generate_reply, receive_text, worker, list_pushes):
    generate_reply.side_effect = [AssistantError]
    receive_text()

    worker.run_jobs()

    tokens = sorted(push["token"] for push in list_pushes())
    assert tokens == ["admin@example.com", "agent2@example.com", "agent@example.com"]


def test_reply_containing_handoff_token_sends_only_notice(
    generate_reply, receive_text, worker, list_sent_texts
):
    generate_reply.side_effect = ["Let me find someone. HANDOFF"]
    receive_text()

    worker.run_jobs()

    assert list_sent_texts() == [DEFAULT_HANDOFF_NOTICE]


def test_cleared_handoff_notice_is_not_sent(
    generate_reply, admin_api, receive_text, worker, list_sent_texts
):
    generate_reply.side_effect = ["HANDOFF"]
    admin_api.patch("/workspace", json={"handoff_notice": ""})
    receive_text()

    worker.run_jobs()

    assert list_sent_texts() == []


def test_sixteenth_message_in_two_minutes_hands_off(
    generate_reply, agent_api, receive_text, worker
):
    [conversation_id] = {receive_text("I am out of office") for _ in range(18)}

    worker.run_jobs()

    assert generate_reply.call_count == 15
    assert list_handoff_reasons(agent_api, conversation_id) == ["reply_limit"]


def test_closed_window_hands_off(agent_api, receive_text, worker):
    conversation_id = receive_text(age_seconds=25 * 3600)

    worker.run_jobs()

    assert list_handoff_reasons(agent_api, conversation_id) == ["window_closed"]


def test_undelivered_reply_hands_off(agent_api, receive_text, worker, whatsapp):
    whatsapp.send_error_codes = [131026]
    conversation_id = receive_text()

    worker.run_jobs()

    assert list_handoff_reasons(agent_api, conversation_id) == ["reply_not_delivered"]


def test_disabled_assistant_notifies_members(admin_api, receive_text, worker, list_pushes):
    admin_api.patch("/workspace", json={"assistant_enabled": False})

    receive_text()
    worker.run_jobs()

    assert len(list_pushes()) == 3


def test_question_queued_before_disabling_notifies_members(
    admin_api, receive_text, worker, list_pushes
):
    receive_text()

    admin_api.patch("/workspace", json={"assistant_enabled": False})
    worker.run_jobs()

    assert len(list_pushes()) == 3


def test_enabling_assistant_answers_waiting_customer(
    admin_api, receive_text, worker, list_sent_texts
):
    admin_api.patch("/workspace", json={"assistant_enabled": False})
    receive_text("Do you sell decaf beans?")

    admin_api.patch("/workspace", json={"assistant_enabled": True})
    worker.run_jobs()

    assert list_sent_texts() == ["Yes. Our Colombian decaf comes in 250 g and 1 kg bags."]


@pytest.mark.parametrize("reply", ["", " \n", "---"])
def test_empty_reply_hands_off(generate_reply, agent_api, receive_text, worker, reply):
    generate_reply.side_effect = [reply]
    conversation_id = receive_text()

    worker.run_jobs()

    assert list_handoff_reasons(agent_api, conversation_id) == ["service_error"]


def test_long_reply_is_truncated_to_text_limit(
    generate_reply, receive_text, worker, list_sent_texts
):
    generate_reply.side_effect = ["a" * 5000]
    receive_text()

    worker.run_jobs()

    assert list_sent_texts() == ["a" * 4095 + "…"]


def test_assistant_receives_the_last_twenty_messages(
    generate_reply, agent_api, human_conversation_id, receive_text, worker
):
    [conversation_id] = {receive_text(str(number)) for number in range(25)}

    agent_api.update_conversation(conversation_id, mode="bot")
    worker.run_jobs()

    turns = generate_reply.call_args.args[0].turns
    assert [int(turn.text) for turn in turns] == list(range(5, 25))


def test_sticker_hands_off(agent_api, post_webhook_file, worker):
    post_webhook_file("sticker_animated")

    worker.run_jobs()

    [conversation] = agent_api.list_conversations()
    assert list_handoff_reasons(agent_api, conversation["id"]) == ["unreadable_attachment"]
