"""The routes through which a person or a test acts as a WhatsApp customer."""

from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel

from dev.simulator.whatsapp import account
from dev.simulator.whatsapp.sample_messages import SampleKind, build_sample_content
from dev.simulator.whatsapp.state import TranscriptEntry, WhatsAppDependency, convert_phone_to_wa_id

router = APIRouter(prefix="/whatsapp")


class InboundMessage(BaseModel):
    phone: str
    name: str
    phone_number_id: str = account.PHONE_NUMBER_ID


class InboundText(InboundMessage):
    text: str
    age_seconds: float = 0


class InboundSample(InboundMessage):
    kind: SampleKind


class AutoStatusSetting(BaseModel):
    is_enabled: bool


@router.post("/inbound")
def post_inbound_text(message: InboundText, whatsapp: WhatsAppDependency) -> Response:
    content = {"type": "text", "text": {"body": message.text}}
    response = whatsapp.post_customer_message(
        message.phone_number_id, message.phone, message.name, content, message.age_seconds
    )
    return Response(status_code=response.status_code)


@router.post("/inbound-sample")
def post_inbound_sample(message: InboundSample, whatsapp: WhatsAppDependency) -> Response:
    transcript = get_transcript(message.phone, whatsapp, message.phone_number_id)
    content = build_sample_content(message.kind, transcript)
    if content is None:
        return Response(status_code=HTTPStatus.CONFLICT)
    response = whatsapp.post_customer_message(
        message.phone_number_id, message.phone, message.name, content
    )
    return Response(status_code=response.status_code)


@router.post("/webhook")
async def forward_webhook(request: Request, whatsapp: WhatsAppDependency) -> Response:
    response = await run_in_threadpool(whatsapp.post_webhook, await request.body())
    return Response(response.content, response.status_code)


@router.get("/outbound-messages")
async def list_outbound_messages(
    whatsapp: WhatsAppDependency, phone_number_id: str | None = None
) -> list[dict[str, Any]]:
    return [
        message.body
        for message in whatsapp.accepted_messages
        if phone_number_id in (None, message.phone_number_id)
    ]


@router.get("/transcript")
def get_transcript(
    phone: str, whatsapp: WhatsAppDependency, phone_number_id: str | None = None
) -> list[TranscriptEntry]:
    return [
        entry
        for entry in whatsapp.transcript
        if entry.wa_id == convert_phone_to_wa_id(phone)
        and phone_number_id in (None, entry.phone_number_id)
    ]


@router.put("/send-errors")
async def set_send_error_codes(error_codes: list[int], whatsapp: WhatsAppDependency) -> None:
    whatsapp.send_error_codes = error_codes


@router.put("/auto-status")
async def set_auto_status(setting: AutoStatusSetting, whatsapp: WhatsAppDependency) -> None:
    whatsapp.is_auto_status_enabled = setting.is_enabled
