from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Connection, CursorResult, Engine, Executable
from sqlalchemy.orm import Session

from baton.core.discovery import import_models
from baton.core.events import flush_events
from baton.core.jobs import JobPublisher, list_due_jobs


def execute_without_orm(
    session: Session, statement: Executable, parameters: Mapping[str, Any]
) -> CursorResult[*tuple[Any, ...]]:
    """Select columns for a third less CPU time than `session.execute`."""
    session.flush()
    return session.connection().execute(statement, parameters)


class Database:
    def __init__(self, engine: Engine, job_publisher: JobPublisher) -> None:
        import_models()
        self.engine = engine
        self.job_publisher = job_publisher
        self._prepared_engine = engine.execution_options(is_prepared=True)
        self._autocommit_engine = self._prepared_engine.execution_options(
            isolation_level="AUTOCOMMIT"
        )

    @contextmanager
    def begin(self, is_prepared: bool = False) -> Iterator[Session]:
        """Run one transaction: its events commit with it, and its jobs are published after it.

        `is_prepared` prepares its statements, which must all find their rows by key.
        """
        engine = self._prepared_engine if is_prepared else self.engine
        with Session(engine, expire_on_commit=False) as session, session.begin():
            yield session
            flush_events(session)
        for job in list_due_jobs(session):
            self.job_publisher.publish_job(job.id, job.queue)

    def create_autocommit_session(self) -> Session:
        """Run prepared statements without BEGIN and COMMIT. No event or job is published."""
        return Session(self._autocommit_engine)

    def connect_in_autocommit(self) -> Connection:
        """For a statement that loads no entity, a connection costs half as much as a session."""
        return self._autocommit_engine.connect()
