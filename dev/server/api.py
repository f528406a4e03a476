"""The dev entry point of the API."""

from starlette.types import ASGIApp

from baton.app import create_app
from baton.core.server import serve_app
from dev.server.config import API_HOST, API_PORT
from dev.server.context import create_dev_context
from dev.server.preview_middleware import BrowserPreviewMiddleware


def create_dev_app() -> ASGIApp:
    return BrowserPreviewMiddleware(create_app(create_dev_context()))


if __name__ == "__main__":
    serve_app(create_dev_app(), API_HOST, API_PORT)
