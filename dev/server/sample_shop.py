"""A page on the simulator's origin that embeds the widget as a business's website would."""

from pathlib import Path
from string import Template
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from baton.core.context import AppContext
from baton.models.member import Member
from baton.modules.widget.channel import get_web_channel

TEMPLATE_PATH = Path(__file__).with_suffix(".html")
SAMPLE_WORKSPACE_ID_STATEMENT = (
    select(Member.workspace_id).filter_by(email="admin@example.com").order_by(Member.created_at)
).limit(1)


def create_shop_router(context: AppContext) -> APIRouter:
    router = APIRouter()

    @router.get("/shop")
    def get_shop_page(workspace_id: UUID | None = None) -> HTMLResponse:
        with context.database.begin() as session:
            workspace_id = workspace_id or session.scalars(SAMPLE_WORKSPACE_ID_STATEMENT).one()
            channel = get_web_channel(session, context.settings, workspace_id)
        template = Template(TEMPLATE_PATH.read_text(encoding="utf-8"))
        return HTMLResponse(template.substitute(script_tag=channel.script_tag))

    return router
