"""Receives database events and forwards them to this process's sockets, in commit order."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from psycopg import sql

from baton.core.context import AppContext
from baton.core.database import Database
from baton.core.events import EVENT_CHANNEL, EventReference
from baton.modules.auth.sessions import SESSION_REVOKED_EVENT_TYPE
from baton.modules.realtime.definitions import load_event_definitions
from baton.modules.realtime.registry import CloseCode, SocketRegistry

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_listener(context: AppContext) -> AsyncIterator[SocketRegistry]:
    registry = SocketRegistry()
    listener_task = asyncio.create_task(maintain_listener(context, registry))
    try:
        yield registry
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task


async def maintain_listener(context: AppContext, registry: SocketRegistry) -> None:
    while True:
        try:
            await listen_for_events(context, registry)
        except Exception:
            logger.exception("event_listener_failed")
        # PostgreSQL does not replay missed events, so every client must reconnect and refetch.
        registry.listening.clear()
        registry.close_all_sockets()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_for_events(context: AppContext, registry: SocketRegistry) -> None:
    async with await psycopg.AsyncConnection.connect(
        context.settings.database_url,
        autocommit=True,
        # TCP keepalive detects a lost connection, which otherwise looks like an idle one.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        registry.listening.set()
        async for notification in connection.notifies():
            reference = EventReference.model_validate_json(notification.payload)
            await forward_event(context.database, registry, reference)
            if reference.conversation_id:
                await update_visitors(registry, reference.conversation_id)


async def forward_event(
    database: Database, registry: SocketRegistry, reference: EventReference
) -> None:
    subscribers = registry.list_member_subscribers(reference.workspace_id)
    if reference.type == SESSION_REVOKED_EVENT_TYPE:
        for subscriber in subscribers:
            if subscriber.auth_session_id == reference.entity_id:
                subscriber.close_socket(CloseCode.UNAUTHENTICATED)
    elif subscribers:
        member_ids = {subscriber.member_id for subscriber in subscribers}
        frames = await asyncio.to_thread(load_frames, database, reference, member_ids)
        for subscriber in subscribers:
            if subscriber.member_id in frames:
                subscriber.send_frame(frames[subscriber.member_id])


async def update_visitors(registry: SocketRegistry, conversation_id: UUID) -> None:
    """Visitors get their own state instead of the event, so an internal change sends nothing."""
    if subscribers := registry.list_visitor_subscribers(conversation_id):
        frame = await asyncio.to_thread(subscribers[0].load_state_frame)
        for subscriber in subscribers:
            subscriber.send_state_if_changed(frame)


def load_frames(
    database: Database, reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, str]:
    definition = load_event_definitions()[reference.type]
    with database.begin() as session:
        events = definition.load_events(session, reference, member_ids)
    return {member_id: event.model_dump_json() for member_id, event in events.items()}
