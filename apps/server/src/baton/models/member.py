from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId

ONLINE_TIMEOUT = timedelta(minutes=5)


class MemberRole(StrEnum):
    ADMIN = auto()
    AGENT = auto()


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class Member(Base):
    __tablename__ = "member"
    __table_args__ = (
        Index(None, "workspace_id"),
        Index(None, "user_id", unique=True, postgresql_where=text("removed_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    display_name: Mapped[str]
    email: Mapped[str]
    role: Mapped[MemberRole]
    callback_phone: Mapped[str | None]
    available: Mapped[bool] = mapped_column(default=True)
    last_active_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # The row outlives a removal, so that history keeps the member's name.
    removed_at: Mapped[datetime | None]

    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_assignments: Mapped[bool] = mapped_column(default=True)

    @property
    def online(self) -> bool:
        if self.last_active_at is None:
            return False
        return datetime.now(UTC) - self.last_active_at < ONLINE_TIMEOUT
