from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.members import service
from baton.modules.members.schemas import MemberPage

router = APIRouter(prefix="/members", tags=["members"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("")
def list_members(member: CurrentMember, database: DatabaseDependency) -> MemberPage:
    with database.begin() as session:
        return service.list_members(session, member.workspace_id)
