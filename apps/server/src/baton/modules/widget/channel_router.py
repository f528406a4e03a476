from uuid import UUID

from fastapi import APIRouter

from baton.core.context import ContextDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.widget import channel
from baton.modules.widget.errors import TooManyOriginsError
from baton.modules.widget.schemas import AllowedOriginRequest, WebChannelResponse

router = APIRouter(prefix="/channels/web", tags=["channels"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("")
def get_web_channel(admin: CurrentAdmin, context: ContextDependency) -> WebChannelResponse:
    with context.database.begin() as session:
        return channel.get_web_channel(session, context.settings, admin.workspace_id)


@router.post("/allowed-origins", responses=describe_errors(TooManyOriginsError))
def add_allowed_origin(
    body: AllowedOriginRequest, admin: CurrentAdmin, context: ContextDependency
) -> WebChannelResponse:
    with context.database.begin() as session:
        channel.add_allowed_origin(session, admin.workspace_id, body.origin)
        return channel.get_web_channel(session, context.settings, admin.workspace_id)


@router.delete("/allowed-origins/{origin_id}")
def remove_allowed_origin(
    origin_id: UUID, admin: CurrentAdmin, context: ContextDependency
) -> WebChannelResponse:
    with context.database.begin() as session:
        channel.remove_allowed_origin(session, admin.workspace_id, origin_id)
        return channel.get_web_channel(session, context.settings, admin.workspace_id)
