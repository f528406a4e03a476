from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.member import Member, MemberRole
from baton.models.notification import NotificationKind
from baton.modules.auth.sessions import revoke_member_sessions
from baton.modules.invitations.service import revoke_issued_invitations
from baton.modules.members.schemas import MemberSummary
from baton.modules.members.service import get_active_member, lock_team
from baton.modules.notifications.service import notify_members
from baton.modules.team.errors import LastAdminError
from baton.modules.team.release import release_conversations
from baton.modules.team.schemas import RemovalResponse
from baton.modules.workspaces.events import publish_workspace_updated


def require_other_admin(members: list[Member], member_id: UUID) -> None:
    if not any(member.role is MemberRole.ADMIN and member.id != member_id for member in members):
        raise LastAdminError(f"member_id={member_id} is the workspace's only admin")


def change_role(
    session: Session, admin: Member, member_id: UUID, role: MemberRole
) -> MemberSummary:
    members = lock_team(session, admin.workspace_id)
    member = get_active_member(session, admin.workspace_id, member_id)
    if role is not MemberRole.ADMIN:
        require_other_admin(members, member_id)
        revoke_issued_invitations(session, member)
    member.role = role
    publish_workspace_updated(session, admin.workspace_id)
    return MemberSummary.model_validate(member)


def remove_member(session: Session, admin: Member, member_id: UUID) -> RemovalResponse:
    members = lock_team(session, admin.workspace_id)
    member = get_active_member(session, admin.workspace_id, member_id)
    require_other_admin(members, member_id)

    # Conversations are locked before the member row, in the same order as a send locks them.
    waiting_conversations = [
        conversation
        for conversation in release_conversations(session, member, admin)
        if conversation.awaiting_reply_since and not conversation.is_assistant_active
    ]
    revoke_member_sessions(session, member)
    revoke_issued_invitations(session, member)
    member.removed_at = get_current_time()
    publish_workspace_updated(session, admin.workspace_id)

    # The response informs the acting admin.
    recipients = [teammate for teammate in members if teammate.id not in (member.id, admin.id)]
    for conversation in waiting_conversations:
        body = f"Waiting for a reply. {member.display_name} is no longer on the team."
        notify_members(session, recipients, conversation, NotificationKind.HANDOFF, body)
    return RemovalResponse(waiting_conversation_count=len(waiting_conversations))
