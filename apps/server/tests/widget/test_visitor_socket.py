from contextlib import ExitStack

import pytest
from starlette.testclient import WebSocketDenialResponse
from starlette.websockets import WebSocketDisconnect

from baton.models.message import MessageType
from baton.modules.conversations.locking import lock_conversation
from baton.modules.conversations.outbound import send_notice
from baton.modules.widget.limits import MAX_SOCKET_COUNT


@pytest.fixture
def open_max_sockets(visitor_api, web_conversation_id):
    with ExitStack() as stack:
        for _ in range(MAX_SOCKET_COUNT):
            stack.enter_context(visitor_api.connect_socket())
        yield


def test_reply_sends_new_state(visitor_api, store_agent_message):
    with visitor_api.connect_socket() as socket:
        reply = store_agent_message(type=MessageType.TEXT, body="Hello")
        state = socket.receive_json()

    assert (state["last_message_id"], state["unread_count"]) == (str(reply.id), 1)


def test_notice_is_the_last_message_of_the_state(visitor_api, database, team, web_conversation_id):
    with visitor_api.connect_socket() as socket:
        with database.begin() as session:
            conversation = lock_conversation(session, team.workspace.id, web_conversation_id)
            send_notice(session, conversation, "We are closed")
        state = socket.receive_json()

    assert state["last_message_id"] == visitor_api.list_messages()[-1]["id"]


def test_note_sends_no_frame(visitor_api, store_agent_message, agent_api):
    with visitor_api.connect_socket() as socket, agent_api.connect_socket() as member_socket:
        store_agent_message(type=MessageType.NOTE, body="Offer no discount")
        # The second member frame shows that the listener has finished with the note's event.
        member_socket.receive_json()
        member_socket.receive_json()
        socket.send_json({"type": "heartbeat"})

        assert socket.receive_json() == {"type": "heartbeat"}


def test_message_of_other_visitor_sends_no_frame(visitor_api, web_conversation_id, create_visitor):
    with visitor_api.connect_socket() as socket:
        create_visitor().send_text("Other visitor")
        own_message = visitor_api.send_text("Mine").json()

        assert socket.receive_json()["last_message_id"] == own_message["id"]


def test_invalid_frame_closes_socket(visitor_api, web_conversation_id):
    with visitor_api.connect_socket() as socket:
        socket.send_text("not JSON")

        assert socket.receive()["code"] == 1007


def test_socket_with_member_token_is_refused(client, agent_api):
    subprotocols = ["baton-visitor", agent_api.headers["Authorization"].removeprefix("Bearer ")]

    with (
        pytest.raises(WebSocketDenialResponse) as denial,
        client.websocket_connect("/widget/ws", subprotocols),
    ):
        pass

    assert denial.value.status_code == 401


def test_member_socket_with_visitor_token_is_refused(client, visitor_api):
    with (
        pytest.raises(WebSocketDenialResponse) as denial,
        client.websocket_connect("/ws", headers=visitor_api.headers),
    ):
        pass

    assert denial.value.status_code == 401


def test_socket_from_unlisted_origin_is_refused(visitor_api, web_conversation_id, admin_api):
    admin_api.post("/channels/web/allowed-origins", json={"origin": "other.example.com"})

    with pytest.raises(WebSocketDenialResponse) as denial, visitor_api.connect_socket():
        pass

    assert denial.value.status_code == 403


def test_socket_over_limit_is_refused(visitor_api, open_max_sockets):
    with pytest.raises(WebSocketDisconnect) as disconnect, visitor_api.connect_socket():
        pass

    assert disconnect.value.code == 1013
