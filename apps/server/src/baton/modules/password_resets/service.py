from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.database import Database
from baton.core.jobs import enqueue_job
from baton.core.rate_limits import RateLimit, enforce_rate_limit
from baton.core.settings import Settings
from baton.models.password_reset import PasswordReset
from baton.models.user import User
from baton.modules.accounts.credentials import lock_user, replace_password
from baton.modules.auth.link_tokens import InvalidLinkError, create_link_token, hash_link_token
from baton.modules.auth.passwords import hash_password
from baton.modules.password_resets.errors import MailNotConfiguredError
from baton.modules.password_resets.jobs import SendPasswordResetJob

RESET_PAGE_PATH = "/reset-password"
RESET_LIFETIME_MINUTES = 60
EMAIL_LIMIT = RateLimit("password_resets_by_email", 5, timedelta(hours=1))
ADDRESS_LIMIT = RateLimit("password_resets_by_address", 30, timedelta(hours=1))


def request_password_reset(context: AppContext, email: str, client_address: str) -> None:
    """The job looks up the account, so the response and its timing are the same for any email."""
    if context.providers.mail_sender is None:
        raise MailNotConfiguredError("SMTP_HOST is not set; use `baton reset-password`")
    enforce_rate_limit(context.database, ADDRESS_LIMIT, client_address)
    enforce_rate_limit(context.database, EMAIL_LIMIT, email)
    with context.database.begin() as session:
        enqueue_job(session, SendPasswordResetJob(email=email))


def create_reset_link(session: Session, settings: Settings, user: User) -> str:
    token = create_link_token()
    expires_at = get_current_time() + timedelta(minutes=RESET_LIFETIME_MINUTES)
    session.add(
        PasswordReset(token_hash=hash_link_token(token), user_id=user.id, expires_at=expires_at)
    )
    return settings.build_public_url(f"{RESET_PAGE_PATH}?token={token}")


def get_linked_user(session: Session, token: str) -> User:
    user = session.scalar(
        select(User)
        .join(PasswordReset)
        .where(
            PasswordReset.token_hash == hash_link_token(token),
            PasswordReset.expires_at > get_current_time(),
        )
    )
    if user is None:
        raise InvalidLinkError("token matches no unexpired password reset")
    return user


def complete_password_reset(database: Database, token: str, user_id: UUID, password: str) -> None:
    password_hash = hash_password(password)
    with database.begin() as session:
        # The token is checked under the user's lock, so that only one concurrent use succeeds.
        lock_user(session, user_id)
        replace_password(session, get_linked_user(session, token), password_hash)
