import pytest
from sqlalchemy import func, select, text

from baton.core.engine import create_database_engine

TERMINATION_TIMEOUT_MS = 5000
# psycopg would prepare a statement after 5 executions.
EXECUTION_COUNT = 10


@pytest.fixture
def single_connection_engine(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    yield engine
    engine.dispose()


def count_prepared_statements(engine):
    with engine.connect() as connection:
        for number in range(EXECUTION_COUNT):
            connection.execute(select(func.abs(number)))
        statement = text("SELECT count(*) FROM pg_prepared_statements WHERE statement ~ :pattern")
        return connection.scalar(statement, {"pattern": "abs"})


def test_repeated_statement_is_not_prepared_by_default(single_connection_engine):
    assert count_prepared_statements(single_connection_engine) == 0


def test_statement_is_prepared_on_request(single_connection_engine):
    engine = single_connection_engine.execution_options(is_prepared=True)

    assert count_prepared_statements(engine) == 1


def test_connection_that_the_server_closed_is_replaced(single_connection_engine, engine):
    with single_connection_engine.connect() as connection:
        closed_pid = connection.scalar(select(func.pg_backend_pid()))
    with engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(closed_pid, TERMINATION_TIMEOUT_MS)))

    with single_connection_engine.connect() as connection:
        current_pid = connection.scalar(select(func.pg_backend_pid()))

    assert current_pid != closed_pid
