from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from baton.modules.widget import queries
from baton.modules.widget.origins import normalize_origin


@pytest.fixture
def add_origin(admin_api):
    return lambda origin: admin_api.post("/channels/web/allowed-origins", json={"origin": origin})


@pytest.mark.parametrize(
    ("address", "expected_origin"),
    [
        ("shop.example.com", "https://shop.example.com"),
        ("HTTPS://Shop.Example.com:443/cart?item=1#top", "https://shop.example.com"),
        ("example.com/?next=https://other.example", "https://example.com"),
        ("http://example.com:8080/", "http://example.com:8080"),
        ("localhost:3000", "http://localhost:3000"),
        ("münchen.example", "https://xn--mnchen-3ya.example"),
    ],
)
def test_address_is_normalized_to_origin(address, expected_origin):
    assert normalize_origin(address) == expected_origin


@pytest.mark.parametrize(
    "address", ["my shop", "shop", "*.example.com", "ftp://example.com", "ana@example.com"]
)
def test_invalid_address_is_refused(add_origin, address):
    assert list(add_origin(address).json()["details"]["fields"]) == ["origin"]


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("https://example.com", 200),
        ("https://www.example.com", 200),
        ("http://example.com", 403),
        ("https://shop.example.com", 403),
        ("https://example.com.other.example", 403),
        ("null", 403),
        ("", 403),
    ],
)
def test_only_listed_origin_is_served(add_origin, client, team, origin, expected_status):
    add_origin("example.com")

    response = client.get(f"/widget/workspaces/{team.workspace.id}", headers={"Origin": origin})

    assert response.status_code == expected_status


def test_restriction_applies_to_existing_tokens(visitor_api, add_origin):
    add_origin("other.example.com")

    assert visitor_api.send_text().json()["code"] == "origin_not_allowed"


def test_removing_last_origin_allows_every_origin(visitor_api, add_origin, admin_api):
    [row] = add_origin("other.example.com").json()["allowed_origins"]

    admin_api.delete(f"/channels/web/allowed-origins/{row['id']}")

    assert visitor_api.send_text().status_code == 200


def test_same_website_is_listed_once(add_origin):
    add_origin("example.com")

    rows = add_origin("https://www.example.com/shop").json()["allowed_origins"]

    assert [row["origin"] for row in rows] == ["https://example.com"]


def test_origin_over_limit_is_refused(add_origin):
    statuses = [add_origin(f"shop{index}.example.com").status_code for index in range(21)]

    assert statuses == [200] * 20 + [409]


def test_agent_cannot_add_origin(agent_api):
    response = agent_api.post("/channels/web/allowed-origins", json={"origin": "example.com"})

    assert response.status_code == 403


def test_origin_of_other_workspace_cannot_be_removed(add_origin, other_workspace_api):
    [row] = add_origin("example.com").json()["allowed_origins"]

    response = other_workspace_api.delete(f"/channels/web/allowed-origins/{row['id']}")

    assert response.status_code == 404


def test_preflight_allows_authorization_header(client):
    headers = {
        "Origin": "https://shop.example.com",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization, content-type",
    }

    assert client.options("/widget/messages", headers=headers).status_code == 200


@pytest.mark.parametrize(("text_length", "expected_status"), [(1, 200), (0, 422), (300_000, 413)])
def test_response_has_cors_header(visitor_api, text_length, expected_status):
    response = visitor_api.send_text("a" * text_length)

    assert response.status_code == expected_status
    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_server_error_has_cors_header(app, visitor_api, monkeypatch):
    monkeypatch.setattr(queries, "list_messages", Mock(side_effect=RuntimeError))
    client = TestClient(app, raise_server_exceptions=False)

    response = client.get("/widget/messages", headers=visitor_api.headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (500, "*")


def test_member_route_has_no_cors_header(agent_api):
    response = agent_api.get("/me", headers={"Origin": "https://shop.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
