from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, WorkspaceId


class RevisionKind(StrEnum):
    REACTION = auto()
    EDIT = auto()
    DELETION = auto()


class MessageRevision(Base):
    """A reaction, edit or deletion. It is stored because it can arrive twice or in any order."""

    __tablename__ = "message_revision"
    __table_args__ = (Index(None, "contact_id", "target_external_id"),)

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contact.id", ondelete="CASCADE"))
    # Not a foreign key: a revision can arrive before its target.
    target_external_id: Mapped[str]
    kind: Mapped[RevisionKind]
    # True when the business made it in the WhatsApp Business app.
    is_echo: Mapped[bool]
    # The new body of an edit, or the emoji of a reaction, which is empty for a removal.
    text: Mapped[str]
    provider_sent_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
