from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base


class OutboxJob(Base):
    """Unfinished background work. The row is deleted when its job succeeds."""

    __tablename__ = "outbox_job"
    __table_args__ = (
        Index(None, "publish_at", postgresql_where=text("failed_at IS NULL")),
        Index(None, "ordering_key", "id", postgresql_where=text("failed_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[str]
    queue: Mapped[str]
    payload: Mapped[dict[str, Any]]
    # Jobs with the same key run one at a time, in `id` order.
    ordering_key: Mapped[str | None]
    # Set on periodic jobs, so that each has one row however many workers start.
    schedule_key: Mapped[str | None] = mapped_column(unique=True)

    run_at: Mapped[datetime]
    # The time at which the poller next publishes the job to the broker.
    publish_at: Mapped[datetime]
    lease_expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    failed_at: Mapped[datetime | None]
