from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference, publish_event
from baton.core.schemas import ResponseModel
from baton.models.conversation import Conversation
from baton.modules.conversations.queries import load_conversation_by_viewer
from baton.modules.conversations.schemas import ConversationResponse


class ConversationUpdatedEvent(ResponseModel):
    type: Literal["conversation.updated"] = "conversation.updated"
    conversation: ConversationResponse


class AssignmentEvent(ResponseModel):
    type: Literal["assignment"] = "assignment"
    conversation_id: UUID
    assignee_member_id: UUID | None


def publish_conversation_event(
    session: Session, conversation: Conversation, event_type: str, entity_id: UUID | None = None
) -> None:
    reference = EventReference(
        type=event_type,
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        entity_id=entity_id,
    )
    publish_event(session, reference)


def publish_conversation_updated(
    session: Session, conversation: Conversation, recipient_member_id: UUID | None = None
) -> None:
    """Send the conversation to `recipient_member_id`, or to every member when it is None."""
    publish_conversation_event(session, conversation, "conversation.updated", recipient_member_id)


def load_conversation_events(
    session: Session, reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, ConversationUpdatedEvent]:
    viewer_ids = {reference.entity_id} if reference.entity_id else member_ids
    conversations = load_conversation_by_viewer(session, reference.conversation_id, viewer_ids)
    return {
        viewer_id: ConversationUpdatedEvent(conversation=conversation)
        for viewer_id, conversation in conversations.items()
    }


def load_assignment_events(
    _session: Session, reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, AssignmentEvent]:
    event = AssignmentEvent(
        conversation_id=reference.conversation_id, assignee_member_id=reference.entity_id
    )
    return dict.fromkeys(member_ids, event)


EVENTS = [
    EventDefinition("conversation.updated", ConversationUpdatedEvent, load_conversation_events),
    EventDefinition("assignment", AssignmentEvent, load_assignment_events),
]
