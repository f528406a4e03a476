from sqlalchemy.exc import IntegrityError

from baton.core.database import Database
from baton.models.member import Member
from baton.models.user import User
from baton.modules.accounts.credentials import find_user, verify_credentials
from baton.modules.auth.passwords import hash_password
from baton.modules.invitations.errors import AlreadyMemberError
from baton.modules.invitations.links import lock_linked_invitation
from baton.modules.workspaces.events import publish_workspace_updated


def verify_or_build_user(
    database: Database, email: str, password: str, client_address: str
) -> User:
    """An invitation never changes the password of an existing account."""
    with database.begin() as session:
        has_account = find_user(session, email) is not None
    if has_account:
        return verify_credentials(database, email, password, client_address)
    return User(email=email, password_hash=hash_password(password))


def accept_invitation(database: Database, token: str, user: User, display_name: str) -> None:
    try:
        with database.begin() as session:
            invitation = lock_linked_invitation(session, token)
            session.add(user)
            session.flush()
            member = Member(
                workspace_id=invitation.workspace_id,
                user_id=user.id,
                display_name=display_name,
                email=user.email,
                role=invitation.role,
            )
            session.add(member)
            session.delete(invitation)
            publish_workspace_updated(session, invitation.workspace_id)
    except IntegrityError as error:
        # Unique indexes allow one user per email and one active membership per user.
        raise AlreadyMemberError("the invited email has an active membership") from error
