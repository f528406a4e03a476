from sqlalchemy import func, select

from baton.core.engine import create_database_engine

TERMINATION_TIMEOUT_MS = 5000


def test_connection_that_the_server_closed_is_replaced(database_url, engine):
    single_connection_engine = create_database_engine(database_url, pool_size=1)
    with single_connection_engine.connect() as connection:
        closed_pid = connection.scalar(select(func.pg_backend_pid()))
    with engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(closed_pid, TERMINATION_TIMEOUT_MS)))

    with single_connection_engine.connect() as connection:
        current_pid = connection.scalar(select(func.pg_backend_pid()))
    single_connection_engine.dispose()

    assert current_pid != closed_pid
