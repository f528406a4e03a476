"""Checks and replaces passwords. Hashing takes about 0.3 s, so it runs outside transactions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from baton.core.database import Database
from baton.core.rate_limits import RateLimit, enforce_rate_limit, require_rate_limit_capacity
from baton.models.member import Member
from baton.models.password_reset import PasswordReset
from baton.models.user import User
from baton.modules.accounts.errors import InvalidCredentialsError
from baton.modules.auth.passwords import verify_password
from baton.modules.auth.sessions import revoke_member_sessions

FAILURE_INTERVAL = timedelta(minutes=15)
# The strictest limit is per account and address, so that one address cannot lock out an account.
ACCOUNT_ADDRESS_LIMIT = RateLimit("password_failures_by_account_and_address", 10, FAILURE_INTERVAL)
ACCOUNT_LIMIT = RateLimit("password_failures_by_account", 50, FAILURE_INTERVAL)
ADDRESS_LIMIT = RateLimit("password_failures_by_address", 100, FAILURE_INTERVAL)
INVALID_CREDENTIALS_MESSAGE = "Email or password is incorrect"


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_membership(session: Session, user_id: UUID) -> Member | None:
    return session.scalar(
        select(Member).where(Member.user_id == user_id, Member.removed_at.is_(None))
    )


def verify_credentials(database: Database, email: str, password: str, client_address: str) -> User:
    """Only failures count against the limits, and an unknown `email` fails like a known one."""
    with database.begin() as session:
        user = find_user(session, email)
    password_hash = user.password_hash if user else None
    # The subject includes the hash, so that a password reset ends a lockout.
    account = f"{email} {password_hash}"
    subjects_by_limit = {
        ACCOUNT_ADDRESS_LIMIT: f"{account} {client_address}",
        ACCOUNT_LIMIT: account,
        ADDRESS_LIMIT: client_address,
    }
    require_rate_limit_capacity(database, subjects_by_limit)
    is_password_correct = verify_password(password, password_hash)
    if user is None or not is_password_correct:
        for limit, subject in subjects_by_limit.items():
            enforce_rate_limit(database, limit, subject)
        raise InvalidCredentialsError(INVALID_CREDENTIALS_MESSAGE)
    # Concurrent guesses all pass the first check, before any of them is counted.
    require_rate_limit_capacity(database, subjects_by_limit)
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    return session.get_one(User, user_id, with_for_update={"key_share": True})


def lock_verified_user(session: Session, verified_user: User) -> User:
    """Lock the result of `verify_credentials`, unless its password has been replaced since."""
    user = lock_user(session, verified_user.id)
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError(INVALID_CREDENTIALS_MESSAGE)
    return user


def replace_password(
    session: Session, user: User, password_hash: str, kept_auth_session_id: UUID | None = None
) -> None:
    """Set a locked user's password, and revoke their reset links and sessions."""
    user.password_hash = password_hash
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    if member := find_membership(session, user.id):
        revoke_member_sessions(session, member, kept_auth_session_id)
