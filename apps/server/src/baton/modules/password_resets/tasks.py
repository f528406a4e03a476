from datetime import timedelta

import structlog
from sqlalchemy import delete

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.models.password_reset import PasswordReset
from baton.modules.accounts.credentials import find_user
from baton.modules.password_resets.errors import MailNotConfiguredError
from baton.modules.password_resets.jobs import DeleteExpiredPasswordResetsJob, SendPasswordResetJob
from baton.modules.password_resets.service import RESET_LIFETIME_MINUTES, create_reset_link
from baton.providers.mail.interface import Mail, MailRejectedError

logger = structlog.get_logger()


def build_reset_mail(email: str, link: str) -> Mail:
    body = (
        "Someone asked to reset the password of your Baton account.\n\n"
        f"Choose a new password:\n{link}\n\n"
        f"The link works once and expires in {RESET_LIFETIME_MINUTES} minutes. "
        "If this wasn’t you, ignore this email and your password stays the same.\n"
    )
    return Mail(to=email, subject="Reset your Baton password", body=body)


def send_password_reset(context: AppContext, job: SendPasswordResetJob) -> None:
    mail_sender = context.providers.mail_sender
    if mail_sender is None:
        raise MailNotConfiguredError("SMTP_HOST is set for the API but not for the worker")
    with context.database.begin() as session:
        user = find_user(session, job.email)
        if user is None:
            return
        link = create_reset_link(session, context.settings, user)
    try:
        mail_sender.send_mail(build_reset_mail(user.email, link))
    except MailRejectedError as error:
        logger.error("password_reset_mail_rejected", user_id=str(user.id), reason=str(error))


def delete_expired_resets(context: AppContext, _job: DeleteExpiredPasswordResetsJob) -> None:
    with context.database.begin() as session:
        session.execute(delete(PasswordReset).where(PasswordReset.expires_at <= get_current_time()))


TASKS = [
    Task(SendPasswordResetJob, send_password_reset),
    Task(DeleteExpiredPasswordResetsJob, delete_expired_resets, interval=timedelta(hours=1)),
]
