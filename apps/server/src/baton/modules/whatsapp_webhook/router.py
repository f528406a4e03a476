import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response
from fastapi.responses import PlainTextResponse

from baton.core.context import ContextDependency
from baton.core.errors import ForbiddenError, describe_errors
from baton.core.settings import Settings
from baton.modules.whatsapp_webhook.service import process_webhook

# The Cloud API sends at most 3 MB.
MAX_WEBHOOK_SIZE_BYTES = 4 * 1024 * 1024

# More threads only contend for the GIL, and a burst would take every thread and connection from
# the members' requests and the socket events.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="webhook")

router = APIRouter(
    prefix="/webhooks/whatsapp", tags=["webhooks"], responses=describe_errors(ForbiddenError)
)


def verify_signature(settings: Settings, body: bytes, signature: str) -> None:
    if settings.whatsapp_app_secret is None:
        raise ForbiddenError("WHATSAPP_APP_SECRET is not set")
    digest = hmac.digest(settings.whatsapp_app_secret.get_secret_value().encode(), body, "sha256")
    if not hmac.compare_digest(signature.encode(), f"sha256={digest.hex()}".encode()):
        raise ForbiddenError("X-Hub-Signature-256 does not match the request body")


@router.get("", response_class=PlainTextResponse)
async def verify_whatsapp_subscription(
    context: ContextDependency,
    mode: Annotated[str, Query(alias="hub.mode")] = "",
    verify_token: Annotated[str, Query(alias="hub.verify_token")] = "",
    challenge: Annotated[str, Query(alias="hub.challenge")] = "",
) -> str:
    expected_token = context.settings.whatsapp_verify_token
    if expected_token is None:
        raise ForbiddenError("WHATSAPP_VERIFY_TOKEN is not set")
    is_token_valid = hmac.compare_digest(
        verify_token.encode(), expected_token.get_secret_value().encode()
    )
    if mode != "subscribe" or not is_token_valid:
        raise ForbiddenError("hub.mode or hub.verify_token is incorrect")
    return challenge


@router.post("", response_class=Response, max_body_size=MAX_WEBHOOK_SIZE_BYTES)
async def receive_whatsapp_webhook(
    request: Request,
    context: ContextDependency,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    body = await request.body()
    verify_signature(context.settings, body, signature)
    await asyncio.wrap_future(executor.submit(copy_context().run, process_webhook, context, body))
