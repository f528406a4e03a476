from uuid import UUID

from baton.core.schemas import ResponseModel
from baton.models.media import MediaState


class MediaResponse(ResponseModel):
    id: UUID
    state: MediaState
    mime: str
    size_bytes: int
    file_name: str
    width: int | None
    height: int | None
    duration_s: int | None
