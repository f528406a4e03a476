from functools import partial

from fastapi import APIRouter, WebSocket
from fastapi.concurrency import run_in_threadpool

from baton.core.context import AppContext, ContextDependency
from baton.core.database import Database
from baton.modules.realtime.connection import serve_socket
from baton.modules.realtime.registry import CloseCode, SocketRegistry, VisitorSubscriber
from baton.modules.widget import queries
from baton.modules.widget.dependencies import authenticate_visitor
from baton.modules.widget.limits import MAX_SOCKET_COUNT
from baton.modules.widget.tokens import Visitor

SUBPROTOCOL = "baton-visitor"

router = APIRouter()


def load_state_frame(database: Database, visitor: Visitor) -> str:
    with database.create_autocommit_session() as session:
        return queries.load_conversation_state(session, visitor).model_dump_json()


def create_subscriber(context: AppContext, websocket: WebSocket) -> VisitorSubscriber:
    # A browser cannot set a socket's headers, and proxies log URLs, so the token is sent as the
    # subprotocol after `SUBPROTOCOL`.
    subprotocols = websocket.scope["subprotocols"]
    token = subprotocols[-1] if subprotocols[:1] == [SUBPROTOCOL] else ""
    visitor = authenticate_visitor(context, websocket, token)
    with context.database.begin() as session:
        conversation_id = queries.get_conversation_id(session, visitor)
    return VisitorSubscriber(
        workspace_id=visitor.workspace_id,
        conversation_id=conversation_id,
        load_state_frame=partial(load_state_frame, context.database, visitor),
        last_state_frame=load_state_frame(context.database, visitor),
    )


@router.websocket("/widget/ws")
async def serve_visitor_socket(websocket: WebSocket, context: ContextDependency) -> None:
    subscriber = await run_in_threadpool(create_subscriber, context, websocket)
    registry: SocketRegistry = websocket.app.state.socket_registry
    if len(registry.list_visitor_subscribers(subscriber.conversation_id)) >= MAX_SOCKET_COUNT:
        await websocket.close(CloseCode.TRY_AGAIN_LATER)
        return
    await serve_socket(websocket, subscriber, SUBPROTOCOL)
