from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference, publish_event
from baton.core.schemas import ResponseModel


class SavedRepliesUpdatedEvent(ResponseModel):
    type: Literal["saved_replies.updated"] = "saved_replies.updated"


def publish_saved_replies_updated(session: Session, workspace_id: UUID) -> None:
    publish_event(session, EventReference(type="saved_replies.updated", workspace_id=workspace_id))


def load_saved_reply_events(
    _session: Session, _reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, SavedRepliesUpdatedEvent]:
    return dict.fromkeys(member_ids, SavedRepliesUpdatedEvent())


EVENTS = [
    EventDefinition("saved_replies.updated", SavedRepliesUpdatedEvent, load_saved_reply_events)
]
