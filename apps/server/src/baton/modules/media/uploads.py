"""Receives a multipart upload.

An upload route takes `Request`, not `UploadFile`: FastAPI reads a declared body before it runs
the authentication dependency. The route sets `max_body_size=get_max_body_size(...)`,
`openapi_extra=UPLOAD_OPENAPI_EXTRA` and `responses=describe_errors(*UPLOAD_ERRORS)`.
"""

import shutil
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, BinaryIO
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from baton.core.context import AppContext
from baton.core.errors import InvalidRequestError
from baton.models.media import Media
from baton.modules.media.detection import detect_mime
from baton.modules.media.errors import (
    MediaTooLargeError,
    ResolutionTooHighError,
    UnreadableMediaError,
    UnsupportedMediaTypeError,
)
from baton.modules.media.file_names import build_file_name
from baton.modules.media.formats import MAX_SIZES_BYTES, TEXT_MIME, UPLOAD_FORMATS
from baton.modules.media.processing import extract_metadata, require_sendable_codecs
from baton.modules.media.storage import generate_storage_key, stage_media_files

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_ERRORS = (
    MediaTooLargeError,
    ResolutionTooHighError,
    UnsupportedMediaTypeError,
    UnreadableMediaError,
)
UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "file_name": {"type": "string", "description": "Overrides the name of the file part."},
    },
}
UPLOAD_OPENAPI_EXTRA: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
    }
}


@dataclass(frozen=True)
class UploadPolicy:
    # Applies in addition to the limit of the file's type.
    max_size_bytes: int
    # A file for a customer must have codecs that WhatsApp accepts.
    is_outbound: bool


def get_max_body_size(max_size_bytes: int) -> int:
    return max_size_bytes + MULTIPART_OVERHEAD_BYTES


async def receive_upload(
    request: Request, context: AppContext, workspace_id: UUID, policy: UploadPolicy
) -> Media:
    """Store the `file` field."""
    try:
        async with request.form(max_files=1) as form:
            upload, file_name = form.get("file"), form.get("file_name")
            if not isinstance(upload, UploadFile):
                raise InvalidRequestError("form has no file part", fields={"file": "missing"})
            original_name = file_name if isinstance(file_name, str) else upload.filename
            return await run_in_threadpool(
                store_upload, context, workspace_id, upload.file, original_name, policy
            )
    except ClientDisconnect as error:
        raise InvalidRequestError("upload was cancelled", fields={"file": "missing"}) from error
    except HTTPException as error:
        if error.status_code != HTTPStatus.BAD_REQUEST:
            raise
        raise InvalidRequestError(error.detail, fields={"file": "invalid_multipart"}) from error


def store_upload(
    context: AppContext,
    workspace_id: UUID,
    source: BinaryIO,
    original_name: str | None,
    policy: UploadPolicy,
) -> Media:
    media = Media(workspace_id=workspace_id, storage_key=generate_storage_key(workspace_id))
    with stage_media_files(context.settings, media.storage_key) as files:
        with files.content_path.open("wb") as target:
            shutil.copyfileobj(source, target)
            media.size_bytes = target.tell()
        media.mime = detect_mime(files.content_path)
        require_supported_mime(media)
        require_allowed_size(media, policy.max_size_bytes)
        extract_metadata(media, files)
        # Decoding changes the type of an MP4 file that has no video stream.
        require_supported_mime(media)
        if policy.is_outbound:
            require_sendable_codecs(media, files)
        media.file_name = build_upload_name(original_name, media.mime)
    with context.database.begin() as session:
        session.add(media)
    return media


def require_supported_mime(media: Media) -> None:
    if media.mime not in UPLOAD_FORMATS:
        raise UnsupportedMediaTypeError(f"mime={media.mime} is not one of {list(UPLOAD_FORMATS)}")


def require_allowed_size(media: Media, route_max_size_bytes: int) -> None:
    if media.size_bytes == 0:
        raise UnreadableMediaError("file has size_bytes=0")
    message_type = UPLOAD_FORMATS[media.mime].message_type
    max_size_bytes = min(MAX_SIZES_BYTES[message_type], route_max_size_bytes)
    if media.size_bytes > max_size_bytes:
        raise MediaTooLargeError(
            f"size_bytes={media.size_bytes} exceeds max_size_bytes={max_size_bytes} "
            f"for mime={media.mime}",
            max_size_bytes=max_size_bytes,
        )


def build_upload_name(original_name: str | None, mime: str) -> str:
    """Return a name whose extension matches `mime`, since recipients open a file by extension."""
    name = build_file_name(original_name, mime)
    extensions = UPLOAD_FORMATS[mime].extensions
    if name.lower().endswith(extensions):
        return name
    # HTML, SVG and scripts are text too, and only their extension distinguishes them.
    if mime == TEXT_MIME and "." in name:
        raise UnsupportedMediaTypeError(f"mime={mime} requires a file_name that ends in .txt")
    return name + extensions[0]
