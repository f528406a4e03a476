from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference, publish_event
from baton.core.schemas import ResponseModel


class WorkspaceUpdatedEvent(ResponseModel):
    """The workspace's settings or members changed."""

    type: Literal["workspace.updated"] = "workspace.updated"


def publish_workspace_updated(session: Session, workspace_id: UUID) -> None:
    publish_event(session, EventReference(type="workspace.updated", workspace_id=workspace_id))


def load_workspace_events(
    _session: Session, _reference: EventReference, member_ids: set[UUID]
) -> dict[UUID, WorkspaceUpdatedEvent]:
    return dict.fromkeys(member_ids, WorkspaceUpdatedEvent())


EVENTS = [EventDefinition("workspace.updated", WorkspaceUpdatedEvent, load_workspace_events)]
