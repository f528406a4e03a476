from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId


class NotificationKind(StrEnum):
    MESSAGE = auto()
    HANDOFF = auto()
    ASSIGNMENT = auto()
    DELIVERY_FAILURE = auto()
    MENTION = auto()
    REMINDER = auto()
    CHANNEL_FAILURE = auto()


class Notification(Base):
    """One alert, delivered to its recipients as a realtime event and as a push."""

    __tablename__ = "notification"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    recipient_member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    kind: Mapped[NotificationKind]
    conversation_id: Mapped[UUID | None] = mapped_column(ForeignKey("conversation.id"))
    message_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
