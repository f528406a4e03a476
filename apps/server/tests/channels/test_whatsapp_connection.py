from unittest.mock import Mock

import pytest

from baton.providers.whatsapp.interface import WhatsAppOutcomeUnknownError
from dev.simulator.whatsapp.account import (
    ACCESS_TOKEN,
    BUSINESS_ACCOUNT_ID,
    PHONE_NUMBER_ID,
    UNCONNECTED_PHONE_NUMBER_ID,
)

REFUSED_CREDENTIALS = [
    ({"access_token": "expired-token"}, "access_token_rejected"),
    ({"access_token": "line\nbreak"}, "invalid_request"),
    ({"business_account_id": "42"}, "business_account_not_found"),
    ({"business_account_id": "../me"}, "invalid_request"),
    ({"phone_number_id": "42"}, "phone_number_not_found"),
]


def connect_whatsapp(api, **fields):
    body = {
        "phone_number_id": UNCONNECTED_PHONE_NUMBER_ID,
        "business_account_id": BUSINESS_ACCOUNT_ID,
        "access_token": ACCESS_TOKEN,
    }
    return api.put("/channels/whatsapp", json=body | fields)


def get_connection(api):
    return api.get("/channels/whatsapp").json()["connection"]


def test_connecting_stores_verified_number(admin_api):
    connect_whatsapp(admin_api)

    assert get_connection(admin_api) == {
        "phone_number_id": UNCONNECTED_PHONE_NUMBER_ID,
        "business_account_id": BUSINESS_ACCOUNT_ID,
        "display_phone_number": "+1 202-555-0100",
        "verified_name": "Fernhill Coffee",
        "failure": None,
        "last_received_at": None,
    }


def test_connecting_subscribes_app_to_account(admin_api, whatsapp):
    connect_whatsapp(admin_api)

    assert whatsapp.subscribed_account_ids == {BUSINESS_ACCOUNT_ID}


def test_connecting_synchronizes_templates(admin_api, worker):
    connect_whatsapp(admin_api)

    worker.run_jobs()

    assert admin_api.get("/templates").json()["items"] != []


def test_response_omits_access_token(admin_api):
    response = connect_whatsapp(admin_api, access_token=f" {ACCESS_TOKEN}\n")

    assert (response.status_code, "token" in response.text) == (200, False)


@pytest.mark.parametrize(("fields", "expected_code"), REFUSED_CREDENTIALS)
def test_refused_credentials_return_error_code(admin_api, fields, expected_code):
    assert connect_whatsapp(admin_api, **fields).json()["code"] == expected_code


@pytest.mark.parametrize("fields", [fields for fields, _code in REFUSED_CREDENTIALS])
def test_refused_credentials_keep_current_connection(admin_api, fields):
    connect_whatsapp(admin_api, **fields)

    assert get_connection(admin_api)["phone_number_id"] == PHONE_NUMBER_ID


def test_unreachable_whatsapp_is_reported(admin_api, replace_providers):
    client = Mock(find_phone_number=Mock(side_effect=WhatsAppOutcomeUnknownError))
    replace_providers(whatsapp=client)

    assert connect_whatsapp(admin_api).json()["code"] == "verification_unavailable"


def test_number_of_another_workspace_is_refused(team, other_workspace_api):
    response = connect_whatsapp(other_workspace_api, phone_number_id=PHONE_NUMBER_ID)

    assert (response.status_code, response.json()["code"]) == (409, "phone_number_in_use")


def test_disconnecting_frees_number(admin_api, other_workspace_api):
    admin_api.delete("/channels/whatsapp")

    assert connect_whatsapp(other_workspace_api, phone_number_id=PHONE_NUMBER_ID).status_code == 200


def test_agent_cannot_connect(agent_api):
    assert connect_whatsapp(agent_api).status_code == 403


def test_check_detects_revoked_token(admin_api, whatsapp):
    whatsapp.access_token = "replacement-token"

    response = admin_api.post("/channels/whatsapp/check")

    assert response.json()["connection"]["failure"] == "channel_disconnected"


def test_new_token_ends_outage(admin_api, whatsapp):
    whatsapp.access_token = "replacement-token"
    admin_api.post("/channels/whatsapp/check")

    connect_whatsapp(admin_api, phone_number_id=PHONE_NUMBER_ID, access_token="replacement-token")

    assert get_connection(admin_api)["failure"] is None


def test_channel_reports_last_customer_message(admin_api, receive_text):
    [message] = admin_api.list_messages(receive_text())

    assert get_connection(admin_api)["last_received_at"] == message["created_at"]


def test_channel_has_webhook_address(admin_api, settings):
    channel = admin_api.get("/channels/whatsapp").json()

    assert channel["webhook_url"] == f"{settings.public_url}/webhooks/whatsapp"
