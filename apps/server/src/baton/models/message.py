from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.models.base import Base, PrimaryKey, WorkspaceId
from baton.models.media import Media
from baton.models.message_codes import DeliveryFailure, SystemEventKind


class MessageSender(StrEnum):
    CUSTOMER = auto()
    BOT = auto()
    AGENT = auto()
    # An event, or automatic text for the customer that is not a reply, such as a handoff notice.
    SYSTEM = auto()


class MessageType(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    VIDEO = auto()
    DOCUMENT = auto()
    AUDIO = auto()
    STICKER = auto()
    LOCATION = auto()
    CONTACTS = auto()
    ORDER = auto()
    UNSUPPORTED = auto()
    TEMPLATE = auto()
    EVENT = auto()
    NOTE = auto()


# These types never reach the customer, the widget, the assistant or the inbox preview.
INTERNAL_MESSAGE_TYPES = (MessageType.EVENT, MessageType.NOTE)


class DeliveryStatus(StrEnum):
    """Declared in ascending order: a status is replaced only by a later one."""

    PENDING = auto()
    SENT = auto()
    FAILED = auto()
    DELIVERED = auto()
    READ = auto()


class Message(Base):
    __tablename__ = "message"
    __table_args__ = (
        Index("ix_message_history", "conversation_id", "created_at", "id"),
        Index(
            "ix_message_unread",
            "conversation_id",
            "created_at",
            postgresql_where=text("sender = 'customer'"),
        ),
        Index(
            "ix_message_awaiting_assistant",
            "conversation_id",
            postgresql_where=text("is_awaiting_assistant"),
        ),
        Index(
            None,
            "workspace_id",
            "external_id",
            unique=True,
            postgresql_where=text("external_id IS NOT NULL"),
        ),
        Index(None, "media_id", postgresql_where=text("media_id IS NOT NULL")),
        Index(None, "quoted_message_id", postgresql_where=text("quoted_message_id IS NOT NULL")),
        Index(
            None,
            "workspace_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"))
    sender: Mapped[MessageSender]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("member.id"))
    external_id: Mapped[str | None]
    # Taken under the conversation lock, so it orders history, cursors and read marks.
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    provider_sent_at: Mapped[datetime | None]

    type: Mapped[MessageType]
    body: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("template.id"))
    # Structured content that depends on `type`; `MessageDetails` is its schema.
    details: Mapped[dict[str, Any] | None]
    event_kind: Mapped[SystemEventKind | None]
    quoted_message_id: Mapped[UUID | None] = mapped_column(ForeignKey("message.id"))
    # True when the provider names a quoted message that is not stored.
    is_quote_unavailable: Mapped[bool] = mapped_column(default=False)
    reaction: Mapped[str | None]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    is_awaiting_assistant: Mapped[bool] = mapped_column(default=False)

    delivery: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.DELIVERED)
    delivery_failure: Mapped[DeliveryFailure | None]
    # The `external_id` of each attempt that failed before an explicit retry.
    previous_external_ids: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    provider_error_code: Mapped[int | None]
    # Committed before the provider call: a job that finds it set must not send again.
    dispatch_started_at: Mapped[datetime | None]
    dispatch_attempt_count: Mapped[int] = mapped_column(default=0)

    media: Mapped[Media | None] = relationship()
    quoted_message: Mapped["Message | None"] = relationship(remote_side="Message.id", viewonly=True)
