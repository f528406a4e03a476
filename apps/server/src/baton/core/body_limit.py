from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from baton.core.error_handlers import build_status_response


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(scope=message).get("content-type") != "application/json"
    )


class BodyLimitErrorMiddleware:
    """Converts the 413 of `max_body_size` to JSON. Starlette sends it past exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or is_plain_text_refusal(message)
            if not is_refused:
                await send(message)

        await self._app(scope, receive, send_unless_refused)
        if is_refused:
            response = build_status_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "request body exceeds max_body_size"
            )
            await response(scope, receive, send)
