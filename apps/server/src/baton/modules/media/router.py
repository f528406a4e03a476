from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from baton.core.context import ContextDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.media import service
from baton.modules.media.errors import UnsupportedVideoCodecError
from baton.modules.media.formats import MAX_UPLOAD_SIZE_BYTES
from baton.modules.media.responses import (
    FILE_RESPONSES,
    build_file_response,
    build_thumbnail_response,
)
from baton.modules.media.schemas import MediaResponse
from baton.modules.media.uploads import (
    UPLOAD_ERRORS,
    UPLOAD_OPENAPI_EXTRA,
    UploadPolicy,
    get_max_body_size,
    receive_upload,
)

UPLOAD_POLICY = UploadPolicy(MAX_UPLOAD_SIZE_BYTES, is_outbound=True)

router = APIRouter(prefix="/media", tags=["media"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post(
    "",
    responses=describe_errors(*UPLOAD_ERRORS, UnsupportedVideoCodecError),
    openapi_extra=UPLOAD_OPENAPI_EXTRA,
    max_body_size=get_max_body_size(MAX_UPLOAD_SIZE_BYTES),
)
async def upload_media(
    request: Request, member: CurrentMember, context: ContextDependency
) -> MediaResponse:
    media = await receive_upload(request, context, member.workspace_id, UPLOAD_POLICY)
    return MediaResponse.model_validate(media)


@router.get("/{media_id}", response_class=FileResponse, responses=FILE_RESPONSES)
def download_media(
    media_id: UUID, member: CurrentMember, context: ContextDependency
) -> FileResponse:
    with context.database.begin() as session:
        media = service.get_media(session, member.workspace_id, media_id)
    return build_file_response(context.settings, media)


@router.get("/{media_id}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
def download_media_thumbnail(
    media_id: UUID, member: CurrentMember, context: ContextDependency
) -> FileResponse:
    with context.database.begin() as session:
        media = service.get_media(session, member.workspace_id, media_id)
    return build_thumbnail_response(context.settings, media)
