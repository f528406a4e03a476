from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.invitations import pages, service
from baton.modules.invitations.errors import AlreadyInvitedError, AlreadyMemberError
from baton.modules.invitations.schemas import InvitationPage, InvitationRequest, IssuedInvitation

ISSUE_LIMIT = RateLimit("invitations_by_workspace", 100, timedelta(hours=1))

router = APIRouter(tags=["invitations"], responses=AUTHENTICATED_ROUTE_ERRORS)
router.include_router(pages.router)


@router.get("/invitations")
def list_invitations(admin: CurrentAdmin, database: DatabaseDependency) -> InvitationPage:
    with database.begin() as session:
        return service.list_invitations(session, admin.workspace_id)


@router.post(
    "/invitations",
    responses=describe_errors(AlreadyMemberError, AlreadyInvitedError, RateLimitedError),
)
def create_invitation(
    body: InvitationRequest, admin: CurrentAdmin, context: ContextDependency
) -> IssuedInvitation:
    enforce_rate_limit(context.database, ISSUE_LIMIT, str(admin.workspace_id))
    with context.database.begin() as session:
        return service.create_invitation(session, context, admin, body)


@router.post("/invitations/{invitation_id}/resend", responses=describe_errors(RateLimitedError))
def resend_invitation(
    invitation_id: UUID, admin: CurrentAdmin, context: ContextDependency
) -> IssuedInvitation:
    enforce_rate_limit(context.database, ISSUE_LIMIT, str(admin.workspace_id))
    with context.database.begin() as session:
        return service.resend_invitation(session, context, admin, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invitation(
    invitation_id: UUID, admin: CurrentAdmin, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        service.revoke_invitation(session, admin.workspace_id, invitation_id)
