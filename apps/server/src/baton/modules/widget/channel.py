"""The admin's settings of the web channel."""

from html import escape
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.core.settings import Settings
from baton.models.allowed_origin import AllowedOrigin
from baton.modules.widget.errors import TooManyOriginsError
from baton.modules.widget.origins import list_allowed_origins, remove_www_label
from baton.modules.widget.schemas import WebChannelResponse
from baton.modules.workspaces.locking import lock_workspace

MAX_ORIGIN_COUNT = 20


def get_web_channel(session: Session, settings: Settings, workspace_id: UUID) -> WebChannelResponse:
    script_url = escape(settings.build_public_url("/widget.js"))
    return WebChannelResponse(
        script_tag=f'<script src="{script_url}" data-workspace-id="{workspace_id}" async></script>',
        allowed_origins=list_allowed_origins(session, workspace_id),
    )


def add_allowed_origin(session: Session, workspace_id: UUID, origin: str) -> None:
    # The row lock serializes concurrent additions.
    lock_workspace(session, workspace_id)
    origins = [remove_www_label(row.origin) for row in list_allowed_origins(session, workspace_id)]
    if remove_www_label(origin) in origins:
        return
    if len(origins) >= MAX_ORIGIN_COUNT:
        raise TooManyOriginsError(f"workspace already has max_origin_count={MAX_ORIGIN_COUNT}")
    session.add(AllowedOrigin(workspace_id=workspace_id, origin=origin))


def remove_allowed_origin(session: Session, workspace_id: UUID, origin_id: UUID) -> None:
    row = session.scalar(select(AllowedOrigin).filter_by(id=origin_id, workspace_id=workspace_id))
    if row is None:
        raise NotFoundError(f"origin_id={origin_id} does not exist")
    session.delete(row)
