import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from baton.app import create_app
from dev.simulator.whatsapp.account import PHONE_NUMBER_ID, VERIFY_TOKEN
from dev.simulator.whatsapp.webhooks import build_message_webhook


@pytest.fixture
def webhook_body():
    content = {"type": "text", "text": {"body": "When are you open?"}}
    return build_message_webhook(
        PHONE_NUMBER_ID, "447700900123", "Priya", int(time.time()), content
    )


def request_handshake(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "0042"}
    return client.get("/webhooks/whatsapp", params=query)


def test_handshake_returns_challenge_as_plain_text(client):
    assert request_handshake(client, VERIFY_TOKEN).text == "0042"


def test_handshake_refuses_wrong_token(client):
    assert request_handshake(client, "wrong").status_code == 403


@pytest.mark.parametrize("headers", [{}, {"X-Hub-Signature-256": "sha256=00"}])
def test_webhook_without_valid_signature_is_refused(client, webhook_body, headers):
    assert (
        client.post("/webhooks/whatsapp", content=webhook_body, headers=headers).status_code == 403
    )


def test_concurrent_duplicate_webhooks_give_one_message_and_one_reply(
    agent_api, whatsapp, worker, webhook_body
):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(whatsapp.post_webhook, [webhook_body] * 4))
    worker.run_jobs()

    [conversation] = agent_api.list_conversations()
    senders = [message["sender"] for message in agent_api.list_messages(conversation["id"])]
    assert [response.status_code for response in responses] == [200] * 4
    assert senders == ["customer", "bot"]


def test_duplicate_webhook_after_restart_gets_no_second_reply(app, whatsapp, worker, webhook_body):
    whatsapp.post_webhook(webhook_body)
    worker.run_jobs()
    whatsapp.server_client = TestClient(create_app(app.state.context))

    response = whatsapp.post_webhook(webhook_body)
    worker.run_jobs()

    assert (response.status_code, len(whatsapp.accepted_messages)) == (200, 1)


@pytest.mark.parametrize("body", [b"", b"[]", b"\xff", b"[" * 5000], ids=len)
def test_signed_body_that_is_not_json_object_is_refused(whatsapp, body):
    assert whatsapp.post_webhook(body).status_code == 422
