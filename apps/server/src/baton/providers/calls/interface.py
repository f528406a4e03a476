from collections.abc import Iterator
from contextlib import AbstractContextManager
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol

RING_TIMEOUT_SECONDS = 30
STREAM_IDLE_INTERVAL_SECONDS = 5


class CallLeg(StrEnum):
    AGENT = auto()
    CUSTOMER = auto()


class LegStatus(StrEnum):
    RINGING = auto()
    ANSWERED = auto()
    BUSY = auto()
    UNREACHABLE = auto()
    # Hung up, rejected or not answered in time.
    ENDED = auto()


@dataclass(frozen=True)
class LegEvent:
    provider_call_id: str
    leg: CallLeg
    status: LegStatus


# Yields None after at most `STREAM_IDLE_INTERVAL_SECONDS` without an event.
LegEventStream = Iterator[LegEvent | None]


class CallProviderError(Exception):
    """A request or the event stream failed. A failed dial request may still ring the phone."""


class CallProvider(Protocol):
    def dial_agent(self, provider_call_id: str, phone: str) -> None: ...

    def dial_customer(self, provider_call_id: str, phone: str) -> None: ...

    def bridge_call(self, provider_call_id: str) -> None:
        """Connect the two answered legs. Idempotent."""
        ...

    def end_call(self, provider_call_id: str) -> None:
        """Hang up both legs and release the bridge. Idempotent."""
        ...

    def get_leg_status(self, provider_call_id: str, leg: CallLeg) -> LegStatus: ...

    def open_event_stream(self) -> AbstractContextManager[LegEventStream]:
        """Events that occur while no stream is open are lost."""
        ...
