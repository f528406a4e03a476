from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from baton.models.contact import Contact
from baton.models.message import MessageType


def test_no_contact_exists_before_first_message(visitor_api, database):
    visitor_api.list_messages()

    with database.begin() as session:
        assert session.scalar(select(func.count()).select_from(Contact)) == 0


def test_first_message_creates_open_web_conversation_in_bot_mode(visitor_api, agent_api):
    visitor_api.send_text("Hello")

    [conversation] = agent_api.list_conversations()
    expected_fields = {"source": "web", "status": "open", "mode": "bot", "unread_count": 1}
    assert expected_fields.items() <= conversation.items()


def test_assistant_answers_visitor(visitor_api, worker):
    visitor_api.send_text("Do you sell decaf beans?")

    worker.run_jobs()

    assert visitor_api.list_message_bodies() == [
        "Do you sell decaf beans?",
        "Yes. Our Colombian decaf comes in 250 g and 1 kg bags.",
    ]


def test_concurrent_first_messages_with_one_client_id_are_stored_once(visitor_api):
    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(visitor_api.send_text, ["Hello"] * 5, ["key-1"] * 5))

    assert [response.status_code for response in responses] == [200] * 5
    assert [message["client_id"] for message in visitor_api.list_messages()] == ["key-1"]


def test_client_id_of_another_visitor_is_not_a_duplicate(create_visitor):
    create_visitor().send_text("First visitor", client_id="key-1")

    response = create_visitor().send_text("Second visitor", client_id="key-1")

    assert response.json()["body"] == "Second visitor"


@pytest.mark.parametrize("body", ["", " \n", "a" * 4097], ids=["empty", "blank", "too_long"])
def test_invalid_text_is_refused(visitor_api, body):
    assert visitor_api.send_text(body).status_code == 422


def test_web_conversation_has_no_reply_window(visitor_api, web_conversation_id, agent_api, clock):
    clock.shift(timedelta(hours=25))

    agent_api.send_message(web_conversation_id, "Sorry for the wait")

    assert visitor_api.list_message_bodies()[-1] == "Sorry for the wait"


def test_cursor_returns_earlier_messages(visitor_api):
    visitor_api.send_text("first")
    visitor_api.send_text("second")
    cursor = visitor_api.get("/widget/messages", params={"limit": 1}).json()["next_cursor"]

    page = visitor_api.get("/widget/messages", params={"cursor": cursor}).json()

    assert ([item["body"] for item in page["items"]], page["next_cursor"]) == (["first"], None)


def test_reply_includes_quoted_message(visitor_api, store_agent_message):
    [question] = visitor_api.list_messages()

    store_agent_message(type=MessageType.TEXT, body="At 7", quoted_message_id=question["id"])

    expected_quote = {"sender": "customer", "preview": "When are you open?"}
    assert visitor_api.list_messages()[-1]["quote"] == expected_quote


def test_assistant_is_answering_before_its_reply(visitor_api, web_conversation_id):
    assert visitor_api.get_state()["is_assistant_answering"] is True


def test_assistant_is_not_answering_after_its_reply(visitor_api, web_conversation_id, worker):
    worker.run_jobs()

    assert visitor_api.get_state()["is_assistant_answering"] is False


@pytest.mark.parametrize("status", ["delivered", "read"])
def test_receipt_advances_replies_up_to_its_message(
    visitor_api, web_conversation_id, agent_api, status
):
    agent_api.send_message(web_conversation_id, "first")
    second_reply = agent_api.send_message(web_conversation_id, "second").json()
    agent_api.send_message(web_conversation_id, "third")

    visitor_api.post("/widget/receipts", json={"message_id": second_reply["id"], "status": status})

    replies = agent_api.list_messages(web_conversation_id, sender="agent")
    assert [reply["delivery"] for reply in replies] == [status, status, "sent"]


@pytest.mark.parametrize(("status", "expected_count"), [("delivered", 1), ("read", 0)])
def test_only_read_receipt_clears_unread_count(
    visitor_api, web_conversation_id, agent_api, status, expected_count
):
    reply = agent_api.send_message(web_conversation_id, "Hello").json()

    visitor_api.post("/widget/receipts", json={"message_id": reply["id"], "status": status})

    assert visitor_api.get_state()["unread_count"] == expected_count
