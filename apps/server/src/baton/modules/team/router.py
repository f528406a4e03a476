from uuid import UUID

from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.members.schemas import MemberSummary
from baton.modules.team import service
from baton.modules.team.errors import LastAdminError
from baton.modules.team.schemas import MemberUpdate, RemovalResponse

router = APIRouter(
    prefix="/members",
    tags=["members"],
    responses=AUTHENTICATED_ROUTE_ERRORS | describe_errors(LastAdminError),
)


@router.patch("/{member_id}")
def update_member(
    member_id: UUID, body: MemberUpdate, admin: CurrentAdmin, database: DatabaseDependency
) -> MemberSummary:
    with database.begin() as session:
        return service.change_role(session, admin, member_id, body.role)


@router.delete("/{member_id}")
def remove_member(
    member_id: UUID, admin: CurrentAdmin, database: DatabaseDependency
) -> RemovalResponse:
    with database.begin() as session:
        return service.remove_member(session, admin, member_id)
