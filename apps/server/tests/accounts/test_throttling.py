from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.server.seed.logins import PASSWORD


@pytest.fixture
def repeat_sign_in(app, team):
    """Returns the status of each attempt."""

    def repeat_sign_in(count, password, email="agent@example.com", address="192.0.2.1"):
        client = TestClient(app, client=(address, 50000))
        body = {"email": email, "password": password}
        with ThreadPoolExecutor(6) as executor:
            responses = executor.map(lambda _: client.post("/auth/login", json=body), range(count))
        return sorted(response.status_code for response in responses)

    return repeat_sign_in


@pytest.mark.parametrize("email", ["agent@example.com", "nobody@example.com"])
def test_failures_are_throttled_alike_for_known_and_unknown_emails(repeat_sign_in, email):
    assert repeat_sign_in(12, "wrong", email) == [401] * 10 + [429] * 2


def test_successful_sign_ins_are_not_counted(repeat_sign_in):
    assert repeat_sign_in(110, PASSWORD) == [200] * 110


@pytest.mark.parametrize(("address", "expected_status"), [("192.0.2.1", 429), ("192.0.2.2", 200)])
def test_lockout_applies_to_failing_address(repeat_sign_in, address, expected_status):
    repeat_sign_in(10, "wrong", address="192.0.2.1")

    assert repeat_sign_in(1, PASSWORD, address=address) == [expected_status]


def test_failures_from_several_addresses_lock_account(repeat_sign_in):
    repeat_sign_in(10, "wrong", address="192.0.2.1")
    repeat_sign_in(10, "wrong", address="192.0.2.2")
    repeat_sign_in(10, "wrong", address="192.0.2.3")
    repeat_sign_in(10, "wrong", address="192.0.2.4")
    repeat_sign_in(10, "wrong", address="192.0.2.5")

    assert repeat_sign_in(1, PASSWORD, address="192.0.2.6") == [429]


def test_lockout_ends_after_15_minutes(repeat_sign_in, clock):
    repeat_sign_in(10, "wrong")

    clock.shift(timedelta(minutes=15))

    assert repeat_sign_in(1, PASSWORD) == [200]


def test_password_reset_ends_lockout(repeat_sign_in, client, receive_link, submit_link_form):
    repeat_sign_in(10, "wrong")

    client.post("/auth/password-resets", json={"email": "agent@example.com"})
    submit_link_form(receive_link(), "a new password")

    assert repeat_sign_in(1, "a new password") == [200]


def test_password_change_is_throttled(agent_api):
    body = {"current_password": "wrong", "new_password": "a new password"}

    statuses = [agent_api.put("/me/password", json=body).status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


def test_password_guesses_on_invitation_are_throttled(
    other_workspace_api, team, receive_link, submit_link_form
):
    other_workspace_api.post("/invitations", json={"email": "agent@example.com"})
    link = receive_link()

    statuses = [submit_link_form(link, "a wrong password").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


@pytest.mark.parametrize("email", ["agent@example.com", "nobody@example.com"])
def test_reset_requests_are_throttled_alike_for_known_and_unknown_emails(client, team, email):
    statuses = [
        client.post("/auth/password-resets", json={"email": email}).status_code for _ in range(6)
    ]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize("path", ["/join", "/reset-password"])
def test_invalid_link_tokens_are_throttled(client, path):
    statuses = [client.post(f"{path}?token=guess").status_code for _ in range(31)]

    assert statuses == [404] * 30 + [429]
