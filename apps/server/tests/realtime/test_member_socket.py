import pytest
from starlette.testclient import WebSocketDenialResponse

from baton.modules.auth.sessions import SESSION_LIFETIME


def test_socket_without_token_is_refused(client):
    with pytest.raises(WebSocketDenialResponse) as denial, client.websocket_connect("/ws"):
        pass

    assert denial.value.status_code == 401


def test_customer_message_sends_message_event(agent_api, receive_text):
    with agent_api.connect_socket() as socket:
        receive_text("Hello")
        message_event = socket.receive_json()

    assert (message_event["type"], message_event["message"]["body"]) == ("message.new", "Hello")


def test_conversation_event_follows_message_event(agent_api, receive_text):
    with agent_api.connect_socket() as socket:
        receive_text("Hello")
        socket.receive_json()
        conversation_event = socket.receive_json()

    assert conversation_event["conversation"]["unread_count"] == 1


def test_message_larger_than_notify_limit_is_delivered(agent_api, receive_text):
    with agent_api.connect_socket() as socket:
        receive_text("咖" * 4096)

        assert socket.receive_json()["message"]["body"] == "咖" * 4096


def test_socket_receives_no_event_of_other_workspace(other_workspace_api, receive_text):
    with other_workspace_api.connect_socket() as socket:
        receive_text()
        other_workspace_api.patch("/workspace", json={"name": "Renamed"})

        assert socket.receive_json() == {"type": "workspace.updated"}


def test_heartbeat_sets_member_online(agent_api):
    with agent_api.connect_socket() as socket:
        socket.send_json({"type": "heartbeat"})
        socket.receive_json()

    assert agent_api.get("/me").json()["member"]["online"] is True


def test_heartbeat_of_expired_session_closes_socket(agent_api, clock):
    with agent_api.connect_socket() as socket:
        clock.shift(SESSION_LIFETIME)
        socket.send_json({"type": "heartbeat"})

        assert socket.receive()["code"] == 4401


def test_sign_out_closes_socket(agent_api):
    with agent_api.connect_socket() as socket:
        agent_api.post("/auth/logout")

        assert socket.receive()["code"] == 4401
