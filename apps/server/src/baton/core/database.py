from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from baton.core.discovery import import_models
from baton.core.events import flush_events
from baton.core.jobs import JobPublisher, list_due_jobs


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold message text, which must not reach the logs.
        hide_parameters=True,
        # A prepared statement switches to a generic plan, which makes search 10 times slower.
        connect_args={"prepare_threshold": None, "options": "-c timezone=UTC -c jit=off"},
    )


class Database:
    def __init__(self, engine: Engine, job_publisher: JobPublisher) -> None:
        import_models()
        self.engine = engine
        self.job_publisher = job_publisher
        self._autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Run one transaction: its events commit with it, and its jobs are published after it."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
            flush_events(session)
        for job in list_due_jobs(session):
            self.job_publisher.publish_job(job.id, job.queue)

    def create_autocommit_session(self) -> Session:
        """Save the BEGIN and COMMIT round trips. The session publishes no events or jobs."""
        return Session(self._autocommit_engine)
