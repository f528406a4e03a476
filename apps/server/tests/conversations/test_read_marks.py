import pytest

from baton.core.clock import get_current_time
from dev.server.seed.accounts import create_member


@pytest.fixture
def conversation_id(receive_text):
    receive_text("first")
    return receive_text("second")


def mark_message_read(api, conversation_id, body):
    message_id = api.list_messages(conversation_id, body=body)[0]["id"]
    return api.post(
        f"/conversations/{conversation_id}/read", json={"message_id": message_id}
    ).json()


def test_unread_count_excludes_assistant_reply(agent_api, receive_text, worker):
    conversation_id = receive_text()

    worker.run_jobs()

    assert agent_api.get_conversation(conversation_id)["unread_count"] == 1


def test_messages_after_read_mark_stay_unread(agent_api, conversation_id):
    assert mark_message_read(agent_api, conversation_id, "first")["unread_count"] == 1


def test_first_unread_message_follows_read_mark(agent_api, conversation_id, receive_text):
    receive_text("third")
    mark_message_read(agent_api, conversation_id, "first")

    response = agent_api.get(f"/conversations/{conversation_id}/first-unread-message")

    [expected_message] = agent_api.list_messages(conversation_id, body="second")
    assert response.json() == {"message_id": expected_message["id"]}


def test_read_mark_does_not_move_backward(agent_api, conversation_id):
    mark_message_read(agent_api, conversation_id, "second")

    assert mark_message_read(agent_api, conversation_id, "first")["unread_count"] == 0


def test_read_mark_does_not_affect_other_member(admin_api, agent_api, conversation_id):
    mark_message_read(agent_api, conversation_id, "second")

    assert admin_api.get_conversation(conversation_id)["unread_count"] == 2


def test_new_member_has_nothing_unread(database, team, sign_in_member, conversation_id):
    with database.begin() as session:
        member = create_member(session, team.workspace, "kwame@example.com", "Kwame Adjei")
        member.created_at = get_current_time()

    assert sign_in_member(member).get_conversation(conversation_id)["unread_count"] == 0
