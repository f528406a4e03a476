import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from baton.modules.realtime.registry import CloseCode, SocketRegistry, Subscriber


async def serve_socket(
    websocket: WebSocket,
    subscriber: Subscriber,
    handle_frame: Callable[[str], Awaitable[None]],
    subprotocol: str | None = None,
) -> None:
    """Accept `websocket` and exchange frames until either side closes it.

    The subscriber is registered before the handshake completes, so a client that refetches when
    its socket opens misses no change.
    """
    registry: SocketRegistry = websocket.app.state.socket_registry
    if not await registry.wait_until_listening():
        await websocket.close(CloseCode.TRY_AGAIN_LATER)
        return
    with registry.register_subscriber(subscriber):
        await websocket.accept(subprotocol)
        sender_task = asyncio.create_task(send_queued_frames(websocket, subscriber))
        try:
            while (message := await websocket.receive())["type"] == "websocket.receive":
                await handle_frame(message.get("text") or "")
        finally:
            sender_task.cancel()


async def send_queued_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while not isinstance(frame := await subscriber.frames.get(), CloseCode):
            await websocket.send_text(frame)
        await websocket.close(frame)
