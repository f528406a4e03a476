from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.workspaces import service
from baton.modules.workspaces.errors import KnowledgeChangedError
from baton.modules.workspaces.schemas import WorkspaceResponse, WorkspaceUpdate

router = APIRouter(prefix="/workspace", tags=["workspace"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("")
def get_workspace(admin: CurrentAdmin, database: DatabaseDependency) -> WorkspaceResponse:
    with database.begin() as session:
        return service.get_workspace(session, admin.workspace_id)


@router.patch("", responses=describe_errors(KnowledgeChangedError))
def update_workspace(
    body: WorkspaceUpdate, admin: CurrentAdmin, database: DatabaseDependency
) -> WorkspaceResponse:
    with database.begin() as session:
        return service.update_workspace(session, admin.workspace_id, body)
