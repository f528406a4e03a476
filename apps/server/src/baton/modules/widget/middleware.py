from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

PREFLIGHT_MAX_AGE_SECONDS = 7200


class WidgetMiddleware:
    """Adds CORS headers to the widget's routes, and to no others, and compresses its script.

    Every origin may read the responses, so that the widget can tell a refusal from a lost
    connection. No route uses cookies, and each one checks the workspace's allowed origins itself.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._cors_app = CORSMiddleware(
            app,
            allow_origins=["*"],
            allow_methods=["GET", "POST", "PATCH"],
            allow_headers=["Authorization"],
            max_age=PREFLIGHT_MAX_AGE_SECONDS,
        )
        self._script_app = GZipMiddleware(self._cors_app)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope.get("path", "")
        if path == "/widget.js":
            await self._script_app(scope, receive, send)
        elif path.startswith("/widget/"):
            await self._cors_app(scope, receive, send)
        else:
            await self._app(scope, receive, send)
