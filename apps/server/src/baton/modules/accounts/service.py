from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.database import Database
from baton.core.settings import Settings
from baton.models.member import Member
from baton.models.user import User
from baton.models.workspace import Workspace
from baton.modules.accounts.errors import InvalidCredentialsError, NoWorkspaceError
from baton.modules.accounts.schemas import LoginResponse
from baton.modules.auth.passwords import verify_password
from baton.modules.auth.sessions import create_session_token
from baton.modules.members.schemas import ProfileResponse
from baton.modules.workspaces.schemas import WorkspaceSummary


def verify_credentials(database: Database, email: str, password: str) -> User:
    with database.begin() as session:
        user = session.scalar(select(User).where(User.email == email))
    # Hashing takes about 0.3 s, so it runs without a database connection.
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError("Email or password is incorrect")
    return user


def sign_in_user(session: Session, settings: Settings, user_id: UUID) -> LoginResponse:
    member = session.scalar(
        select(Member).where(Member.user_id == user_id, Member.removed_at.is_(None))
    )
    if member is None:
        raise NoWorkspaceError("This account has no workspace")
    return LoginResponse(
        token=create_session_token(session, settings, member),
        member=ProfileResponse.model_validate(member),
        workspace=WorkspaceSummary.model_validate(session.get_one(Workspace, member.workspace_id)),
    )
