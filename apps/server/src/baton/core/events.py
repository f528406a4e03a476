"""Publishes realtime events through PostgreSQL NOTIFY, in the writing transaction."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import text
from sqlalchemy.orm import Session

EVENT_CHANNEL = "baton_events"
PENDING_EVENTS_KEY = "pending_events"
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class EventReference(BaseModel):
    """NOTIFY aborts the transaction at 8,000 bytes, so the payload holds ids only."""

    model_config = ConfigDict(frozen=True)

    type: str
    workspace_id: UUID
    conversation_id: UUID | None = None
    # The row that changed, when it is not the conversation.
    entity_id: UUID | None = None


@dataclass(frozen=True)
class EventDefinition:
    """One type of socket event. A module lists its definitions in `events.EVENTS`."""

    event_type: str
    schema: type[BaseModel]
    # Takes the ids of the connected members, and returns the event for each recipient among them.
    load_events: Callable[[Session, EventReference, set[UUID]], Mapping[UUID, BaseModel]]


def publish_event(session: Session, reference: EventReference) -> None:
    """Send `reference` when the transaction commits. PostgreSQL merges identical payloads."""
    session.info.setdefault(PENDING_EVENTS_KEY, []).append(reference)


def flush_events(session: Session) -> None:
    references: list[EventReference] = session.info.pop(PENDING_EVENTS_KEY, [])
    if references:
        payloads = [reference.model_dump_json() for reference in references]
        parameters = {"channel": EVENT_CHANNEL, "payloads": payloads}
        session.connection().execute(NOTIFY_STATEMENT, parameters)
