from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId


class MediaState(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Inbound WhatsApp media is pending until the worker has copied it.
    state: Mapped[MediaState] = mapped_column(default=MediaState.READY)
    storage_key: Mapped[str]
    # The WhatsApp id of inbound media. None for an upload.
    provider_media_id: Mapped[str | None]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(default=0)
    file_name: Mapped[str]
    # Set exactly when there is a thumbnail.
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_s: Mapped[int | None]
    created_at: Mapped[CreatedAt]
