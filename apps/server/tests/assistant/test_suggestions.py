import pytest

DECAF_ANSWER = "Yes. Our Colombian decaf comes in 250 g and 1 kg bags."


def preview_reply(api, question, **fields):
    return api.post("/assistant/preview", json={"question": question, **fields})


@pytest.mark.parametrize(
    ("question", "expected_reply"),
    [("Do you have decaf beans?", DECAF_ANSWER), ("Do you sell gift cards?", None)],
)
def test_preview_uses_saved_knowledge(admin_api, question, expected_reply):
    assert preview_reply(admin_api, question).json() == {"reply": expected_reply}


@pytest.mark.parametrize(
    ("knowledge", "expected_reply"), [("Do you sell decaf beans?\nNo.", "No."), ("", None)]
)
def test_preview_prefers_unsaved_knowledge(admin_api, knowledge, expected_reply):
    response = preview_reply(admin_api, "Do you sell decaf beans?", knowledge=knowledge)

    assert response.json() == {"reply": expected_reply}


def test_preview_reports_assistant_failure(admin_api, simulator):
    simulator.put("/assistant", json={"mode": "error"})

    assert preview_reply(admin_api, "Hello").json()["code"] == "assistant_unavailable"


def test_agent_cannot_preview(agent_api):
    assert preview_reply(agent_api, "Hello").status_code == 403


def test_draft_answers_latest_customer_message(agent_api, human_conversation_id, receive_text):
    receive_text("Do you sell decaf beans?")

    response = agent_api.post(f"/conversations/{human_conversation_id}/draft")

    assert response.json() == {"reply": DECAF_ANSWER}


def test_draft_is_not_stored(agent_api, human_conversation_id, worker):
    expected_messages = agent_api.list_messages(human_conversation_id)

    agent_api.post(f"/conversations/{human_conversation_id}/draft").raise_for_status()
    worker.run_jobs()

    assert agent_api.list_messages(human_conversation_id) == expected_messages


def test_other_workspace_cannot_request_a_draft(other_workspace_api, human_conversation_id):
    response = other_workspace_api.post(f"/conversations/{human_conversation_id}/draft")

    assert response.status_code == 404
