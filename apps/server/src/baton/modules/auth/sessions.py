from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection, and_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.errors import UnauthenticatedError
from baton.core.events import EventReference, publish_event
from baton.core.settings import Settings
from baton.models.auth_session import AuthSession
from baton.models.member import Member
from baton.models.workspace import Workspace
from baton.modules.auth.identity import Identity
from baton.modules.auth.signed_tokens import decode_token, encode_token

SESSION_LIFETIME = timedelta(days=90)
TOKEN_PURPOSE = "session-token"
SESSION_REVOKED_EVENT_TYPE = "session.revoked"

IS_ACTIVE_SESSION = and_(
    AuthSession.id == bindparam("auth_session_id"),
    AuthSession.member_id == Member.id,
    Member.removed_at.is_(None),
)
IDENTITY_STATEMENT = select(Member, Workspace).join_from(Member, Workspace).where(IS_ACTIVE_SESSION)
ACTIVITY_STATEMENT = (
    update(Member)
    .where(IS_ACTIVE_SESSION, AuthSession.expires_at > bindparam("now"))
    .values(last_active_at=bindparam("now"))
)


def create_session_token(session: Session, settings: Settings, member: Member) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    auth_session = AuthSession(member_id=member.id, expires_at=expires_at)
    session.add(auth_session)
    session.flush()
    claims = {"jti": str(auth_session.id), "exp": expires_at}
    return encode_token(settings, TOKEN_PURPOSE, claims)


def decode_session_token(settings: Settings, token: str) -> UUID:
    return UUID(decode_token(settings, TOKEN_PURPOSE, token)["jti"])


def load_identity(session: Session, auth_session_id: UUID) -> Identity:
    row = session.execute(IDENTITY_STATEMENT, {"auth_session_id": auth_session_id}).first()
    if row is None:
        raise UnauthenticatedError(f"auth_session_id={auth_session_id} is revoked")
    return Identity(auth_session_id, row.Member, row.Workspace)


def record_activity(connection: Connection, auth_session_id: UUID) -> None:
    parameters = {"auth_session_id": auth_session_id, "now": get_current_time()}
    if connection.execute(ACTIVITY_STATEMENT, parameters).rowcount == 0:
        raise UnauthenticatedError(f"auth_session_id={auth_session_id} is revoked or expired")


def revoke_sessions(session: Session, member: Member, auth_session_ids: list[UUID]) -> None:
    """Revoke the sessions' tokens, close their sockets and stop pushes to the member."""
    session.execute(delete(AuthSession).where(AuthSession.id.in_(auth_session_ids)))
    session.execute(
        update(Member)
        .where(Member.id == member.id)
        .values(push_token=None, push_platform=None, last_active_at=None)
    )
    for auth_session_id in auth_session_ids:
        reference = EventReference(
            type=SESSION_REVOKED_EVENT_TYPE,
            workspace_id=member.workspace_id,
            entity_id=auth_session_id,
        )
        publish_event(session, reference)


def revoke_member_sessions(
    session: Session, member: Member, kept_auth_session_id: UUID | None = None
) -> None:
    auth_session_ids = session.scalars(
        select(AuthSession.id).where(
            AuthSession.member_id == member.id,
            AuthSession.id.is_distinct_from(kept_auth_session_id),
        )
    )
    revoke_sessions(session, member, list(auth_session_ids))
