"""Loads the rows that events refer to, and queues the frames for this process's sockets."""

import asyncio
from collections.abc import Mapping
from uuid import UUID

from pydantic import BaseModel

from baton.core.database import Database
from baton.core.events import EventReference
from baton.modules.auth.sessions import SESSION_REVOKED_EVENT_TYPE
from baton.modules.realtime.definitions import load_event_definitions
from baton.modules.realtime.registry import CloseCode, SocketRegistry

FramesByMember = dict[UUID, str]


async def forward_events(
    database: Database, registry: SocketRegistry, references: list[EventReference]
) -> None:
    member_ids_by_reference: dict[EventReference, set[UUID]] = {}
    for reference in references:
        if reference.type == SESSION_REVOKED_EVENT_TYPE:
            close_revoked_sockets(registry, reference)
        elif subscribers := registry.list_member_subscribers(reference.workspace_id):
            # Rows are read in their current state, so only the last of equal references is kept.
            member_ids_by_reference.pop(reference, None)
            member_ids_by_reference[reference] = {item.member_id for item in subscribers}
    if member_ids_by_reference:
        batch = await asyncio.to_thread(load_batch_frames, database, member_ids_by_reference)
        for reference, frames in batch.items():
            send_member_frames(registry, reference.workspace_id, frames)
    for conversation_id in {item.conversation_id for item in references if item.conversation_id}:
        await update_visitors(registry, conversation_id)


def close_revoked_sockets(registry: SocketRegistry, reference: EventReference) -> None:
    for subscriber in registry.list_member_subscribers(reference.workspace_id):
        if subscriber.auth_session_id == reference.entity_id:
            subscriber.close_socket(CloseCode.UNAUTHENTICATED)


def send_member_frames(
    registry: SocketRegistry, workspace_id: UUID, frames: FramesByMember
) -> None:
    for subscriber in registry.list_member_subscribers(workspace_id):
        if frame := frames.get(subscriber.member_id):
            subscriber.send_frame(frame)


async def update_visitors(registry: SocketRegistry, conversation_id: UUID) -> None:
    """Visitors get their own state instead of the event, so an internal change sends nothing."""
    if subscribers := registry.list_visitor_subscribers(conversation_id):
        frame = await asyncio.to_thread(subscribers[0].load_state_frame)
        for subscriber in subscribers:
            subscriber.send_state_if_changed(frame)


def load_batch_frames(
    database: Database, member_ids_by_reference: dict[EventReference, set[UUID]]
) -> dict[EventReference, FramesByMember]:
    definitions = load_event_definitions()
    with database.create_autocommit_session() as session:
        return {
            reference: serialize_events(
                definitions[reference.type].load_events(session, reference, member_ids)
            )
            for reference, member_ids in member_ids_by_reference.items()
        }


def serialize_events(events: Mapping[UUID, BaseModel]) -> FramesByMember:
    """Members usually share one event object, which is serialized once."""
    distinct_events = {id(event): event for event in events.values()}
    frames = {object_id: event.model_dump_json() for object_id, event in distinct_events.items()}
    return {member_id: frames[id(event)] for member_id, event in events.items()}
