import mimetypes
import re
import unicodedata
from pathlib import PurePosixPath

from baton.core.clock import get_current_time
from baton.core.text import sanitize_text
from baton.modules.media.formats import UPLOAD_FORMATS

# File systems allow 255 bytes, and an extension can still be appended.
MAX_STEM_SIZE_BYTES = 200
MAX_EXTENSION_LENGTH = 10
DIRECTORY_PATTERN = re.compile(r".*[/\\]", re.DOTALL)
# A bidirectional override can make "fdp.exe" read as "exe.pdf".
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
STEMS_BY_MIME_CATEGORY = {"image": "photo", "video": "video", "audio": "audio"}
# `mimetypes` knows some of these only if the host has a mime.types file.
EXTENSIONS_BY_MIME = {
    **{mime: upload_format.extensions[0] for mime, upload_format in UPLOAD_FORMATS.items()},
    "audio/amr": ".amr",
    "audio/mp4": ".m4a",
    "audio/ogg": ".ogg",
    "image/webp": ".webp",
}


def build_file_name(original_name: str | None, mime: str) -> str:
    """Return `original_name` in a form that is safe to save, or a generated name if it is blank."""
    name = DIRECTORY_PATTERN.sub("", sanitize_text(original_name or ""))
    name = unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub("", name)).strip(" .")
    if not name:
        return generate_file_name(mime)
    path = PurePosixPath(name)
    stem = path.stem.encode()[:MAX_STEM_SIZE_BYTES].decode(errors="ignore")
    return stem + path.suffix[:MAX_EXTENSION_LENGTH]


def generate_file_name(mime: str) -> str:
    stem = STEMS_BY_MIME_CATEGORY.get(mime.partition("/")[0], "document")
    extension = EXTENSIONS_BY_MIME.get(mime) or mimetypes.guess_extension(mime) or ""
    return f"{stem}-{get_current_time():%Y%m%d-%H%M%S}{extension}"
