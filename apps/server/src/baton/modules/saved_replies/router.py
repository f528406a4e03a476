from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.saved_replies import service
from baton.modules.saved_replies.errors import DuplicateShortcutError, SavedReplyLimitError
from baton.modules.saved_replies.schemas import (
    SavedReplyPage,
    SavedReplyRequest,
    SavedReplyResponse,
)

router = APIRouter(
    prefix="/saved-replies", tags=["saved replies"], responses=AUTHENTICATED_ROUTE_ERRORS
)


@router.get("")
def list_saved_replies(member: CurrentMember, database: DatabaseDependency) -> SavedReplyPage:
    with database.begin() as session:
        return service.list_saved_replies(session, member.workspace_id)


@router.post("", responses=describe_errors(DuplicateShortcutError, SavedReplyLimitError))
def create_saved_reply(
    body: SavedReplyRequest, member: CurrentMember, database: DatabaseDependency
) -> SavedReplyResponse:
    with database.begin() as session:
        return service.create_saved_reply(session, member.workspace_id, body)


@router.put("/{saved_reply_id}", responses=describe_errors(DuplicateShortcutError))
def update_saved_reply(
    saved_reply_id: UUID,
    body: SavedReplyRequest,
    member: CurrentMember,
    database: DatabaseDependency,
) -> SavedReplyResponse:
    with database.begin() as session:
        return service.update_saved_reply(session, member.workspace_id, saved_reply_id, body)


@router.delete("/{saved_reply_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_saved_reply(
    saved_reply_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        service.delete_saved_reply(session, member.workspace_id, saved_reply_id)
