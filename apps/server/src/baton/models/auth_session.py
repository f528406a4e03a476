from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey


class AuthSession(Base):
    """One sign-in. Deleting the row revokes the token that names it."""

    __tablename__ = "auth_session"

    id: Mapped[PrimaryKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("member.id"), index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
