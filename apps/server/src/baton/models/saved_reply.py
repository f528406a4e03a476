from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from baton.models.base import Base, PrimaryKey, WorkspaceId


class SavedReply(Base):
    __tablename__ = "saved_reply"
    __table_args__ = (UniqueConstraint("workspace_id", "shortcut"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Lower case, without the leading slash.
    shortcut: Mapped[str]
    body: Mapped[str]
