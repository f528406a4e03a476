from uuid import uuid4

import pytest
from starlette.testclient import WebSocketDenialResponse

from tests.security.operations import OPERATIONS, parametrize_operations

MEMBER_SCHEMES = ("MemberToken", "AdminToken")
PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/health/ready"),
    ("POST", "/auth/login"),
    ("POST", "/auth/password-resets"),
    ("GET", "/webhooks/whatsapp"),
    ("POST", "/webhooks/whatsapp"),
    ("GET", "/widget/workspaces/{workspace_id}"),
    ("POST", "/widget/workspaces/{workspace_id}/visitors"),
}


def send_with_random_ids(client, operation, headers):
    path = operation.build_path(lambda _name: str(uuid4()))
    return client.request(operation.method, path, headers=headers)


@pytest.fixture
def send_with_team_ids(request, message_id):
    bodies = {
        "answer_question": {"question": "Do you sell gift cards?", "answer": "Yes."},
        "assign_conversation": {"member_id": None},
        "mark_conversation_read": {"message_id": message_id},
        "send_message": {"id": str(uuid4()), "type": "text", "body": "Hello"},
        "snooze_conversation": {"until": None},
        "undo_conversation_close": {"status": "open"},
        "update_member": {"role": "admin"},
        "update_saved_reply": {"shortcut": "bye", "body": "Goodbye"},
    }

    def send_with_team_ids(api, operation):
        path = operation.build_path(request.getfixturevalue)
        return api.send_request(operation.method, path, json=bodies.get(operation.name, {}))

    return send_with_team_ids


def test_only_listed_operations_are_public():
    operations = {(item.method, item.path) for item in OPERATIONS if item.token_scheme is None}

    assert operations == PUBLIC_OPERATIONS


@parametrize_operations(lambda operation: operation.token_scheme)
def test_missing_token_returns_401(client, operation):
    assert send_with_random_ids(client, operation, headers={}).status_code == 401


@parametrize_operations(lambda operation: operation.token_scheme in MEMBER_SCHEMES)
def test_visitor_token_on_member_route_returns_401(client, visitor_api, operation):
    assert send_with_random_ids(client, operation, visitor_api.headers).status_code == 401


@parametrize_operations(lambda operation: operation.token_scheme == "VisitorToken")
def test_member_token_on_visitor_route_returns_401(client, admin_api, operation):
    assert send_with_random_ids(client, operation, admin_api.headers).status_code == 401


@parametrize_operations(lambda operation: operation.token_scheme == "AdminToken")
def test_agent_on_admin_route_gets_403(client, agent_api, operation):
    assert send_with_random_ids(client, operation, agent_api.headers).status_code == 403


@parametrize_operations(
    lambda operation: operation.token_scheme in MEMBER_SCHEMES and "{" in operation.path
)
def test_path_id_is_found_only_in_own_workspace(
    send_with_team_ids, admin_api, other_workspace_api, operation
):
    assert send_with_team_ids(other_workspace_api, operation).status_code == 404
    assert send_with_team_ids(admin_api, operation).status_code != 404


@pytest.mark.parametrize(
    ("message_type", "field_name", "fixture_name"),
    [
        ("image", "media_id", "media_id"),
        ("template", "template_id", "template_id"),
        ("text", "quoted_message_id", "message_id"),
    ],
)
def test_message_cannot_refer_to_other_workspace(
    request, other_workspace_api, receive_text, message_type, field_name, fixture_name
):
    conversation_id = receive_text(phone="+447700900777", phone_number_id="100000000000777")
    fields = {"type": message_type, field_name: request.getfixturevalue(fixture_name)}

    assert other_workspace_api.send_message(conversation_id, "Hello", **fields).status_code == 404


def test_visitor_token_does_not_open_member_socket(client, visitor_api):
    with (
        pytest.raises(WebSocketDenialResponse) as denial,
        client.websocket_connect("/ws", headers=visitor_api.headers),
    ):
        pass

    assert denial.value.status_code == 401


def test_oversized_json_body_returns_413(client):
    assert client.post("/auth/login", json={"email": "a" * 256 * 1024}).status_code == 413
