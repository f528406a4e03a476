from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, PrimaryKey, WorkspaceId


class ConversationPeriod(Base):
    """The interval from one opening of a conversation to its closing."""

    __tablename__ = "conversation_period"
    __table_args__ = (
        Index(None, "conversation_id", "opened_at"),
        Index(None, "workspace_id", "opened_at"),
        Index(None, "workspace_id", "first_agent_reply_at"),
        Index(None, "workspace_id", "closed_at"),
        Index(
            "ix_conversation_period_current",
            "conversation_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"))
    opened_at: Mapped[datetime]
    # Set by the first agent message, if no customer message precedes it in the period.
    is_opened_by_business: Mapped[bool] = mapped_column(server_default=text("false"))
    first_assistant_reply_at: Mapped[datetime | None]
    # The first time at which a customer message needed a reply from a member.
    first_agent_needed_at: Mapped[datetime | None]
    first_agent_reply_at: Mapped[datetime | None]
    first_agent_reply_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("member.id"))
    closed_at: Mapped[datetime | None]
    closed_by_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("member.id"))
