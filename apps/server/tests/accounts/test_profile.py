import pytest

from dev.server.seed.logins import PASSWORD

PASSWORD_CHANGE = {"current_password": PASSWORD, "new_password": "a new password"}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("display_name", "  Jonas L. ", "Jonas L."),
        ("callback_phone", "+1 (202) 555-0143", "+12025550143"),
        ("callback_phone", "0044 7700 900123", "+447700900123"),
        ("callback_phone", None, None),
        ("available", False, False),
        ("notify_messages", False, False),
        ("notify_assignments", False, False),
    ],
)
def test_profile_field_is_stored(agent_api, field_name, value, expected_value):
    agent_api.patch("/me", json={field_name: value})

    assert agent_api.get("/me").json()["member"][field_name] == expected_value


def test_omitted_callback_phone_is_unchanged(agent_api):
    profile = agent_api.patch("/me", json={"available": False}).json()

    assert profile["callback_phone"] == "+447700900457"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("display_name", "  "), ("callback_phone", "07700 900123"), ("role", "admin")],
)
def test_invalid_profile_field_is_named(agent_api, field_name, value):
    response = agent_api.patch("/me", json={field_name: value})

    assert list(response.json()["details"]["fields"]) == [field_name]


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
