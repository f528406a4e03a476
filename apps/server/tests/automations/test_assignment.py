import pytest
from sqlalchemy import update

from baton.models.member import Member


@pytest.fixture
def hand_off_conversation(admin_api, update_automations, receive_text, worker):
    """Returns the name of the resulting assignee."""
    update_automations(assignment_enabled=True)

    def hand_off_conversation(phone="+447700900001"):
        conversation_id = receive_text("I want to talk to a person", phone=phone)
        worker.run_jobs()
        return admin_api.get_conversation(conversation_id)["assignee_name"]

    return hand_off_conversation


def test_handoffs_go_to_member_with_fewest_open_conversations(
    human_conversation_id, hand_off_conversation
):
    assignee_names = [hand_off_conversation(f"+44770090000{index}") for index in range(3)]

    assert assignee_names == ["Maya Okafor", "Sofia Rossi", "Jonas Lind"]


@pytest.mark.parametrize("available_name", ["Sofia Rossi", None])
def test_only_available_member_is_assigned(database, hand_off_conversation, available_name):
    with database.begin() as session:
        session.execute(update(Member).values(available=Member.display_name == available_name))

    assert hand_off_conversation() == available_name


def test_assignee_is_notified(hand_off_conversation, list_pushes):
    hand_off_conversation()

    pushes = [push for push in list_pushes() if push["body"] == "This chat was assigned to you"]
    assert [push["token"] for push in pushes] == ["agent@example.com"]


def test_question_queued_before_disabling_assistant_is_assigned(
    admin_api, update_automations, receive_text, worker
):
    update_automations(assignment_enabled=True)
    conversation_id = receive_text()

    admin_api.patch("/workspace", json={"assistant_enabled": False})
    worker.run_jobs()

    assert admin_api.get_conversation(conversation_id)["assignee_member_id"] is not None
