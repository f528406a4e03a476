from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base


class ReadMark(Base):
    __tablename__ = "read_mark"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("member.id"), primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"), primary_key=True)
    last_read_at: Mapped[datetime]
