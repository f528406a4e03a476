from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.encryption import encrypt_secret
from baton.core.errors import NotFoundError
from baton.core.jobs import enqueue_job
from baton.models.invitation import Invitation
from baton.models.member import Member
from baton.modules.auth.link_tokens import create_link_token, hash_link_token
from baton.modules.invitations.errors import AlreadyInvitedError, AlreadyMemberError
from baton.modules.invitations.jobs import SendInvitationJob
from baton.modules.invitations.links import build_invitation_link
from baton.modules.invitations.schemas import (
    InvitationPage,
    InvitationRequest,
    InvitationResponse,
    IssuedInvitation,
)
from baton.modules.members.service import lock_team
from baton.modules.workspaces.events import publish_workspace_updated

INVITATION_LIFETIME = timedelta(days=7)


def list_invitations(session: Session, workspace_id: UUID) -> InvitationPage:
    invitations = session.scalars(
        select(Invitation)
        .where(Invitation.workspace_id == workspace_id)
        .order_by(Invitation.created_at.desc())
    )
    return InvitationPage(items=[InvitationResponse.model_validate(item) for item in invitations])


def lock_invitation(session: Session, workspace_id: UUID, invitation_id: UUID) -> Invitation:
    invitation = session.scalar(
        select(Invitation)
        .where(Invitation.id == invitation_id, Invitation.workspace_id == workspace_id)
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError(f"invitation_id={invitation_id} does not exist")
    return invitation


def issue_invitation(
    session: Session, context: AppContext, admin: Member, invitation: Invitation
) -> IssuedInvitation:
    """Replace the invitation's link, then mail it or, without a mail server, return it."""
    token = create_link_token()
    invitation.token_hash = hash_link_token(token)
    invitation.expires_at = get_current_time() + INVITATION_LIFETIME
    invitation.inviter_member_id = admin.id
    invitation.has_failed_delivery = False
    session.add(invitation)
    session.flush()
    publish_workspace_updated(session, admin.workspace_id)

    response = IssuedInvitation.model_validate(invitation)
    if context.providers.mail_sender:
        encrypted_token = encrypt_secret(context.settings, token)
        enqueue_job(session, SendInvitationJob(encrypted_token=encrypted_token))
    else:
        response.link = build_invitation_link(context.settings, token)
    return response


def create_invitation(
    session: Session, context: AppContext, admin: Member, request: InvitationRequest
) -> IssuedInvitation:
    """The result does not depend on whether the email has an account in another workspace."""
    members = lock_team(session, admin.workspace_id)
    if any(member.email == request.email for member in members):
        raise AlreadyMemberError(f"email={request.email} is a member of this workspace")
    is_invited = exists().where(
        Invitation.workspace_id == admin.workspace_id, Invitation.email == request.email
    )
    if session.scalar(select(is_invited)):
        raise AlreadyInvitedError(f"email={request.email} has a pending invitation")
    invitation = Invitation(workspace_id=admin.workspace_id, email=request.email, role=request.role)
    return issue_invitation(session, context, admin, invitation)


def resend_invitation(
    session: Session, context: AppContext, admin: Member, invitation_id: UUID
) -> IssuedInvitation:
    invitation = lock_invitation(session, admin.workspace_id, invitation_id)
    return issue_invitation(session, context, admin, invitation)


def revoke_invitation(session: Session, workspace_id: UUID, invitation_id: UUID) -> None:
    session.delete(lock_invitation(session, workspace_id, invitation_id))
    publish_workspace_updated(session, workspace_id)


def revoke_issued_invitations(session: Session, inviter: Member) -> None:
    """A former admin could otherwise regain access through a link that they issued."""
    session.execute(
        delete(Invitation).where(
            Invitation.workspace_id == inviter.workspace_id,
            Invitation.inviter_member_id == inviter.id,
        )
    )
