from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BrowserPreviewMiddleware:
    """Adds what the app's browser preview needs and a phone does not.

    Member routes get CORS headers. A browser cannot set a WebSocket's `Authorization` header, so
    the subprotocols `["bearer", token]` are converted to it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._cors_app = CORSMiddleware(
            app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("path", "").startswith("/widget"):
            await self._app(scope, receive, send)
        elif scope.get("subprotocols", [])[:1] == ["bearer"]:
            await self._serve_preview_socket(scope, receive, send)
        else:
            await self._cors_app(scope, receive, send)

    async def _serve_preview_socket(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = "bearer"
            await send(message)

        header = (b"authorization", f"Bearer {scope['subprotocols'][-1]}".encode())
        await self._app(
            {**scope, "headers": [*scope["headers"], header]}, receive, send_with_subprotocol
        )
