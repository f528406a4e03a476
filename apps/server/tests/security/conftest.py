"""One fixture per path parameter name, with the id of a row in the team's workspace."""

import pytest


@pytest.fixture
def workspace_id(team):
    return str(team.workspace.id)


@pytest.fixture
def member_id(team):
    return str(team.agent.id)


@pytest.fixture
def conversation_id(human_conversation_id):
    return human_conversation_id


@pytest.fixture
def contact_id(agent_api, conversation_id):
    return agent_api.get_conversation(conversation_id)["contact_id"]


@pytest.fixture
def message_id(agent_api, conversation_id):
    return agent_api.get_conversation(conversation_id)["last_customer_message_id"]


@pytest.fixture
def media_id(upload_file, encode_image):
    return upload_file("photo.jpg", encode_image("JPEG")).json()["id"]


@pytest.fixture
def template_id(templates):
    return next(iter(templates.values()))["id"]


@pytest.fixture
def call_id(call):
    return call["id"]


@pytest.fixture
def invitation_id(admin_api):
    return admin_api.post("/invitations", json={"email": "erin@example.com"}).json()["id"]


@pytest.fixture
def saved_reply_id(agent_api):
    return agent_api.post("/saved-replies", json={"shortcut": "hi", "body": "Hello"}).json()["id"]


@pytest.fixture
def origin_id(admin_api):
    response = admin_api.post("/channels/web/allowed-origins", json={"origin": "shop.example.com"})
    return response.json()["allowed_origins"][0]["id"]


@pytest.fixture
def question_id(admin_api, receive_text, worker):
    receive_text("Do you sell gift cards?", phone="+447700900300")
    worker.run_jobs()
    return admin_api.get("/assistant/unanswered-questions").json()["items"][0]["id"]
