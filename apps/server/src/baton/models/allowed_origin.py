from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from baton.models.base import Base, PrimaryKey, WorkspaceId


class AllowedOrigin(Base):
    """A website that may embed the widget. A workspace without rows allows every website."""

    __tablename__ = "allowed_origin"
    __table_args__ = (UniqueConstraint("workspace_id", "origin"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    origin: Mapped[str]
