from collections.abc import Callable, Coroutine
from datetime import timedelta
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from baton.core.client_address import get_client_address
from baton.core.context import get_database
from baton.core.rate_limits import (
    RateLimit,
    RateLimitedError,
    enforce_rate_limit,
    require_rate_limit_capacity,
)
from baton.modules.auth.link_tokens import InvalidLinkError
from baton.modules.link_pages.rendering import render_page

INVALID_LINK_LIMIT = RateLimit("invalid_links_by_address", 30, timedelta(minutes=15))

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


async def serve_link_page(request: Request, handle_request: RouteHandler) -> Response:
    database, address = await get_database(request), get_client_address(request)
    await run_in_threadpool(require_rate_limit_capacity, database, {INVALID_LINK_LIMIT: address})
    try:
        return await handle_request(request)
    except InvalidLinkError:
        await run_in_threadpool(enforce_rate_limit, database, INVALID_LINK_LIMIT, address)
        return render_page("invalid_link", HTTPStatus.NOT_FOUND)


class LinkPageRoute(APIRoute):
    """Throttles invalid tokens, and answers those errors with a page in place of JSON."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await serve_link_page(request, handle_request)
            except RateLimitedError:
                return render_page("rate_limited", HTTPStatus.TOO_MANY_REQUESTS)

        return handle_page_request
