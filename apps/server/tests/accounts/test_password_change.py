import pytest

from dev.server.seed.logins import PASSWORD

PASSWORD_CHANGE = {"current_password": PASSWORD, "new_password": "a new password"}


@pytest.mark.parametrize(
    ("password", "expected_status"), [("a new password", 200), (PASSWORD, 401)]
)
def test_password_change_replaces_password(
    agent_api, submit_credentials, password, expected_status
):
    agent_api.put("/me/password", json=PASSWORD_CHANGE)

    assert submit_credentials("agent@example.com", password).status_code == expected_status


def test_password_change_requires_current_password(agent_api):
    response = agent_api.put("/me/password", json=PASSWORD_CHANGE | {"current_password": "wrong"})

    assert response.json()["code"] == "invalid_credentials"


def test_password_change_revokes_only_other_sessions(agent_api, sign_in_member, team):
    other_phone_api = sign_in_member(team.agent)

    agent_api.put("/me/password", json=PASSWORD_CHANGE)

    assert (agent_api.get("/me").status_code, other_phone_api.get("/me").status_code) == (200, 401)
