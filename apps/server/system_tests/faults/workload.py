"""Customers and an agent who repeat each request until it is acknowledged."""

import time
from contextlib import suppress
from random import Random
from uuid import uuid4

import httpx2

from dev.server.processes import wait_until
from dev.simulator.whatsapp import webhooks
from dev.simulator.whatsapp.account import PHONE_NUMBER_ID

CUSTOMER_COUNT = 120
MESSAGES_PER_CUSTOMER = 10
MAX_MESSAGE_DELAY_SECONDS = 12
DUPLICATE_PROBABILITY = 0.3


class Workload:
    def __init__(self, api_urls, token):
        self._api_urls = api_urls
        self._headers = {"Authorization": f"Bearer {token}"}
        self._client = httpx2.Client(
            timeout=30, trust_env=False, limits=httpx2.Limits(max_keepalive_connections=0)
        )
        self._random = Random(0)
        self.acknowledged_texts = []

    def send_until_acknowledged(self, method, path, **options):
        responses = []

        def attempt_request():
            with suppress(httpx2.TransportError):
                url = self._random.choice(self._api_urls) + path
                responses.append(self._client.request(method, url, **options))
            return responses and not responses[-1].is_server_error

        wait_until(attempt_request, f"path={path} was acknowledged", timeout_seconds=120)
        return responses[-1].raise_for_status()

    def post_with_duplicate(self, path, **options):
        self.send_until_acknowledged("POST", path, **options)
        if self._random.random() < DUPLICATE_PROBABILITY:
            self.send_until_acknowledged("POST", path, **options)

    def post_webhook(self, body):
        self.post_with_duplicate(
            "/webhooks/whatsapp", content=body, headers=webhooks.build_signature_headers(body)
        )

    def post_reordered_statuses(self, message):
        callback_data = message.body["biz_opaque_callback_data"]
        for status in self._random.sample(["sent", "delivered"], 2):
            self.post_webhook(
                webhooks.build_status_webhook(PHONE_NUMBER_ID, message.id, status, callback_data)
            )

    def run_customer(self, customer_index):
        """The agent answers two of every three customers, and the assistant the third."""
        wa_id = f"447700900{customer_index:03}"
        for message_index in range(MESSAGES_PER_CUSTOMER):
            time.sleep(self._random.uniform(0, MAX_MESSAGE_DELAY_SECONDS))
            text = f"question {customer_index}-{message_index}"
            # Random timestamps make the arrival order differ from the provider's order.
            timestamp = int(time.time()) - self._random.randrange(600)
            content = {"type": "text", "text": {"body": text}}
            self.post_webhook(
                webhooks.build_message_webhook(
                    PHONE_NUMBER_ID, wa_id, "Customer", timestamp, content
                )
            )
            self.acknowledged_texts.append(text)
            if customer_index % 3:
                self.send_agent_reply(wa_id, f"reply {customer_index}-{message_index}")

    def send_agent_reply(self, wa_id, text):
        page = self.send_until_acknowledged(
            "GET", "/conversations", params={"search_query": wa_id}, headers=self._headers
        ).json()
        body = {"id": str(uuid4()), "type": "text", "body": text}
        self.post_with_duplicate(
            f"/conversations/{page['items'][0]['id']}/messages", json=body, headers=self._headers
        )
        self.acknowledged_texts.append(text)
