"""Builds and signs Cloud API webhook bodies."""

import hmac
import json
import time
from base64 import b64encode
from typing import Any
from uuid import uuid4

from dev.simulator.whatsapp import account


def generate_message_id() -> str:
    return f"wamid.{b64encode(uuid4().bytes).decode()}"


def build_signature_headers(body: bytes) -> dict[str, str]:
    digest = hmac.digest(account.APP_SECRET.encode(), body, "sha256")
    return {"X-Hub-Signature-256": f"sha256={digest.hex()}", "Content-Type": "application/json"}


def build_webhook(phone_number_id: str, **arrays: list[dict[str, Any]]) -> bytes:
    metadata = {
        "display_phone_number": account.DISPLAY_PHONE_NUMBER,
        "phone_number_id": phone_number_id,
    }
    value = {"messaging_product": "whatsapp", "metadata": metadata, **arrays}
    entry = {"id": account.BUSINESS_ACCOUNT_ID, "changes": [{"field": "messages", "value": value}]}
    return json.dumps({"object": "whatsapp_business_account", "entry": [entry]}).encode()


def build_message_webhook(
    phone_number_id: str, wa_id: str, name: str, timestamp: int, content: dict[str, Any]
) -> bytes:
    """`content` holds the message's `type` and the object that it names."""
    message = {"from": wa_id, "id": generate_message_id(), "timestamp": str(timestamp), **content}
    contact = {"profile": {"name": name}, "wa_id": wa_id}
    return build_webhook(phone_number_id, contacts=[contact], messages=[message])


def build_status_webhook(
    phone_number_id: str,
    message_id: str,
    status: str,
    callback_data: str | None,
    error_code: int | None = None,
) -> bytes:
    item: dict[str, Any] = {
        "id": message_id,
        "status": status,
        "timestamp": str(int(time.time())),
        "biz_opaque_callback_data": callback_data,
    }
    if error_code is not None:
        item["errors"] = [{"code": error_code, "title": "Simulated error"}]
    return build_webhook(phone_number_id, statuses=[item])
