import pytest
from fastapi.testclient import TestClient

from dev.server.seed.logins import PASSWORD

THROTTLED_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


@pytest.fixture
def post_for_distinct_emails(app):
    """Posts `count` requests from THROTTLED_ADDRESS, and returns their statuses."""

    def post_for_distinct_emails(path, count, **fields):
        client = TestClient(app, client=(THROTTLED_ADDRESS, 50000))
        bodies = [{"email": f"user{index}@example.com", **fields} for index in range(count)]
        return [client.post(path, json=body).status_code for body in bodies]

    return post_for_distinct_emails


def test_sign_in_failures_are_throttled_across_emails(post_for_distinct_emails):
    assert post_for_distinct_emails("/auth/login", 101, password="wrong") == [401] * 100 + [429]


def test_throttled_sign_in_address_does_not_affect_another(app, team, post_for_distinct_emails):
    post_for_distinct_emails("/auth/login", 100, password="wrong")

    client = TestClient(app, client=(OTHER_ADDRESS, 50000))
    response = client.post("/auth/login", json={"email": "agent@example.com", "password": PASSWORD})

    assert response.status_code == 200


def test_reset_requests_are_throttled_across_emails(post_for_distinct_emails):
    assert post_for_distinct_emails("/auth/password-resets", 31) == [204] * 30 + [429]


def test_throttled_reset_address_does_not_affect_another(app, post_for_distinct_emails):
    post_for_distinct_emails("/auth/password-resets", 30)

    client = TestClient(app, client=(OTHER_ADDRESS, 50000))
    response = client.post("/auth/password-resets", json={"email": "agent@example.com"})

    assert response.status_code == 204
