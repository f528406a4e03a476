from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import FileResponse

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.core.rate_limits import RateLimitedError
from baton.models.media import Media
from baton.modules.media import uploads
from baton.modules.media.responses import (
    FILE_RESPONSES,
    build_file_response,
    build_thumbnail_response,
)
from baton.modules.widget import queries, service
from baton.modules.widget.dependencies import (
    VISITOR_ROUTE_ERRORS,
    CurrentVisitor,
    enforce_message_limits,
    enforce_upload_limits,
)
from baton.modules.widget.limits import MAX_UPLOAD_SIZE_BYTES
from baton.modules.widget.schemas import ClientId, VisitorMessage

UPLOAD_POLICY = uploads.UploadPolicy(MAX_UPLOAD_SIZE_BYTES, is_outbound=False)

router = APIRouter(prefix="/widget", tags=["widget"], responses=VISITOR_ROUTE_ERRORS)


async def receive_visitor_upload(
    request: Request, visitor: CurrentVisitor, context: ContextDependency
) -> Media:
    return await uploads.receive_upload(request, context, visitor.workspace_id, UPLOAD_POLICY)


# One request uploads and sends, so a visitor never names a media id to attach.
@router.post(
    "/attachments",
    dependencies=[Depends(enforce_message_limits), Depends(enforce_upload_limits)],
    responses=describe_errors(RateLimitedError, *uploads.UPLOAD_ERRORS),
    openapi_extra=uploads.UPLOAD_OPENAPI_EXTRA,
    max_body_size=uploads.get_max_body_size(MAX_UPLOAD_SIZE_BYTES),
)
def send_visitor_attachment(
    client_id: Annotated[ClientId, Query()],
    upload: Annotated[Media, Depends(receive_visitor_upload)],
    visitor: CurrentVisitor,
    database: DatabaseDependency,
) -> VisitorMessage:
    with database.begin() as session:
        return service.receive_attachment(session, visitor, client_id, upload)


@router.get("/media/{media_id}", response_class=FileResponse, responses=FILE_RESPONSES)
def download_visitor_media(
    media_id: UUID, visitor: CurrentVisitor, context: ContextDependency
) -> FileResponse:
    with context.database.begin() as session:
        media = queries.get_media(session, visitor, media_id)
    return build_file_response(context.settings, media)


@router.get("/media/{media_id}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
def download_visitor_thumbnail(
    media_id: UUID, visitor: CurrentVisitor, context: ContextDependency
) -> FileResponse:
    with context.database.begin() as session:
        media = queries.get_media(session, visitor, media_id)
    return build_thumbnail_response(context.settings, media)
