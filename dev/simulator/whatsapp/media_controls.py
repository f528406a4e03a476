"""The routes through which the customer sends a file and opens the files of a chat."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile
from pydantic import BaseModel

from dev.simulator.whatsapp import account
from dev.simulator.whatsapp.state import WhatsAppDependency

MESSAGE_TYPES_BY_MIME = {
    "image/jpeg": "image",
    "image/png": "image",
    "image/webp": "sticker",
    "video/mp4": "video",
    "audio/mp4": "audio",
    "audio/mpeg": "audio",
    "audio/ogg": "audio",
}

router = APIRouter(prefix="/whatsapp")


class InboundMedia(BaseModel):
    file: UploadFile
    phone: str
    name: str
    text: str = ""
    phone_number_id: str = account.PHONE_NUMBER_ID


@router.post("/inbound-media")
def post_inbound_media(
    message: Annotated[InboundMedia, Form()], whatsapp: WhatsAppDependency
) -> Response:
    mime = message.file.content_type or "application/octet-stream"
    message_type = MESSAGE_TYPES_BY_MIME.get(mime, "document")
    media = {"id": whatsapp.media.add_file(mime, message.file.file.read()), "mime_type": mime}
    if message.text and message_type not in ("audio", "sticker"):
        media["caption"] = message.text
    if message.file.filename and message_type == "document":
        media["filename"] = message.file.filename
    content = {"type": message_type, message_type: media}
    response = whatsapp.post_customer_message(
        message.phone_number_id, message.phone, message.name, content
    )
    return Response(status_code=response.status_code)


@router.get("/media/{media_id}")
async def get_chat_file(media_id: str, whatsapp: WhatsAppDependency) -> Response:
    file = whatsapp.media.files.get(media_id)
    if file is None:
        return Response(status_code=HTTPStatus.NOT_FOUND)
    return Response(file.content, media_type=file.mime)


@router.put("/media-errors")
async def set_media_error_codes(error_codes: list[int], whatsapp: WhatsAppDependency) -> None:
    whatsapp.media.error_codes = error_codes
