from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from baton.core.advisory_locks import acquire_advisory_lock
from baton.core.errors import NotFoundError
from baton.models.conversation import Conversation, ConversationStatus
from baton.models.member import Member
from baton.modules.members.schemas import MemberPage, MemberResponse, MemberSummary

ACTIVE_MEMBERS_STATEMENT = (
    select(Member)
    .where(Member.workspace_id == bindparam("workspace_id"), Member.removed_at.is_(None))
    .order_by(Member.display_name, Member.id)
)


def list_active_members(session: Session, workspace_id: UUID) -> list[Member]:
    return list(session.scalars(ACTIVE_MEMBERS_STATEMENT, {"workspace_id": workspace_id}))


def lock_team(session: Session, workspace_id: UUID) -> list[Member]:
    """Serialize changes to the workspace's roles and invitations, and return its members."""
    acquire_advisory_lock(session, f"team:{workspace_id}")
    return list_active_members(session, workspace_id)


def get_active_member(session: Session, workspace_id: UUID, member_id: UUID) -> Member:
    member = session.get(Member, member_id)
    if member is None or member.workspace_id != workspace_id or member.removed_at:
        raise NotFoundError(f"member_id={member_id} does not exist")
    return member


def count_open_conversations(session: Session, workspace_id: UUID) -> dict[UUID | None, int]:
    """Count the assigned conversations that are not closed, by `assignee_member_id`."""
    rows = session.execute(
        select(Conversation.assignee_member_id, func.count())
        .where(
            Conversation.workspace_id == workspace_id,
            Conversation.assignee_member_id.is_not(None),
            Conversation.status != ConversationStatus.CLOSED,
        )
        .group_by(Conversation.assignee_member_id)
    )
    return {row[0]: row[1] for row in rows}


def list_members(session: Session, workspace_id: UUID) -> MemberPage:
    conversation_counts = count_open_conversations(session, workspace_id)
    return MemberPage(
        items=[
            MemberResponse(
                **dict(MemberSummary.model_validate(member)),
                open_conversation_count=conversation_counts.get(member.id, 0),
            )
            for member in list_active_members(session, workspace_id)
        ]
    )
