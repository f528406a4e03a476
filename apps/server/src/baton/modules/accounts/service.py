from sqlalchemy.orm import Session

from baton.core.database import Database
from baton.core.settings import Settings
from baton.models.member import Member
from baton.models.user import User
from baton.models.workspace import Workspace
from baton.modules.accounts.credentials import (
    find_membership,
    lock_verified_user,
    replace_password,
    verify_credentials,
)
from baton.modules.accounts.errors import NoWorkspaceError
from baton.modules.accounts.schemas import LoginResponse, PasswordChange, ProfileUpdate
from baton.modules.auth.identity import Identity
from baton.modules.auth.passwords import hash_password
from baton.modules.auth.sessions import create_session_token
from baton.modules.members.schemas import ProfileResponse
from baton.modules.workspaces.events import publish_workspace_updated
from baton.modules.workspaces.schemas import WorkspaceSummary


def sign_in_user(session: Session, settings: Settings, verified_user: User) -> LoginResponse:
    member = find_membership(session, lock_verified_user(session, verified_user).id)
    if member is None:
        raise NoWorkspaceError("This account has no workspace")
    return LoginResponse(
        token=create_session_token(session, settings, member),
        member=ProfileResponse.model_validate(member),
        workspace=WorkspaceSummary.model_validate(session.get_one(Workspace, member.workspace_id)),
    )


def update_profile(session: Session, caller: Member, update: ProfileUpdate) -> ProfileResponse:
    member = session.get_one(Member, caller.id)
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(member, field_name, value)
    if "callback_phone" in update.model_fields_set:
        member.callback_phone = update.callback_phone
    publish_workspace_updated(session, member.workspace_id)
    return ProfileResponse.model_validate(member)


def change_password(
    database: Database, identity: Identity, change: PasswordChange, client_address: str
) -> None:
    verified_user = verify_credentials(
        database, identity.member.email, change.current_password, client_address
    )
    password_hash = hash_password(change.new_password)
    with database.begin() as session:
        user = lock_verified_user(session, verified_user)
        replace_password(session, user, password_hash, identity.auth_session_id)
