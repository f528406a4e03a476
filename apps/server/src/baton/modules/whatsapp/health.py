"""Tracks failures that affect every send of a workspace, such as a revoked access token."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.models.message_codes import DeliveryFailure
from baton.models.notification import Notification, NotificationKind
from baton.models.workspace import ChannelFailure, Workspace
from baton.modules.notifications.service import list_admins, send_notification
from baton.modules.workspaces.events import publish_workspace_updated

CHANNEL_FAILURES = {DeliveryFailure(failure.value): failure for failure in ChannelFailure}
NOTIFICATION_TITLES = {
    ChannelFailure.CHANNEL_DISCONNECTED: "WhatsApp is disconnected",
    ChannelFailure.NUMBER_NOT_REGISTERED: "The business number is not set up",
    ChannelFailure.ACCOUNT_RESTRICTED: "WhatsApp has restricted this account",
    ChannelFailure.BILLING_PROBLEM: "There is a WhatsApp billing problem",
}


def record_channel_failure(session: Session, workspace_id: UUID, cause: DeliveryFailure) -> None:
    """Notify the admins once per outage. A `cause` that concerns one message is ignored."""
    failure = CHANNEL_FAILURES.get(cause)
    if failure is None:
        return
    updated_id = session.scalar(
        update(Workspace)
        .where(Workspace.id == workspace_id, Workspace.whatsapp_failure.is_distinct_from(failure))
        .values(whatsapp_failure=failure, whatsapp_failed_at=get_current_time())
        .returning(Workspace.id)
    )
    if updated_id is None:
        return
    publish_workspace_updated(session, workspace_id)
    admins = list_admins(session, workspace_id)
    notification = Notification(
        workspace_id=workspace_id,
        kind=NotificationKind.CHANNEL_FAILURE,
        title=NOTIFICATION_TITLES[failure],
        body="Replies are not being sent. Open Settings, then Channels, to fix it.",
    )
    send_notification(session, admins, notification)


def clear_channel_failure(session: Session, workspace: Workspace) -> None:
    workspace.whatsapp_failure = workspace.whatsapp_failed_at = None
    publish_workspace_updated(session, workspace.id)


def record_accepted_request(session: Session, workspace: Workspace) -> None:
    """An accepted request proves only the token: other failures can follow by webhook."""
    if workspace.whatsapp_failure is ChannelFailure.CHANNEL_DISCONNECTED:
        clear_channel_failure(session, workspace)


def record_confirmed_send(session: Session, conversation: Conversation, message: Message) -> None:
    failed_at = conversation.workspace.whatsapp_failed_at
    if failed_at and message.dispatch_started_at and message.dispatch_started_at > failed_at:
        clear_channel_failure(session, conversation.workspace)
