from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base


class AutomationSettings(Base):
    """A workspace without a row has every automation off."""

    __tablename__ = "automation_settings"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspace.id"), primary_key=True)
    away_message_enabled: Mapped[bool]
    away_message: Mapped[str]
    business_hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    assignment_enabled: Mapped[bool]
    reminder_enabled: Mapped[bool]
    reminder_minutes: Mapped[int]
    window_warning_enabled: Mapped[bool]
    idle_close_enabled: Mapped[bool]
    idle_close_hours: Mapped[int]


class AutomationKind(StrEnum):
    AWAY_MESSAGE = auto()
    ASSIGNEE_REMINDER = auto()
    ADMIN_REMINDER = auto()
    WINDOW_WARNING = auto()
    IDLE_CLOSE = auto()


class AutomationRun(Base):
    """The latest run of one automation in one conversation."""

    __tablename__ = "automation_run"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"), primary_key=True)
    kind: Mapped[AutomationKind] = mapped_column(primary_key=True)
    # Identifies the cause, such as the start of a wait. An automation runs once per value.
    trigger_at: Mapped[datetime]
    executed_at: Mapped[datetime]
