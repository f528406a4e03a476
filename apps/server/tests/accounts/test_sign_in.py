from datetime import timedelta

import pytest

from dev.server.seed.accounts import create_user
from dev.server.seed.logins import PASSWORD


@pytest.mark.parametrize("email", ["admin@example.com", "  Admin@Example.COM "])
def test_sign_in_token_identifies_member(client, team, email):
    token = client.post("/auth/login", json={"email": email, "password": PASSWORD}).json()["token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert account["member"]["display_name"] == "Maya Okafor"


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("admin@example.com", "wrong"),
        ("admin@example.com", "密" * 100),
        ("nobody@example.com", PASSWORD),
    ],
)
def test_wrong_credentials_return_401(client, team, email, password):
    response = client.post("/auth/login", json={"email": email, "password": password})

    assert (response.status_code, response.json()["message"]) == (
        401,
        "Email or password is incorrect",
    )


def test_user_without_membership_gets_403(client, database):
    with database.begin() as session:
        create_user(session, "noworkspace@example.com")

    response = client.post(
        "/auth/login", json={"email": "noworkspace@example.com", "password": PASSWORD}
    )

    assert (response.status_code, response.json()["message"]) == (
        403,
        "This account has no workspace",
    )


def test_invalid_field_is_named_in_error_details(client):
    response = client.post("/auth/login", json={"email": "maya", "password": PASSWORD})

    assert (response.status_code, list(response.json()["details"]["fields"])) == (422, ["email"])


def test_sign_out_revokes_token(agent_api):
    agent_api.post("/auth/logout")

    assert agent_api.get("/me").status_code == 401


def test_token_expires_after_90_days(agent_api, clock):
    clock.shift(timedelta(days=91))

    assert agent_api.get("/me").status_code == 401
