import pytest


@pytest.fixture
def get_contact_path(agent_api):
    return lambda conversation_id: (
        f"/contacts/{agent_api.get_conversation(conversation_id)['contact_id']}"
    )
