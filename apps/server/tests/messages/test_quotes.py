import pytest


@pytest.fixture
def question(agent_api, human_conversation_id):
    [question] = agent_api.list_messages(human_conversation_id, sender="customer")
    return question


def test_quote_is_sent_to_whatsapp_as_context(agent_api, question, worker, whatsapp):
    agent_api.send_message(question["conversation_id"], "Six", quoted_message_id=question["id"])

    worker.run_jobs()

    [message] = whatsapp.accepted_messages
    assert message.body["context"] == {"message_id": question["external_id"]}


def test_history_includes_quoted_message(agent_api, question):
    agent_api.send_message(question["conversation_id"], "Six", quoted_message_id=question["id"])

    [reply] = agent_api.list_messages(question["conversation_id"], body="Six")

    assert reply["quoted_message"]["body"] == "When are you open?"


@pytest.mark.parametrize("message_type", ["note", "event"])
def test_internal_message_cannot_be_quoted(agent_api, human_conversation_id, message_type):
    agent_api.send_message(human_conversation_id, "Check her order first", type="note")
    message = agent_api.list_messages(human_conversation_id, type=message_type)[0]

    response = agent_api.send_message(human_conversation_id, "Hi", quoted_message_id=message["id"])

    assert response.json()["code"] == "invalid_quote"


def test_message_of_other_conversation_cannot_be_quoted(agent_api, question, receive_text):
    other_conversation_id = receive_text(phone="+447700900200")

    response = agent_api.send_message(other_conversation_id, "Hi", quoted_message_id=question["id"])

    assert response.json()["code"] == "invalid_quote"
