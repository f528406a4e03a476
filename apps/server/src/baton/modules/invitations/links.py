from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from baton.core.clock import get_current_time
from baton.core.settings import Settings
from baton.models.invitation import Invitation
from baton.modules.auth.link_tokens import InvalidLinkError, hash_link_token

INVITATION_PAGE_PATH = "/join"


def build_invitation_link(settings: Settings, token: str) -> str:
    return settings.build_public_url(f"{INVITATION_PAGE_PATH}?token={token}")


def lock_linked_invitation(session: Session, token: str) -> Invitation:
    invitation = session.scalar(
        select(Invitation)
        .options(joinedload(Invitation.workspace), joinedload(Invitation.inviter))
        .where(
            Invitation.token_hash == hash_link_token(token),
            Invitation.expires_at > get_current_time(),
        )
        .with_for_update(of=Invitation)
    )
    if invitation is None:
        raise InvalidLinkError("token matches no unexpired invitation")
    return invitation
