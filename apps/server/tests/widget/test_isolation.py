import pytest

from baton.models.member import Member
from baton.models.message import MessageType


def test_history_omits_events(visitor_api, web_conversation_id, agent_api):
    agent_api.post(f"/conversations/{web_conversation_id}/take-over")

    assert visitor_api.list_message_bodies() == ["When are you open?"]


def test_history_omits_notes(visitor_api, store_agent_message):
    store_agent_message(type=MessageType.NOTE, body="Offer no discount")

    assert visitor_api.list_message_bodies() == ["When are you open?"]


def test_quote_of_note_is_omitted(visitor_api, store_agent_message):
    note = store_agent_message(type=MessageType.NOTE, body="Offer no discount")

    store_agent_message(type=MessageType.TEXT, body="Hello", quoted_message_id=note.id)

    assert visitor_api.list_messages()[-1]["quote"] is None


def test_reply_shows_only_first_name_of_agent(visitor_api, web_conversation_id, agent_api):
    reply = agent_api.send_message(web_conversation_id, "Hello").json()

    assert visitor_api.list_messages()[-1] == {
        "id": reply["id"],
        "client_id": None,
        "sender": "agent",
        "agent_first_name": "Jonas",
        "type": "text",
        "body": "Hello",
        "media": None,
        "quote": None,
        "created_at": reply["created_at"],
    }


def test_email_used_as_display_name_is_omitted(visitor_api, store_agent_message, database, team):
    with database.begin() as session:
        session.get_one(Member, team.agent.id).display_name = team.agent.email

    store_agent_message(type=MessageType.TEXT, body="Hello")

    assert visitor_api.list_messages()[-1]["agent_first_name"] is None


def test_history_omits_other_visitors(web_conversation_id, create_visitor):
    other_visitor_api = create_visitor()

    other_visitor_api.send_text("Mine")

    assert other_visitor_api.list_message_bodies() == ["Mine"]


def test_receipt_for_message_of_other_visitor_is_refused(
    web_conversation_id, agent_api, create_visitor
):
    reply = agent_api.send_message(web_conversation_id, "Hello").json()
    other_visitor_api = create_visitor()
    other_visitor_api.send_text()

    receipt = {"message_id": reply["id"], "status": "read"}

    assert other_visitor_api.post("/widget/receipts", json=receipt).status_code == 404


@pytest.mark.parametrize("path", ["/me", "/members", "/conversations", "/channels/web"])
def test_visitor_token_authorizes_no_member_route(visitor_api, path):
    assert visitor_api.get(path).status_code == 401


def test_member_token_authorizes_no_visitor_route(agent_api):
    assert agent_api.get("/widget/messages").status_code == 401


def test_config_has_only_public_fields(client, team):
    assert client.get(f"/widget/workspaces/{team.workspace.id}").json() == {
        "name": "Fernhill Coffee",
        "assistant_enabled": True,
        "max_text_length": 4096,
        "max_upload_size_bytes": 16 * 1024 * 1024,
    }
