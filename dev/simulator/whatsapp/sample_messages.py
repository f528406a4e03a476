"""What the simulator's customer can send besides text and files."""

from typing import Any, Literal

from dev.simulator.whatsapp.state import TranscriptEntry

SampleKind = Literal[
    "location", "contacts", "order", "button", "unsupported", "reaction", "edit", "revoke"
]

EDITED_MESSAGE = {"type": "text", "text": {"body": "Are you open on Saturday?"}}
LOCATION = {
    "latitude": 51.4545,
    "longitude": -2.5879,
    "name": "Harbourside Studios",
    "address": "12 Example Quay, Bristol",
}
CONTACT_CARD = {
    "name": {"formatted_name": "Devin Arlow"},
    "org": {"company": "Harbourside Studios"},
    "phones": [{"phone": "+44 7700 900111", "wa_id": "447700900111"}],
    "emails": [{"email": "devin@example.com"}],
}
ORDER = {
    "catalog_id": "500000000000001",
    "text": "Ground for filter, please.",
    "product_items": [
        {"product_retailer_id": "HOUSE-250G", "quantity": 2, "item_price": 8.5, "currency": "GBP"},
        {"product_retailer_id": "TRAVEL-CUP", "quantity": 1, "item_price": 14, "currency": "GBP"},
    ],
}


def build_sample_content(
    kind: SampleKind, transcript: list[TranscriptEntry]
) -> dict[str, Any] | None:
    """Return None when `transcript` has no target for a reaction, edit or deletion."""
    content_by_kind: dict[SampleKind, Any] = {
        "location": LOCATION,
        "contacts": [CONTACT_CARD],
        "order": ORDER,
        "button": {"text": "Yes, continue", "payload": "CONTINUE"},
        "unsupported": {"type": "poll"},
    }
    for entry in transcript:
        if not entry.is_inbound:
            content_by_kind["reaction"] = {"message_id": entry.message_id, "emoji": "👍"}
        elif entry.content["type"] == "text":
            target = {"original_message_id": entry.message_id}
            content_by_kind["edit"] = {**target, "message": EDITED_MESSAGE}
            content_by_kind["revoke"] = target
    return {"type": kind, kind: content_by_kind[kind]} if kind in content_by_kind else None
