from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference
from baton.core.schemas import ResponseModel
from baton.models.member import Member


class MemberTypingEvent(ResponseModel):
    """No event marks the end of typing: a client hides its indicator after a timeout."""

    type: Literal["member.typing"] = "member.typing"
    conversation_id: UUID
    member_id: UUID
    member_name: str


def load_typing_events(
    session: Session, reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, MemberTypingEvent]:
    member = session.get_one(Member, reference.entity_id)
    event = MemberTypingEvent(
        conversation_id=reference.conversation_id,
        member_id=member.id,
        member_name=member.display_name,
    )
    return dict.fromkeys(member_ids - {member.id}, event)


EVENTS = [EventDefinition("member.typing", MemberTypingEvent, load_typing_events)]
