import asyncio
from collections.abc import Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from baton.core.errors import UnauthenticatedError
from baton.modules.realtime.registry import CloseCode, SocketRegistry, Subscriber
from baton.modules.realtime.schemas import HeartbeatCommand, HeartbeatEvent


async def serve_socket(
    websocket: WebSocket,
    subscriber: Subscriber,
    subprotocol: str | None = None,
    on_heartbeat: Callable[[], None] | None = None,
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
                await answer_heartbeat(subscriber, message.get("text") or "", on_heartbeat)
        finally:
            sender_task.cancel()


async def answer_heartbeat(
    subscriber: Subscriber, frame: str, on_heartbeat: Callable[[], None] | None
) -> None:
    try:
        HeartbeatCommand.model_validate_json(frame)
        if on_heartbeat:
            await run_in_threadpool(on_heartbeat)
    except ValidationError:
        subscriber.close_socket(CloseCode.INVALID_FRAME)
    except UnauthenticatedError:
        subscriber.close_socket(CloseCode.UNAUTHENTICATED)
    else:
        subscriber.send_frame(HeartbeatEvent().model_dump_json())


async def send_queued_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while not isinstance(frame := await subscriber.frames.get(), CloseCode):
            await websocket.send_text(frame)
        await websocket.close(frame)
