from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, WebSocket
from fastapi.concurrency import run_in_threadpool
from fastapi.security.utils import get_authorization_scheme_param

from baton.core.context import ContextDependency
from baton.core.database import Database
from baton.modules.auth.dependencies import authenticate_token
from baton.modules.auth.sessions import record_activity
from baton.modules.realtime.connection import serve_socket
from baton.modules.realtime.registry import MemberSubscriber

router = APIRouter()


def record_heartbeat(database: Database, auth_session_id: UUID) -> None:
    with database.connect_in_autocommit() as connection:
        record_activity(connection, auth_session_id)


@router.websocket("/ws")
async def serve_member_socket(
    websocket: WebSocket, context: ContextDependency, authorization: Annotated[str, Header()] = ""
) -> None:
    _, token = get_authorization_scheme_param(authorization)
    identity = await run_in_threadpool(authenticate_token, context, token)
    subscriber = MemberSubscriber(
        workspace_id=identity.workspace.id,
        member_id=identity.member.id,
        auth_session_id=identity.auth_session_id,
    )
    on_heartbeat = partial(record_heartbeat, context.database, identity.auth_session_id)
    await serve_socket(websocket, subscriber, on_heartbeat=on_heartbeat)
