from fastapi.testclient import TestClient

from baton.app import create_app


def test_typing_reaches_teammate_on_other_api_instance(app, agent_api, admin_api, receive_text):
    conversation_id = receive_text()

    with (
        TestClient(create_app(app.state.context)) as other_client,
        other_client.websocket_connect("/ws", headers=dict(admin_api.headers)) as socket,
    ):
        agent_api.post(f"/conversations/{conversation_id}/typing")

        assert socket.receive_json() == {
            "type": "member.typing",
            "conversation_id": conversation_id,
            "member_id": agent_api.member_id,
            "member_name": "Jonas Lind",
        }


def test_member_does_not_receive_own_typing(agent_api, admin_api, receive_text):
    with agent_api.connect_socket() as socket:
        path = f"/conversations/{receive_text()}/typing"
        agent_api.post(path)
        admin_api.post(path)

        events = iter(socket.receive_json, None)
        typing_event = next(event for event in events if event["type"] == "member.typing")

    assert typing_event["member_name"] == "Maya Okafor"


def test_typing_in_other_workspace_returns_404(other_workspace_api, receive_text):
    assert other_workspace_api.post(f"/conversations/{receive_text()}/typing").status_code == 404
