from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventReference, publish_event
from baton.models.member import Member
from baton.modules.conversations.queries import get_conversation


def report_typing(session: Session, member: Member, conversation_id: UUID) -> None:
    conversation = get_conversation(session, member, conversation_id)
    reference = EventReference(
        type="member.typing",
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        entity_id=member.id,
    )
    publish_event(session, reference)
