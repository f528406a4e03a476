from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId


class CallState(StrEnum):
    DIALING_AGENT = auto()
    AGENT_ANSWERED = auto()
    DIALING_CUSTOMER = auto()
    CONNECTED = auto()
    COMPLETED = auto()
    FAILED = auto()


class CallFailure(StrEnum):
    AGENT_NO_ANSWER = auto()
    AGENT_BUSY = auto()
    AGENT_UNREACHABLE = auto()
    CUSTOMER_NO_ANSWER = auto()
    CUSTOMER_BUSY = auto()
    CUSTOMER_UNREACHABLE = auto()
    CANCELLED = auto()
    PROVIDER_ERROR = auto()


class Call(Base):
    __tablename__ = "call"
    __table_args__ = (
        # A member has at most one active call.
        Index(None, "member_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        Index(None, "conversation_id"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("member.id"))
    # Chosen and committed before dialing, because an event can precede the provider's response.
    provider_call_id: Mapped[str] = mapped_column(unique=True)
    agent_phone: Mapped[str]
    customer_phone: Mapped[str]

    state: Mapped[CallState] = mapped_column(default=CallState.DIALING_AGENT)
    failure: Mapped[CallFailure | None]
    # The call fails if it is still in `state` at this time.
    state_expires_at: Mapped[datetime | None]
    # Each is committed before its provider request: a job that finds it set must not dial again.
    agent_dialed_at: Mapped[datetime | None]
    customer_dialed_at: Mapped[datetime | None]

    started_at: Mapped[CreatedAt]
    connected_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    duration_s: Mapped[int | None]
