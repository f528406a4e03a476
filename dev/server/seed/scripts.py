"""Loads and validates `conversations.toml`."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel

from baton.models.message import MessageType
from baton.models.message_codes import DeliveryFailure

MemberLogin = Literal["admin", "agent", "agent2"]


class Attachment(BaseModel, extra="forbid"):
    # A file in `dev/sample_media`.
    sample_name: str
    file_name: str | None = None


class TemplateReference(BaseModel, extra="forbid"):
    name: str
    language: str
    variables: dict[str, str] = {}


class Step(BaseModel, extra="forbid"):
    # The time between this step and seeding.
    age: timedelta
    actor: Literal["customer", "bot"] | MemberLogin
    action: Literal["send", "hand_off", "take_over", "call", "snooze", "close"] = "send"
    # The length of a call or a snooze.
    duration: timedelta = timedelta()

    type: MessageType = MessageType.TEXT
    text: str = ""
    details: dict[str, Any] | None = None
    attachment: Attachment | None = None
    template: TemplateReference | None = None
    # The `text` of an earlier step.
    quoted_text: str | None = None
    reaction: str | None = None
    delivery_failure: DeliveryFailure | None = None


class Script(BaseModel, extra="forbid"):
    # Without it, the contact is named by its phone.
    name: str | None = None
    # Without it, the conversation's source is the web.
    phone: str | None = None
    notes: str = ""
    unread_count: int = 0
    steps: list[Step] = []


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(name).read_text(encoding="utf-8"))


def load_scripts() -> list[Script]:
    return [Script(**item) for item in read_data_file("conversations.toml")["scripts"]]
