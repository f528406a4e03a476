"""Receives database events and forwards them to this process's sockets, in commit order."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
import structlog
from psycopg import sql

from baton.core.context import AppContext
from baton.core.engine import KEEPALIVE_PARAMETERS
from baton.core.events import EVENT_CHANNEL, EventReference
from baton.modules.realtime.forwarding import forward_events
from baton.modules.realtime.registry import SocketRegistry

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
        context.settings.database_url, autocommit=True, **KEEPALIVE_PARAMETERS
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        registry.listening.set()
        while True:
            # One iteration takes every notification that has arrived, so a backlog is batched.
            references = [
                EventReference.model_validate_json(notification.payload)
                async for notification in connection.notifies(stop_after=1)
            ]
            await forward_events(context.database, registry, references)
