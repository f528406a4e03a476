import re
import time
from dataclasses import dataclass, field
from typing import Annotated, Any

import httpx2
from fastapi import Depends, Request

from dev.simulator.whatsapp import account, webhooks
from dev.simulator.whatsapp.media_store import MediaStore
from dev.simulator.whatsapp.sample_templates import build_sample_templates
from dev.simulator.whatsapp.template_rules import render_template_text

REPLY_WINDOW_SECONDS = 24 * 60 * 60


@dataclass(frozen=True)
class AcceptedMessage:
    id: str
    phone_number_id: str
    body: dict[str, Any]


@dataclass(frozen=True)
class TranscriptEntry:
    message_id: str
    phone_number_id: str
    wa_id: str
    is_inbound: bool
    content: dict[str, Any]


def convert_phone_to_wa_id(phone: str) -> str:
    return re.sub(r"\D", "", phone).removeprefix("00")


@dataclass
class FakeWhatsApp:
    """The state of the fake Cloud API, and the webhooks that it sends to the server."""

    server_client: httpx2.Client
    access_token: str = account.ACCESS_TOKEN
    is_auto_status_enabled: bool = True
    # Each send request fails with the first of these codes, which is then removed.
    send_error_codes: list[int] = field(default_factory=list)
    templates: list[dict[str, Any]] = field(default_factory=build_sample_templates)
    phone_number_ids: set[str] = field(
        default_factory=lambda: {account.PHONE_NUMBER_ID, account.UNCONNECTED_PHONE_NUMBER_ID}
    )
    subscribed_account_ids: set[str] = field(default_factory=set)
    read_message_ids: list[str] = field(default_factory=list)
    accepted_messages: list[AcceptedMessage] = field(default_factory=list)
    media: MediaStore = field(default_factory=MediaStore)
    transcript: list[TranscriptEntry] = field(default_factory=list)
    last_inbound_timestamps: dict[tuple[str, str], int] = field(default_factory=dict)

    def post_webhook(self, body: bytes) -> httpx2.Response:
        self.media.add_sample_files(body)
        headers = webhooks.build_signature_headers(body)
        return self.server_client.post("/webhooks/whatsapp", content=body, headers=headers)

    def post_customer_message(
        self,
        phone_number_id: str,
        phone: str,
        name: str,
        content: dict[str, Any],
        age_seconds: float = 0,
    ) -> httpx2.Response:
        wa_id = convert_phone_to_wa_id(phone)
        timestamp = int(time.time() - age_seconds)
        key = (phone_number_id, wa_id)
        self.last_inbound_timestamps[key] = max(timestamp, self.last_inbound_timestamps.get(key, 0))
        message = {"id": webhooks.generate_message_id(), **content}
        self.transcript.append(
            TranscriptEntry(message["id"], phone_number_id, wa_id, is_inbound=True, content=content)
        )
        return self.post_webhook(
            webhooks.build_message_webhook(phone_number_id, wa_id, name, timestamp, message)
        )

    def post_status(
        self, message: AcceptedMessage, status: str, error_code: int | None = None
    ) -> httpx2.Response:
        callback_data = message.body.get("biz_opaque_callback_data")
        return self.post_webhook(
            webhooks.build_status_webhook(
                message.phone_number_id, message.id, status, callback_data, error_code
            )
        )

    def accept_message(self, phone_number_id: str, body: dict[str, Any]) -> AcceptedMessage:
        message = AcceptedMessage(webhooks.generate_message_id(), phone_number_id, body)
        self.accepted_messages.append(message)
        wa_id = convert_phone_to_wa_id(body.get("to", ""))
        if "template" in body:
            body = body | {"text": {"body": render_template_text(self.templates, body["template"])}}
        self.transcript.append(
            TranscriptEntry(message.id, phone_number_id, wa_id, is_inbound=False, content=body)
        )
        return message

    def is_window_closed(self, phone_number_id: str, phone: str) -> bool:
        """A customer who has not written since the simulator started counts as reachable."""
        timestamp = self.last_inbound_timestamps.get(
            (phone_number_id, convert_phone_to_wa_id(phone))
        )
        return timestamp is not None and time.time() - timestamp >= REPLY_WINDOW_SECONDS


async def get_fake_whatsapp(request: Request) -> FakeWhatsApp:
    whatsapp: FakeWhatsApp = request.app.state.whatsapp
    return whatsapp


WhatsAppDependency = Annotated[FakeWhatsApp, Depends(get_fake_whatsapp)]
