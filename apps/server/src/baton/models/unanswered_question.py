from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, WorkspaceId


class UnansweredQuestion(Base):
    """A customer message that the assistant handed off, until an admin answers or dismisses it."""

    __tablename__ = "unanswered_question"
    __table_args__ = (Index(None, "workspace_id", "created_at"),)

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("message.id", ondelete="CASCADE"), primary_key=True
    )
    workspace_id: Mapped[WorkspaceId]
    # Shared by the messages that ask the same question.
    group_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
