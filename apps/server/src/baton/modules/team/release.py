from collections.abc import Sequence

from sqlalchemy import and_, update
from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationStatus
from baton.models.member import Member
from baton.modules.conversations.assignment import apply_release
from baton.modules.conversations.locking import LOCK_STATEMENT


def release_conversations(
    session: Session, member: Member, actor: Member
) -> Sequence[Conversation]:
    """Unassign all of `member`'s conversations, and return those that are not closed."""
    is_assigned = and_(
        Conversation.workspace_id == member.workspace_id,
        Conversation.assignee_member_id == member.id,
    )
    is_closed = Conversation.status == ConversationStatus.CLOSED
    conversations = session.scalars(
        LOCK_STATEMENT.where(is_assigned, ~is_closed).order_by(Conversation.id)
    ).all()
    for conversation in conversations:
        apply_release(session, conversation, actor)
    # Closed conversations can number thousands, so they get one statement and no system event.
    session.execute(
        update(Conversation).where(is_assigned, is_closed).values(assignee_member_id=None)
    )
    return conversations
