from sqlalchemy import update
from sqlalchemy.orm import Session

from baton.core.advisory_locks import acquire_advisory_lock
from baton.core.errors import UnauthenticatedError
from baton.models.auth_session import AuthSession
from baton.models.member import Member
from baton.modules.auth.identity import Identity
from baton.modules.push.schemas import PushTokenRequest


def remove_push_token(session: Session, token: str) -> None:
    session.execute(
        update(Member).where(Member.push_token == token).values(push_token=None, push_platform=None)
    )


def register_push_token(session: Session, identity: Identity, request: PushTokenRequest) -> None:
    """Give the token to the caller, and remove it from any other member."""
    # The row lock makes a concurrent sign-out wait, so that it clears this token too.
    if not session.get(AuthSession, identity.auth_session_id, with_for_update={"read": True}):
        raise UnauthenticatedError(f"auth_session_id={identity.auth_session_id} is revoked")
    acquire_advisory_lock(session, f"push-token:{request.token}")
    remove_push_token(session, request.token)
    member = session.get_one(Member, identity.member.id)
    member.push_token, member.push_platform = request.token, request.platform
