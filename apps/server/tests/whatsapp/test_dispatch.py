from datetime import timedelta
from itertools import permutations
from unittest.mock import Mock

import pytest

from baton.providers.whatsapp.interface import WhatsAppOutcomeUnknownError
from dev.simulator.whatsapp.account import PHONE_NUMBER_ID
from dev.simulator.whatsapp.webhooks import build_status_webhook


@pytest.fixture
def reply(agent_api, human_conversation_id):
    return agent_api.send_message(human_conversation_id, "Until six").json()


@pytest.fixture
def get_delivery(agent_api, reply):
    def get_delivery():
        [message] = agent_api.list_messages(reply["conversation_id"], id=reply["id"])
        return message["delivery"], message["delivery_failure"]

    return get_delivery


def test_accepted_message_is_sent(worker, get_delivery):
    worker.run_jobs()

    assert get_delivery() == ("sent", None)


@pytest.mark.parametrize("statuses", list(permutations(["sent", "delivered", "read"])))
def test_statuses_in_any_order_end_as_read(worker, whatsapp, get_delivery, statuses):
    worker.run_jobs()
    [message] = whatsapp.accepted_messages

    whatsapp.post_status(message, statuses[0])
    whatsapp.post_status(message, statuses[1])
    whatsapp.post_status(message, statuses[2])

    assert get_delivery() == ("read", None)


def test_rate_limited_message_is_retried_before_later_message(
    agent_api, reply, worker, whatsapp, clock, list_sent_texts
):
    whatsapp.send_error_codes = [130429]
    agent_api.send_message(reply["conversation_id"], "See you")
    worker.run_jobs()

    clock.shift(1)
    worker.run_jobs()

    assert list_sent_texts() == ["Until six", "See you"]


def test_permanent_rejection_fails_with_reason(worker, whatsapp, get_delivery):
    whatsapp.send_error_codes = [131026]

    worker.run_jobs()

    assert get_delivery() == ("failed", "recipient_unreachable")


def test_failed_message_does_not_block_later_message(
    agent_api, reply, worker, whatsapp, list_sent_texts
):
    whatsapp.send_error_codes = [131026]
    agent_api.send_message(reply["conversation_id"], "See you")

    worker.run_jobs()

    assert list_sent_texts() == ["See you"]


def test_failed_reply_restores_awaiting_reply(agent_api, reply, worker, whatsapp):
    whatsapp.send_error_codes = [131026]

    worker.run_jobs()

    [question] = agent_api.list_messages(reply["conversation_id"], sender="customer")
    conversation = agent_api.get_conversation(reply["conversation_id"])
    assert conversation["awaiting_reply_since"] == question["created_at"]


def test_explicit_retry_sends_failed_message(agent_api, reply, worker, whatsapp, get_delivery):
    whatsapp.send_error_codes = [131026]
    worker.run_jobs()

    agent_api.post(f"/messages/{reply['id']}/retry")
    worker.run_jobs()

    assert get_delivery() == ("sent", None)


def test_repeated_failure_webhook_does_not_fail_retry(
    agent_api, reply, worker, whatsapp, get_delivery
):
    worker.run_jobs()
    [first_attempt] = whatsapp.accepted_messages
    whatsapp.post_status(first_attempt, "failed", 131026)
    agent_api.post(f"/messages/{reply['id']}/retry")
    worker.run_jobs()

    whatsapp.post_status(first_attempt, "failed", 131026)

    assert get_delivery() == ("sent", None)


def test_window_is_checked_again_at_dispatch(worker, clock, get_delivery):
    clock.shift(timedelta(hours=24))

    worker.run_jobs()

    assert get_delivery() == ("failed", "window_closed")


def test_unknown_outcome_fails_as_not_confirmed(worker, replace_providers, clock, get_delivery):
    replace_providers(whatsapp=Mock(send_message=Mock(side_effect=WhatsAppOutcomeUnknownError)))
    worker.run_jobs()

    clock.shift(60)
    worker.run_jobs()

    assert get_delivery() == ("failed", "not_confirmed")


def test_interrupted_dispatch_is_not_sent_again(reply, worker, replace_providers, clock):
    send_message = Mock(side_effect=SystemExit)
    replace_providers(whatsapp=Mock(send_message=send_message))
    with pytest.raises(SystemExit):
        worker.run_jobs()

    clock.shift(timedelta(hours=1))
    worker.run_jobs()

    assert send_message.call_count == 1


def test_statuses_before_send_response_end_as_read(
    app, whatsapp, worker, replace_providers, get_delivery
):
    client = app.state.context.providers.whatsapp

    def send_message(credentials, message):
        external_id = client.send_message(credentials, message)
        whatsapp.post_status(whatsapp.accepted_messages[0], "read")
        whatsapp.post_status(whatsapp.accepted_messages[0], "delivered")
        whatsapp.post_status(whatsapp.accepted_messages[0], "sent")
        return external_id

    replace_providers(whatsapp=Mock(send_message=send_message))
    worker.run_jobs()

    assert get_delivery() == ("read", None)


def test_status_confirms_unknown_outcome(
    reply, whatsapp, worker, replace_providers, clock, get_delivery
):
    replace_providers(whatsapp=Mock(send_message=Mock(side_effect=WhatsAppOutcomeUnknownError)))
    worker.run_jobs()

    whatsapp.post_webhook(build_status_webhook(PHONE_NUMBER_ID, "wamid.1", "sent", reply["id"]))
    clock.shift(60)
    worker.run_jobs()

    assert get_delivery() == ("sent", None)


def test_fifth_temporary_rejection_fails_message(worker, whatsapp, clock, get_delivery):
    def run_jobs_after(delay_seconds):
        clock.shift(delay_seconds)
        worker.run_jobs()

    whatsapp.send_error_codes = [130429] * 5

    run_jobs_after(0)
    run_jobs_after(1)
    run_jobs_after(4)
    run_jobs_after(16)
    run_jobs_after(64)

    assert get_delivery() == ("failed", "rate_limited")
