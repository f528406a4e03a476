import pytest

from dev.simulator.whatsapp.account import ACCESS_TOKEN

BILLING_PROBLEM_CODE = 131042


@pytest.fixture
def send_reply(agent_api, human_conversation_id, worker):
    def send_reply():
        agent_api.send_message(human_conversation_id, "Until six")
        worker.run_jobs()

    return send_reply


@pytest.fixture
def get_channel_failure(second_agent_api):
    return lambda: second_agent_api.get("/me").json()["workspace"]["whatsapp_failure"]


def test_revoked_token_fails_send_with_reason(
    whatsapp, send_reply, agent_api, human_conversation_id
):
    whatsapp.access_token = "replacement-token"

    send_reply()

    [reply] = agent_api.list_messages(human_conversation_id, sender="agent")
    assert reply["delivery_failure"] == "channel_disconnected"


def test_revoked_token_is_reported_to_every_member(whatsapp, send_reply, get_channel_failure):
    whatsapp.access_token = "replacement-token"

    send_reply()

    assert get_channel_failure() == "channel_disconnected"


def test_outage_pushes_admins_once(whatsapp, send_reply, list_pushes):
    whatsapp.access_token = "replacement-token"

    send_reply()
    send_reply()

    pushes = [push for push in list_pushes() if push["data"]["type"] == "channel_failure"]
    assert [(push["token"], push["title"]) for push in pushes] == [
        ("admin@example.com", "WhatsApp is disconnected")
    ]


def test_accepted_send_ends_token_outage(whatsapp, send_reply, get_channel_failure):
    whatsapp.access_token = "replacement-token"
    send_reply()
    whatsapp.access_token = ACCESS_TOKEN

    send_reply()

    assert get_channel_failure() is None


def test_unreachable_customer_is_not_outage(whatsapp, send_reply, get_channel_failure):
    whatsapp.send_error_codes = [131026]

    send_reply()

    assert get_channel_failure() is None


def test_billing_outage_persists_after_accepted_send(whatsapp, send_reply, get_channel_failure):
    send_reply()
    whatsapp.post_status(whatsapp.accepted_messages[0], "failed", BILLING_PROBLEM_CODE)

    send_reply()

    assert get_channel_failure() == "billing_problem"


def test_billing_outage_persists_after_status_of_earlier_send(
    whatsapp, send_reply, get_channel_failure
):
    send_reply()
    whatsapp.send_error_codes = [BILLING_PROBLEM_CODE]
    send_reply()

    whatsapp.post_status(whatsapp.accepted_messages[0], "read")

    assert get_channel_failure() == "billing_problem"


def test_confirmed_send_ends_billing_outage(whatsapp, send_reply, get_channel_failure):
    whatsapp.send_error_codes = [BILLING_PROBLEM_CODE]
    send_reply()
    send_reply()

    whatsapp.post_status(whatsapp.accepted_messages[0], "sent")

    assert get_channel_failure() is None


def test_repeated_failure_webhook_does_not_restart_outage(
    whatsapp, send_reply, get_channel_failure
):
    send_reply()
    whatsapp.post_status(whatsapp.accepted_messages[0], "failed", BILLING_PROBLEM_CODE)
    send_reply()
    whatsapp.post_status(whatsapp.accepted_messages[1], "sent")

    whatsapp.post_status(whatsapp.accepted_messages[0], "failed", BILLING_PROBLEM_CODE)

    assert get_channel_failure() is None
