from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for other transactions that hold `key`, and hold it until this transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
