from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.models.base import Base, PrimaryKey, WorkspaceId
from baton.models.contact import Contact
from baton.models.message import MessageSender
from baton.models.workspace import Workspace

REPLY_WINDOW = timedelta(hours=24)
# As trailing index columns, they let a filter with few matches skip rows without reading the table.
FILTER_COLUMNS = ("source", "mode")


class ConversationSource(StrEnum):
    WHATSAPP = auto()
    WEB = auto()


class ConversationStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    CLOSED = auto()


class ConversationMode(StrEnum):
    BOT = auto()
    HUMAN = auto()


class Conversation(Base):
    __tablename__ = "conversation"
    __table_args__ = (
        UniqueConstraint("contact_id", "source"),
        Index("ix_conversation_inbox", "workspace_id", "last_message_at", "id", *FILTER_COLUMNS),
        Index(
            "ix_conversation_status",
            "workspace_id",
            "status",
            "last_message_at",
            "id",
            *FILTER_COLUMNS,
        ),
        Index(
            "ix_conversation_assignee",
            "workspace_id",
            "assignee_member_id",
            "last_message_at",
            "id",
            "status",
            *FILTER_COLUMNS,
        ),
        Index(
            "ix_conversation_open_assignment",
            "workspace_id",
            "assignee_member_id",
            postgresql_where=text("status <> 'closed' AND assignee_member_id IS NOT NULL"),
        ),
        Index(
            "ix_conversation_awaiting_reply",
            "workspace_id",
            "awaiting_reply_since",
            "id",
            "assignee_member_id",
            "status",
            *FILTER_COLUMNS,
            postgresql_where=text("awaiting_reply_since IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contact.id"))
    source: Mapped[ConversationSource]

    status: Mapped[ConversationStatus] = mapped_column(default=ConversationStatus.OPEN)
    mode: Mapped[ConversationMode] = mapped_column(default=ConversationMode.BOT)
    assignee_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("member.id"))
    awaiting_reply_since: Mapped[datetime | None]
    snoozed_until: Mapped[datetime | None]
    # True from a failed send until a member sends or retries a message.
    has_failed_delivery: Mapped[bool] = mapped_column(default=False)

    last_message_at: Mapped[datetime]
    last_message_id: Mapped[UUID | None]
    last_message_sender: Mapped[MessageSender | None]
    last_message_member_id: Mapped[UUID | None]
    last_preview: Mapped[str] = mapped_column(default="")

    last_customer_message_id: Mapped[UUID | None]
    # Provider time, which starts the reply window.
    last_customer_message_at: Mapped[datetime | None]
    # Arrival time, which is comparable with `ReadMark.last_read_at`.
    last_customer_message_created_at: Mapped[datetime | None]

    workspace: Mapped[Workspace] = relationship()
    contact: Mapped[Contact] = relationship()

    @property
    def is_window_open(self) -> bool:
        if self.source is ConversationSource.WEB:
            return True
        if self.last_customer_message_at is None:
            return False
        return datetime.now(UTC) - self.last_customer_message_at < REPLY_WINDOW

    @property
    def is_assistant_active(self) -> bool:
        return self.mode is ConversationMode.BOT and self.workspace.assistant_enabled
