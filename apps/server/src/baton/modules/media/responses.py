"""File responses for media that the caller is already authorized to read. They support Range."""

from typing import Any

from fastapi.responses import FileResponse

from baton.core.errors import NotFoundError
from baton.core.settings import Settings
from baton.models.media import Media
from baton.modules.media.storage import get_media_files

INLINE_MIME_PREFIXES = ("image/", "video/", "audio/")
FILE_HEADERS = {"X-Content-Type-Options": "nosniff", "Cache-Control": "private, max-age=86400"}
BINARY_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The file", "content": BINARY_CONTENT},
    206: {"description": "The requested range", "content": BINARY_CONTENT},
}


def build_file_response(settings: Settings, media: Media) -> FileResponse:
    path = get_media_files(settings, media.storage_key).content_path
    if not path.exists():
        raise NotFoundError(f"media_id={media.id} with state={media.state} has no file")
    is_inline = media.mime.startswith(INLINE_MIME_PREFIXES)
    return FileResponse(
        path,
        # `media_type` would declare every text file as UTF-8.
        headers={**FILE_HEADERS, "Content-Type": media.mime},
        filename=media.file_name,
        content_disposition_type="inline" if is_inline else "attachment",
    )


def build_thumbnail_response(settings: Settings, media: Media) -> FileResponse:
    path = get_media_files(settings, media.storage_key).thumbnail_path
    if not path.exists():
        raise NotFoundError(f"media_id={media.id} with mime={media.mime} has no thumbnail")
    return FileResponse(path, headers=FILE_HEADERS, media_type="image/webp")
