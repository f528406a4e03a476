from uuid import uuid4

import pytest

NOTE_TEXT = "Spare lids are in stock"


def send_note(api, conversation_id, **fields):
    return api.send_message(conversation_id, NOTE_TEXT, type="note", **fields).raise_for_status()


@pytest.mark.parametrize("age_seconds", [0, 25 * 3600])
def test_teammate_sees_note_inside_and_outside_window(
    agent_api, admin_api, receive_text, age_seconds
):
    conversation_id = receive_text(age_seconds=age_seconds)

    send_note(agent_api, conversation_id)

    assert admin_api.list_message_bodies(conversation_id, type="note") == [NOTE_TEXT]


@pytest.mark.parametrize("update", [{}, {"mode": "human"}, {"status": "closed"}])
def test_note_does_not_change_conversation(agent_api, admin_api, receive_text, update):
    conversation_id = receive_text()
    expected_conversation = admin_api.update_conversation(conversation_id, **update).json()

    send_note(agent_api, conversation_id)

    assert admin_api.get_conversation(conversation_id) == expected_conversation


def test_note_never_reaches_whatsapp(agent_api, human_conversation_id, worker, whatsapp):
    note = send_note(agent_api, human_conversation_id).json()

    agent_api.post(f"/messages/{note['id']}/retry")
    worker.run_jobs()

    assert whatsapp.accepted_messages == []


def test_note_never_reaches_assistant(agent_api, receive_text, generate_reply, worker):
    send_note(agent_api, receive_text("When are you open?"))

    worker.run_jobs()

    [request] = generate_reply.call_args.args
    assert [turn.text for turn in request.turns] == ["When are you open?"]


def test_empty_note_is_refused(agent_api, receive_text):
    assert agent_api.send_message(receive_text(), " ", type="note").status_code == 422


def test_mention_notifies_mentioned_member(agent_api, admin_api, receive_text, worker, list_pushes):
    send_note(agent_api, receive_text(), mentioned_member_ids=[admin_api.member_id])

    worker.run_jobs()

    assert [(push["token"], push["body"]) for push in list_pushes()] == [
        ("admin@example.com", f"Jonas Lind mentioned you: {NOTE_TEXT}")
    ]


def test_repeated_request_notifies_once(agent_api, admin_api, receive_text, worker, list_pushes):
    conversation_id = receive_text()
    fields = {"id": str(uuid4()), "mentioned_member_ids": [admin_api.member_id]}

    send_note(agent_api, conversation_id, **fields)
    send_note(agent_api, conversation_id, **fields)
    worker.run_jobs()

    assert len(list_pushes()) == 1


@pytest.mark.parametrize("api_fixture_name", ["agent_api", "other_workspace_api"])
def test_mention_notifies_only_teammates(
    request, agent_api, receive_text, worker, list_pushes, api_fixture_name
):
    member_id = request.getfixturevalue(api_fixture_name).member_id

    send_note(agent_api, receive_text(), mentioned_member_ids=[member_id])
    worker.run_jobs()

    assert list_pushes() == []


def test_reply_cannot_have_mentions(agent_api, admin_api, receive_text):
    response = agent_api.send_message(
        receive_text(), "Ask @Maya", mentioned_member_ids=[admin_api.member_id]
    )

    assert response.status_code == 422
