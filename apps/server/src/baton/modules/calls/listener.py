"""Receives the provider's events in exactly one of the worker processes.

A second listener would take the event stream from the first, so the listener holds a PostgreSQL
advisory lock. It holds another while its stream is open, which API processes can test.
"""

import psycopg
import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from baton.core.context import AppContext
from baton.core.database import Database
from baton.models.call import Call
from baton.modules.calls.state_machine import apply_leg_status, list_dialed_legs, lock_call
from baton.providers.calls.interface import CallProvider, CallProviderError, LegEvent

LEADER_LOCK_KEY = 8088_0001
CONNECTED_LOCK_KEY = 8088_0002
RECONNECT_DELAY_SECONDS = 1
LOCK_CONNECTION_TIMEOUT_MS = 30_000

logger = structlog.get_logger()


def is_listener_connected(session: Session) -> bool:
    return not session.scalar(select(func.pg_try_advisory_xact_lock_shared(CONNECTED_LOCK_KEY)))


class CallListener:
    def __init__(self, context: AppContext, provider: CallProvider) -> None:
        self._database_url = context.settings.database_url
        self._database = context.database
        self._provider = provider

    def listen_for_events(self) -> None:
        """Run until the stream ends. Return at once if another process is the listener."""
        with psycopg.connect(
            self._database_url,
            autocommit=True,
            # If the network fails, PostgreSQL releases the locks and this process stops listening.
            options=f"-c idle_session_timeout={LOCK_CONNECTION_TIMEOUT_MS}",
            tcp_user_timeout=LOCK_CONNECTION_TIMEOUT_MS,
        ) as lock_connection:
            cursor = lock_connection.execute("SELECT pg_try_advisory_lock(%s)", [LEADER_LOCK_KEY])
            if cursor.fetchone() != (True,):
                return
            try:
                self._consume_stream(lock_connection)
            except CallProviderError as error:
                logger.warning("call_listener_disconnected", error=str(error))
            # Closing the connection would release the locks only after this method has returned.
            lock_connection.execute("SELECT pg_advisory_unlock_all()")

    def _consume_stream(self, lock_connection: psycopg.Connection) -> None:
        with self._provider.open_event_stream() as events:
            reconcile_active_calls(self._database, self._provider)
            lock_connection.execute("SELECT pg_advisory_lock(%s)", [CONNECTED_LOCK_KEY])
            for event in events:
                # Raises if the connection, and therefore each lock, was lost.
                lock_connection.execute("SELECT 1")
                if event:
                    handle_leg_event(self._database, event)


def reconcile_active_calls(database: Database, provider: CallProvider) -> None:
    """Apply each leg's current status, because the provider does not replay missed events."""
    with database.begin() as session:
        calls = session.scalars(select(Call).where(Call.ended_at.is_(None))).all()
    for call in calls:
        for leg in list_dialed_legs(call):
            status = provider.get_leg_status(call.provider_call_id, leg)
            handle_leg_event(database, LegEvent(call.provider_call_id, leg, status))


def handle_leg_event(database: Database, event: LegEvent) -> None:
    with database.begin() as session:
        call_id = session.scalar(
            select(Call.id).where(Call.provider_call_id == event.provider_call_id)
        )
        if call_id:
            apply_leg_status(session, lock_call(session, call_id), event.leg, event.status)
