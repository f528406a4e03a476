import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import ASGIApp

from baton.core.body_limit import BodyLimitErrorMiddleware
from baton.core.context import AppContext
from baton.core.discovery import import_module_files
from baton.core.error_handlers import register_error_handlers
from baton.core.errors import InvalidRequestError, describe_errors
from baton.core.request_logging import RequestLoggingMiddleware
from baton.modules.realtime.listener import run_event_listener
from baton.modules.realtime.openapi import describe_socket_protocol
from baton.modules.widget.middleware import WidgetMiddleware

# Routes that accept larger bodies set their own `max_body_size`.
DEFAULT_MAX_BODY_SIZE_BYTES = 256 * 1024
# At the default of 700, 1,000 open sockets cause a pause of 0.2 s every few seconds.
GARBAGE_COLLECTION_THRESHOLD = 20_000


class BatonApp(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # `add_middleware` would leave 413 and 500 responses without CORS and request id headers.
        app = BodyLimitErrorMiddleware(super().build_middleware_stack())
        return RequestLoggingMiddleware(WidgetMiddleware(app))


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_listener(app.state.context) as socket_registry:
        app.state.socket_registry = socket_registry
        yield


def create_app(context: AppContext) -> FastAPI:
    app = BatonApp(
        title="Baton",
        version=version("baton"),
        lifespan=lifespan,
        max_body_size=DEFAULT_MAX_BODY_SIZE_BYTES,
        responses=describe_errors(InvalidRequestError),
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    register_error_handlers(app)
    for module in import_module_files("router"):
        app.include_router(module.router)
    describe_socket_protocol(app)
    # Full collections would otherwise traverse every imported module, pausing all requests.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    return app
