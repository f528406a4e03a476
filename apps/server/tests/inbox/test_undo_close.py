from datetime import timedelta

from baton.core.clock import get_current_time


def undo_close(api, conversation_id, status="open", **fields):
    body = {"status": status, **fields}
    return api.post(f"/conversations/{conversation_id}/undo-close", json=body)


def test_undo_restores_waiting_conversation(agent_api, human_conversation_id):
    expected_conversation = agent_api.get_conversation(human_conversation_id)
    agent_api.update_conversation(human_conversation_id, status="closed")

    response = undo_close(agent_api, human_conversation_id, status="in_progress")

    assert response.json() == expected_conversation


def test_undo_restores_snooze(agent_api, human_conversation_id):
    until = (get_current_time() + timedelta(hours=1)).isoformat()
    path = f"/conversations/{human_conversation_id}/snooze"
    expected_conversation = agent_api.post(path, json={"until": until}).json()
    agent_api.update_conversation(human_conversation_id, status="closed")

    response = undo_close(agent_api, human_conversation_id, "in_progress", snoozed_until=until)

    assert response.json() == expected_conversation


def test_assistant_answers_once_after_undo(agent_api, receive_text, worker):
    conversation_id = receive_text("When are you open?")
    agent_api.update_conversation(conversation_id, status="closed")

    undo_close(agent_api, conversation_id)
    worker.run_jobs()

    assert len(agent_api.list_messages(conversation_id, sender="bot")) == 1


def test_undo_keeps_state_after_customer_reopened(agent_api, human_conversation_id, receive_text):
    agent_api.update_conversation(human_conversation_id, status="closed")
    receive_text("One more question")

    response = undo_close(agent_api, human_conversation_id, status="in_progress")

    assert response.json()["status"] == "open"


def test_undo_of_teammates_close_is_refused(admin_api, agent_api, human_conversation_id):
    admin_api.update_conversation(human_conversation_id, status="closed")

    assert undo_close(agent_api, human_conversation_id).json()["code"] == "undo_unavailable"


def test_undo_expires(agent_api, human_conversation_id, clock):
    agent_api.update_conversation(human_conversation_id, status="closed")

    clock.shift(timedelta(minutes=2))

    assert undo_close(agent_api, human_conversation_id).json()["code"] == "undo_unavailable"
