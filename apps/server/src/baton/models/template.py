from datetime import datetime
from typing import Any

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, PrimaryKey, WorkspaceId


class Template(Base):
    """The row outlives the template's deletion on WhatsApp, because messages reference it."""

    __tablename__ = "template"
    __table_args__ = (UniqueConstraint("workspace_id", "external_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    external_id: Mapped[str]
    name: Mapped[str]
    language: Mapped[str]
    category: Mapped[str]
    body: Mapped[str]
    variable_count: Mapped[int]
    approved: Mapped[bool]
    # The `components` array as the Cloud API lists it.
    components: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The start time of the listing that last wrote the row. An earlier listing cannot overwrite it.
    listed_at: Mapped[datetime]
