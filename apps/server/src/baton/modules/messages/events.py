from typing import Literal, get_args
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference
from baton.core.schemas import ResponseModel
from baton.modules.messages.queries import get_message
from baton.modules.messages.schemas import MessageResponse

MessageEventType = Literal["message.new", "message.delivery", "message.updated"]


class MessageChangedEvent(ResponseModel):
    type: MessageEventType
    message: MessageResponse


def load_message_events(
    session: Session, reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, MessageChangedEvent]:
    message = get_message(session, reference.workspace_id, reference.entity_id)
    return dict.fromkeys(member_ids, MessageChangedEvent(type=reference.type, message=message))


EVENTS = [
    EventDefinition(event_type, MessageChangedEvent, load_message_events)
    for event_type in get_args(MessageEventType)
]
