import pytest

from baton.models.conversation import Conversation


@pytest.fixture
def remove_agent(admin_api, team):
    return lambda: admin_api.delete(f"/members/{team.agent.id}").raise_for_status().json()


def test_removed_member_is_not_listed(admin_api, remove_agent):
    remove_agent()

    members = admin_api.get("/members").json()["items"]
    assert [member["display_name"] for member in members] == ["Maya Okafor", "Sofia Rossi"]


def test_removal_revokes_token(agent_api, remove_agent):
    remove_agent()

    assert agent_api.get("/me").status_code == 401


def test_removal_closes_socket(agent_api, remove_agent):
    with agent_api.connect_socket() as socket:
        remove_agent()

        assert socket.receive()["code"] == 4401


def test_removed_member_cannot_sign_in(remove_agent, submit_credentials):
    remove_agent()

    assert submit_credentials("agent@example.com").json()["code"] == "no_workspace"


@pytest.mark.parametrize(
    ("status", "expected_status"), [("in_progress", "open"), ("closed", "closed")]
)
def test_removal_releases_conversation(
    admin_api, human_conversation_id, remove_agent, status, expected_status
):
    admin_api.update_conversation(human_conversation_id, status=status)

    remove_agent()

    conversation = admin_api.get_conversation(human_conversation_id)
    assert (conversation["assignee_member_id"], conversation["status"]) == (None, expected_status)


def test_history_keeps_removed_member_name(
    admin_api, agent_api, human_conversation_id, remove_agent
):
    agent_api.send_message(human_conversation_id, "We open at 7.")

    remove_agent()

    (reply,) = admin_api.list_messages(human_conversation_id, sender="agent")
    assert reply["member_name"] == "Jonas Lind"


def test_response_counts_waiting_conversations(human_conversation_id, remove_agent):
    assert remove_agent() == {"waiting_conversation_count": 1}


def test_waiting_conversation_notifies_other_members(
    human_conversation_id, remove_agent, worker, list_pushes
):
    remove_agent()
    worker.run_jobs()

    assert [push["token"] for push in list_pushes()] == ["agent2@example.com"]


def test_answered_conversation_notifies_nobody(
    agent_api, human_conversation_id, remove_agent, worker, list_pushes
):
    agent_api.send_message(human_conversation_id, "We open at 7.")

    remove_agent()
    worker.run_jobs()

    assert list_pushes() == []


def test_conversation_assigned_during_removal_notifies_remaining_members(
    human_conversation_id, remove_agent, database, team, receive_text, worker, list_pushes
):
    remove_agent()
    with database.begin() as session:
        session.get_one(Conversation, human_conversation_id).assignee_member_id = team.agent.id

    receive_text("Hello?")
    worker.run_jobs()

    tokens = [push["token"] for push in list_pushes() if push["body"] == "Hello?"]
    assert tokens == ["admin@example.com", "agent2@example.com"]
