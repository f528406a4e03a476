from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.fixture
def start_chat(agent_api):
    return lambda phone, name=None: agent_api.post(
        "/conversations", json={"phone": phone, "name": name}
    )


def test_template_reaches_new_number(start_chat, send_template, worker, whatsapp):
    conversation = start_chat("0044 (7700) 900-321").json()

    send_template(conversation["id"], "continue_conversation")
    worker.run_jobs()

    assert [message.body["to"] for message in whatsapp.accepted_messages] == ["+447700900321"]


def test_answer_returns_to_member_who_started_chat(
    agent_api, start_chat, send_template, receive_text
):
    send_template(start_chat("+447700900321").json()["id"], "continue_conversation")

    receive_text("Yes, please", phone="+447700900321")

    [conversation] = agent_api.list_conversations()
    assert (conversation["mode"], conversation["assignee_name"]) == ("human", "Jonas Lind")


def test_existing_contact_keeps_its_conversation_and_name(start_chat, receive_text):
    conversation_id = receive_text(phone="+447700900123", name="Priya Nair")

    conversation = start_chat("+44 7700 900123", "Someone Else").json()

    assert (conversation["id"], conversation["contact"]["name"]) == (conversation_id, "Priya Nair")


def test_brazilian_number_matches_sender_without_ninth_digit(agent_api, start_chat, receive_text):
    receive_text(phone="+551187654321")
    [existing_conversation] = agent_api.list_conversations()

    assert start_chat("+55 11 98765-4321").json()["id"] == existing_conversation["id"]


def test_concurrent_requests_create_one_conversation(start_chat):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(start_chat, ["+447700900321"] * 4))

    assert len({response.json()["id"] for response in responses}) == 1


def test_number_without_country_code_is_refused(start_chat):
    assert start_chat("07700 900321").json()["details"]["fields"] == {"phone": "value_error"}
