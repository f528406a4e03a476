import json
import secrets
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

MEDIA_ID_PREFIX = "30000000"
SAMPLE_DIRECTORY = Path(__file__).parents[2] / "sample_media"
SAMPLE_NAMES_BY_MIME = {
    "image/jpeg": "photo.jpg",
    "image/webp": "sticker.webp",
    "video/mp4": "video.mp4",
    "audio/ogg": "voice-note.ogg",
    "application/pdf": "document.pdf",
}


@dataclass(frozen=True)
class StoredFile:
    mime: str
    content: bytes


@dataclass
class MediaStore:
    """The files of the fake Cloud API, by media id."""

    files: dict[str, StoredFile] = field(default_factory=dict)
    # Each upload or URL request fails with the first of these codes, which is then removed.
    error_codes: list[int] = field(default_factory=list)
    # This many downloads return truncated content.
    truncated_download_count: int = 0

    def add_file(self, mime: str, content: bytes) -> str:
        media_id = f"{MEDIA_ID_PREFIX}{secrets.randbelow(10**12):012}"
        self.files[media_id] = StoredFile(mime, content)
        return media_id

    def add_sample_files(self, webhook_body: bytes) -> None:
        """Give each unknown media id in a webhook the sample file of its MIME type."""
        with suppress(ValueError, RecursionError):
            json.loads(webhook_body, object_hook=self._add_sample_file)

    def _add_sample_file(self, json_object: dict[str, Any]) -> None:
        mime = str(json_object.get("mime_type")).partition(";")[0]
        if "id" in json_object and mime in SAMPLE_NAMES_BY_MIME:
            content = (SAMPLE_DIRECTORY / SAMPLE_NAMES_BY_MIME[mime]).read_bytes()
            self.files.setdefault(str(json_object["id"]), StoredFile(mime, content))
