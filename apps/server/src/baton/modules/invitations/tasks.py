from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.encryption import decrypt_secret
from baton.core.tasks import Task
from baton.models.invitation import Invitation
from baton.modules.auth.link_tokens import InvalidLinkError
from baton.modules.invitations.jobs import DeleteExpiredInvitationsJob, SendInvitationJob
from baton.modules.invitations.links import build_invitation_link, lock_linked_invitation
from baton.modules.invitations.service import INVITATION_LIFETIME
from baton.modules.workspaces.events import publish_workspace_updated
from baton.providers.mail.interface import Mail, MailRejectedError

# An expired invitation stays listed for this long, so that an admin can notice and resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=7)


def build_invitation_mail(invitation: Invitation, link: str) -> Mail:
    body = (
        f"{invitation.inviter.display_name} invited you to join {invitation.workspace.name} "
        "on Baton, where the team answers its customer chats.\n\n"
        f"Accept the invitation:\n{link}\n\n"
        f"The link works once and expires in {INVITATION_LIFETIME.days} days. "
        "If you weren’t expecting it, you can ignore this email.\n"
    )
    return Mail(to=invitation.email, subject="Join your team on Baton", body=body)


def record_failed_delivery(context: AppContext, job: SendInvitationJob) -> None:
    token = decrypt_secret(context.settings, job.encrypted_token)
    with suppress(InvalidLinkError), context.database.begin() as session:
        invitation = lock_linked_invitation(session, token)
        invitation.has_failed_delivery = True
        publish_workspace_updated(session, invitation.workspace_id)


def send_invitation(context: AppContext, job: SendInvitationJob) -> None:
    """Mail the link, unless it was revoked or replaced after the job was enqueued."""
    mail_sender = context.providers.mail_sender
    if mail_sender is None:
        record_failed_delivery(context, job)
        return
    token = decrypt_secret(context.settings, job.encrypted_token)
    try:
        with context.database.begin() as session:
            invitation = lock_linked_invitation(session, token)
        link = build_invitation_link(context.settings, token)
        mail_sender.send_mail(build_invitation_mail(invitation, link))
    except InvalidLinkError:
        return
    except MailRejectedError:
        record_failed_delivery(context, job)


def delete_expired_invitations(context: AppContext, _job: DeleteExpiredInvitationsJob) -> None:
    cutoff = get_current_time() - EXPIRED_INVITATION_RETENTION
    with context.database.begin() as session:
        session.execute(delete(Invitation).where(Invitation.expires_at <= cutoff))


TASKS = [
    Task(SendInvitationJob, send_invitation, handle_failure=record_failed_delivery),
    Task(DeleteExpiredInvitationsJob, delete_expired_invitations, interval=timedelta(hours=1)),
]
