from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from baton.core.rate_limits import enforce_rate_limit
from baton.modules.widget import limits
from baton.modules.widget.tokens import decode_visitor_token


@pytest.fixture
def exhaust_limit(database):
    def exhaust_limit(limit, subject):
        for _ in range(limit.max_request_count):
            enforce_rate_limit(database, limit, subject)

    return exhaust_limit


@pytest.fixture
def visitor_id(visitor_api, settings):
    return decode_visitor_token(settings, visitor_api.token).id


@pytest.fixture
def address_subject(team):
    return f"{team.workspace.id}:testclient"


def test_visitor_can_send_20_messages_per_minute(visitor_api):
    statuses = [visitor_api.send_text().status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_message_limit_resets_after_its_interval(visitor_api, visitor_id, exhaust_limit, clock):
    exhaust_limit(limits.MESSAGE_RATE_LIMIT, visitor_id)

    clock.shift(timedelta(seconds=61))

    assert visitor_api.send_text().status_code == 200


def test_new_token_does_not_reset_message_limit_of_address(
    create_visitor, exhaust_limit, address_subject
):
    exhaust_limit(limits.ADDRESS_MESSAGE_RATE_LIMIT, address_subject)

    response = create_visitor().send_text()

    assert response.json()["details"]["limit_name"] == "widget_address_message"


def test_address_can_create_20_visitors_per_hour(client, team):
    path = f"/widget/workspaces/{team.workspace.id}/visitors"

    statuses = [client.post(path).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_visitor_limit_does_not_affect_other_address(app, team, exhaust_limit, address_subject):
    exhaust_limit(limits.VISITOR_RATE_LIMIT, address_subject)
    other_client = TestClient(app, client=("192.0.2.7", 50000))

    assert other_client.post(f"/widget/workspaces/{team.workspace.id}/visitors").status_code == 200


def test_upload_over_visitor_limit_is_not_stored(visitor_api, visitor_id, exhaust_limit, settings):
    exhaust_limit(limits.UPLOAD_RATE_LIMIT, visitor_id)

    response = visitor_api.send_file(b"Hello", "notes.txt")

    assert (response.status_code, settings.media_directory.exists()) == (429, False)


def test_new_token_does_not_reset_upload_limit_of_address(
    create_visitor, exhaust_limit, address_subject
):
    exhaust_limit(limits.ADDRESS_UPLOAD_RATE_LIMIT, address_subject)

    response = create_visitor().send_file(b"Hello", "notes.txt")

    assert response.json()["details"]["limit_name"] == "widget_address_upload"
