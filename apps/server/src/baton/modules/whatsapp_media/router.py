from uuid import UUID

from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.media.schemas import MediaResponse
from baton.modules.whatsapp_media import service

router = APIRouter(prefix="/media", tags=["media"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post("/{media_id}/retry")
def retry_media_copy(
    media_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> MediaResponse:
    with database.begin() as session:
        return service.retry_media_copy(session, member.workspace_id, media_id)
