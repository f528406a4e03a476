from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId
from baton.models.member import Member, MemberRole
from baton.models.workspace import Workspace


class Invitation(Base):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("workspace_id", "email"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    inviter_member_id: Mapped[UUID] = mapped_column(ForeignKey("member.id"))
    email: Mapped[str]
    role: Mapped[MemberRole]
    token_hash: Mapped[str] = mapped_column(unique=True)
    has_failed_delivery: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    workspace: Mapped[Workspace] = relationship()
    inviter: Mapped[Member] = relationship()
