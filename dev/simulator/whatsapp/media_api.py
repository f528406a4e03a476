"""The media routes of the Graph API, with the real API's types and limits."""

from hashlib import sha256
from typing import Annotated, Any, Literal

import filetype
from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile
from pydantic import BaseModel
from starlette.convertors import StringConvertor, register_url_convertor

from dev.simulator.whatsapp.graph_api import (
    INVALID_PARAMETER_CODE,
    GraphApiError,
    require_access_token,
)
from dev.simulator.whatsapp.media_store import MEDIA_ID_PREFIX, MediaStore
from dev.simulator.whatsapp.state import WhatsAppDependency

MEGABYTE = 1024 * 1024
MEDIA_REJECTED_CODE = 131053
MAX_SIZES_BYTES = {
    "image/jpeg": 5 * MEGABYTE,
    "image/png": 5 * MEGABYTE,
    "video/mp4": 16 * MEGABYTE,
    "text/plain": 100 * MEGABYTE,
    "application/pdf": 100 * MEGABYTE,
    "application/msword": 100 * MEGABYTE,
    "application/vnd.ms-excel": 100 * MEGABYTE,
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": 100 * MEGABYTE,
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": 100 * MEGABYTE,
}


class UploadForm(BaseModel):
    messaging_product: Literal["whatsapp"]
    type: str
    file: UploadFile


class MediaIdConvertor(StringConvertor):
    """Media and phone numbers share the path `/{id}`, so the id's prefix selects the route."""

    regex = rf"{MEDIA_ID_PREFIX}\d+"


register_url_convertor("media_id", MediaIdConvertor())
router = APIRouter(prefix="/graph", dependencies=[Depends(require_access_token)])


def raise_simulated_error(media: MediaStore) -> None:
    if media.error_codes:
        raise GraphApiError(media.error_codes.pop(0), "simulated error")


@router.post("/{phone_number_id}/media")
async def upload_media(
    form: Annotated[UploadForm, Form()], whatsapp: WhatsAppDependency
) -> dict[str, str]:
    raise_simulated_error(whatsapp.media)
    mime, content = form.type, await form.file.read()
    if mime not in MAX_SIZES_BYTES or mime != form.file.content_type:
        raise GraphApiError(INVALID_PARAMETER_CODE, f"type={mime} is not supported")
    if len(content) > MAX_SIZES_BYTES[mime]:
        raise GraphApiError(MEDIA_REJECTED_CODE, f"size={len(content)} is too large for {mime}")
    if mime.startswith(("image/", "video/")) and filetype.guess_mime(content) != mime:
        raise GraphApiError(MEDIA_REJECTED_CODE, f"content does not match type={mime}")
    return {"id": whatsapp.media.add_file(mime, content)}


@router.get("/{media_id:media_id}")
async def get_media_location(
    media_id: str, request: Request, whatsapp: WhatsAppDependency
) -> dict[str, Any]:
    raise_simulated_error(whatsapp.media)
    file = whatsapp.media.files.get(media_id)
    if file is None:
        raise GraphApiError(INVALID_PARAMETER_CODE, f"media_id={media_id} does not exist")
    return {
        "messaging_product": "whatsapp",
        "id": media_id,
        "url": str(request.url_for("download_media", media_id=media_id)),
        "mime_type": file.mime,
        "sha256": sha256(file.content).hexdigest(),
        "file_size": len(file.content),
    }


@router.get("/{media_id:media_id}/content")
async def download_media(media_id: str, whatsapp: WhatsAppDependency) -> Response:
    file = whatsapp.media.files[media_id]
    if whatsapp.media.truncated_download_count:
        whatsapp.media.truncated_download_count -= 1
        return Response(file.content[:-1], media_type=file.mime)
    return Response(file.content, media_type=file.mime)
