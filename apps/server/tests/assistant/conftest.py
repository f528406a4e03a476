import pytest


@pytest.fixture
def save_knowledge(admin_api):
    return lambda knowledge, **fields: admin_api.patch(
        "/workspace", json={"assistant_knowledge": knowledge, **fields}
    )
