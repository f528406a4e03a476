from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.member import Member, MemberRole
from baton.models.user import User
from baton.models.workspace import Workspace
from baton.modules.auth.passwords import hash_password
from baton.modules.conversations.jobs import AnswerWaitingConversationsJob
from baton.modules.workspaces.events import publish_workspace_updated
from baton.modules.workspaces.knowledge import require_expected_knowledge
from baton.modules.workspaces.schemas import NewWorkspace, WorkspaceResponse, WorkspaceUpdate


def create_workspace(session: Session, request: NewWorkspace) -> Workspace:
    workspace = Workspace(name=request.name)
    user = User(email=request.admin_email, password_hash=hash_password(request.admin_password))
    session.add_all([workspace, user])
    session.flush()
    admin = Member(
        workspace_id=workspace.id,
        user_id=user.id,
        display_name=request.admin_name,
        email=user.email,
        role=MemberRole.ADMIN,
    )
    session.add(admin)
    return workspace


def get_workspace(session: Session, workspace_id: UUID) -> WorkspaceResponse:
    return WorkspaceResponse.model_validate(session.get_one(Workspace, workspace_id))


def update_workspace(
    session: Session, workspace_id: UUID, update: WorkspaceUpdate
) -> WorkspaceResponse:
    if update.expected_assistant_knowledge is not None:
        require_expected_knowledge(session, workspace_id, update.expected_assistant_knowledge)
    workspace = session.get_one(Workspace, workspace_id)
    if update.assistant_enabled and not workspace.assistant_enabled:
        enqueue_job(session, AnswerWaitingConversationsJob(workspace_id=workspace_id))
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(workspace, field_name, value)
    publish_workspace_updated(session, workspace_id)
    return WorkspaceResponse.model_validate(workspace)
