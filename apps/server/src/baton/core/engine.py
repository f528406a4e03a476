import select
from typing import Any

import psycopg
from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.exc import DisconnectionError

# TCP keepalive detects a lost connection, which otherwise looks like an idle one.
KEEPALIVE_PARAMETERS: dict[str, Any] = {
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        # Prepared statements belong to a connection, so the most recent one is reused first.
        pool_use_lifo=True,
        # Statement parameters hold message text, which must not reach the logs.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC -c jit=off", **KEEPALIVE_PARAMETERS},
    )
    event.listen(engine, "checkout", reject_closed_connection)
    event.listen(engine, "do_execute", execute_statement)
    return engine


def execute_statement(
    cursor: psycopg.Cursor, statement: Any, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Prepare a statement only on request, with the execution option `is_prepared`.

    Preparing halves PostgreSQL's CPU time for a lookup by key. But a prepared statement can get one
    plan for all workspaces and search terms, which makes a search 10 times slower.
    """
    is_prepared = context.execution_options.get("is_prepared", False)
    cursor.execute(statement, parameters, prepare=is_prepared)
    return True


def reject_closed_connection(connection: psycopg.Connection, *_pool_arguments: object) -> None:
    """Replaces `pool_pre_ping`, without its round trip: an idle socket is readable once closed."""
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("the server closed the idle connection")
