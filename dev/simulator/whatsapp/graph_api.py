"""The Graph API routes that the production WhatsApp client calls."""

import asyncio
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, BackgroundTasks, Depends, Header, Request
from fastapi.responses import JSONResponse

from dev.simulator.whatsapp.state import AcceptedMessage, FakeWhatsApp, WhatsAppDependency
from dev.simulator.whatsapp.template_rules import find_template_error_code

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
# Smaller than the sample listing, so that every sync follows a cursor.
MAX_TEMPLATE_PAGE_SIZE = 5
STATUS_DELAY_SECONDS = 0.5
INVALID_PARAMETER_CODE = 100
INVALID_TOKEN_CODE = 190
WINDOW_CLOSED_CODE = 131047


class GraphApiError(Exception):
    def __init__(self, code: int, message: str) -> None:
        super().__init__(message)
        self.code = code


async def handle_graph_api_error(_request: Request, error: GraphApiError) -> JSONResponse:
    status = HTTPStatus.UNAUTHORIZED if error.code == INVALID_TOKEN_CODE else HTTPStatus.BAD_REQUEST
    body = {"message": f"(#{error.code}) {error}", "type": "OAuthException", "code": error.code}
    return JSONResponse({"error": body}, status)


async def require_access_token(
    whatsapp: WhatsAppDependency, authorization: Annotated[str, Header()] = ""
) -> None:
    if authorization != f"Bearer {whatsapp.access_token}":
        raise GraphApiError(INVALID_TOKEN_CODE, "access token is invalid")


router = APIRouter(prefix="/graph", dependencies=[Depends(require_access_token)])


@router.post("/{phone_number_id}/messages")
async def send_message(
    phone_number_id: str,
    body: dict[str, Any],
    whatsapp: WhatsAppDependency,
    background_tasks: BackgroundTasks,
) -> dict[str, Any]:
    if body.get("status") == "read":
        whatsapp.read_message_ids.append(body["message_id"])
        return {"success": True}
    if whatsapp.send_error_codes:
        raise GraphApiError(whatsapp.send_error_codes.pop(0), "simulated error")
    validate_message(whatsapp, phone_number_id, body)
    message = whatsapp.accept_message(phone_number_id, body)
    if whatsapp.is_auto_status_enabled:
        background_tasks.add_task(post_success_statuses, whatsapp, message)
    return {"messaging_product": "whatsapp", "messages": [{"id": message.id}]}


@router.get("/{business_account_id}/message_templates")
async def list_templates(
    request: Request, whatsapp: WhatsAppDependency, limit: int = 25, after: int = 0
) -> dict[str, Any]:
    end_index = after + min(limit, MAX_TEMPLATE_PAGE_SIZE)
    paging: dict[str, Any] = {"cursors": {"before": str(after), "after": str(end_index)}}
    if end_index < len(whatsapp.templates):
        paging["next"] = str(request.url.include_query_params(after=end_index))
    return {"data": whatsapp.templates[after:end_index], "paging": paging}


def validate_message(whatsapp: FakeWhatsApp, phone_number_id: str, body: dict[str, Any]) -> None:
    if not (body.get("to", "").startswith("+") or body.get("recipient")):
        raise GraphApiError(
            INVALID_PARAMETER_CODE, "to must start with +, or recipient must be set"
        )
    if body["type"] == "text" and not 0 < len(body["text"]["body"]) <= MAX_TEXT_LENGTH:
        raise GraphApiError(
            INVALID_PARAMETER_CODE, f"text.body must have 1 to {MAX_TEXT_LENGTH} characters"
        )
    if body["type"] in ("image", "video", "document"):
        validate_media_object(whatsapp, body[body["type"]])
    if body["type"] == "template" and (
        error_code := find_template_error_code(whatsapp.templates, body["template"])
    ):
        raise GraphApiError(error_code, "template or its parameters are invalid")
    if body["type"] != "template" and whatsapp.is_window_closed(
        phone_number_id, body.get("to", "")
    ):
        raise GraphApiError(WINDOW_CLOSED_CODE, "the customer last wrote over 24 hours ago")


def validate_media_object(whatsapp: FakeWhatsApp, media: dict[str, Any]) -> None:
    if media.get("id") not in whatsapp.media.files:
        raise GraphApiError(INVALID_PARAMETER_CODE, "id must name an uploaded file")
    if len(media.get("caption", "")) > MAX_CAPTION_LENGTH:
        raise GraphApiError(
            INVALID_PARAMETER_CODE, f"caption must have at most {MAX_CAPTION_LENGTH} characters"
        )


async def post_success_statuses(whatsapp: FakeWhatsApp, message: AcceptedMessage) -> None:
    for status in ("sent", "delivered", "read"):
        await asyncio.sleep(STATUS_DELAY_SECONDS)
        await asyncio.to_thread(whatsapp.post_status, message, status)
