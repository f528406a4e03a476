from dataclasses import dataclass
from typing import Literal, Protocol

HANDOFF_TOKEN = "HANDOFF"
ASSISTANT_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class ChatTurn:
    role: Literal["customer", "business"]
    text: str


@dataclass(frozen=True)
class AssistantRequest:
    knowledge: str
    # Oldest first. The last turn is the customer message to answer.
    turns: list[ChatTurn]


class AssistantError(Exception):
    """The assistant produced no usable reply."""


class AssistantTimeoutError(AssistantError):
    """The assistant did not reply within `ASSISTANT_TIMEOUT_SECONDS`."""


class Assistant(Protocol):
    def generate_reply(self, request: AssistantRequest) -> str:
        """Return the reply text or `HANDOFF_TOKEN`; raise `AssistantError` on failure."""
        ...
