from typing import Annotated

from fastapi import APIRouter, Header, WebSocket
from fastapi.concurrency import run_in_threadpool
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError

from baton.core.context import AppContext, ContextDependency
from baton.core.errors import UnauthenticatedError
from baton.modules.auth.dependencies import authenticate_token
from baton.modules.auth.sessions import decode_session_token, record_activity
from baton.modules.realtime.connection import serve_socket
from baton.modules.realtime.registry import CloseCode, MemberSubscriber
from baton.modules.realtime.schemas import HeartbeatCommand, HeartbeatEvent

router = APIRouter()


def record_heartbeat(context: AppContext, token: str) -> None:
    auth_session_id = decode_session_token(context.settings, token)
    with context.database.create_autocommit_session() as session:
        record_activity(session, auth_session_id)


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

    async def handle_frame(frame: str) -> None:
        try:
            HeartbeatCommand.model_validate_json(frame)
            await run_in_threadpool(record_heartbeat, context, token)
        except ValidationError:
            subscriber.close_socket(CloseCode.INVALID_FRAME)
        except UnauthenticatedError:
            subscriber.close_socket(CloseCode.UNAUTHENTICATED)
        else:
            subscriber.send_frame(HeartbeatEvent().model_dump_json())

    await serve_socket(websocket, subscriber, handle_frame)
