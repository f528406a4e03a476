from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.typing_indicators import service

router = APIRouter(tags=["conversations"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post("/conversations/{conversation_id}/typing", status_code=HTTPStatus.NO_CONTENT)
def report_typing(
    conversation_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        service.report_typing(session, member, conversation_id)
