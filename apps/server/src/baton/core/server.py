import uvicorn
from starlette.types import ASGIApp

MAX_SOCKET_FRAME_SIZE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
# A request fails if the server closes an idle connection just as a proxy or client reuses it, so
# their timeout must expire first.
KEEP_ALIVE_TIMEOUT_SECONDS = 130


def serve_app(app: ASGIApp | str, host: str, port: int, process_count: int = 1) -> None:
    """Serve an ASGI app, or the app that a `module:function` factory returns."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=process_count,
        # The access log would contain search queries and one-time link tokens.
        access_log=False,
        log_config=None,
        ws_max_size=MAX_SOCKET_FRAME_SIZE_BYTES,
        # Compression doubles the CPU time per frame and the memory per socket.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
