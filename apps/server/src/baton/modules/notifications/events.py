from typing import Literal
from uuid import UUID

from pydantic import computed_field
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from baton.core.database import execute_without_orm
from baton.core.events import EventDefinition, EventReference, publish_event
from baton.core.schemas import ResponseModel
from baton.models.notification import Notification, NotificationKind
from baton.modules.notifications.channels import NotificationChannel, get_notification_channel

NOTIFICATION_STATEMENT = select(Notification).where(Notification.id == bindparam("notification_id"))


class NotificationEvent(ResponseModel):
    type: Literal["notification"] = "notification"
    id: UUID
    kind: NotificationKind
    conversation_id: UUID | None
    message_id: UUID | None
    title: str
    body: str

    @computed_field
    def android_channel(self) -> NotificationChannel:
        return get_notification_channel(self.kind)


def publish_notification(session: Session, notification: Notification) -> None:
    reference = EventReference(
        type="notification", workspace_id=notification.workspace_id, entity_id=notification.id
    )
    publish_event(session, reference)


def load_notification_events(
    session: Session, reference: EventReference, _member_ids: set[UUID]
) -> dict[UUID, NotificationEvent]:
    parameters = {"notification_id": reference.entity_id}
    notification = execute_without_orm(session, NOTIFICATION_STATEMENT, parameters).one()
    event = NotificationEvent.model_validate(notification)
    return dict.fromkeys(notification.recipient_member_ids, event)


EVENTS = [EventDefinition("notification", NotificationEvent, load_notification_events)]
