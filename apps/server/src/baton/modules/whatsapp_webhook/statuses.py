from contextlib import suppress
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session

from baton.models.message import DeliveryStatus, Message, MessageSender
from baton.modules.conversations.locking import lock_message
from baton.modules.messages.delivery import advance_delivery, fail_delivery
from baton.modules.whatsapp.error_codes import get_delivery_failure
from baton.modules.whatsapp.health import record_channel_failure, record_confirmed_send
from baton.modules.whatsapp_webhook.revisions import revise_stored_message
from baton.modules.whatsapp_webhook.schemas import WebhookStatus

SUCCESS_STATUSES = {
    "sent": DeliveryStatus.SENT,
    "delivered": DeliveryStatus.DELIVERED,
    "read": DeliveryStatus.READ,
    "played": DeliveryStatus.READ,
}
UNSETTLED_STATUSES = (DeliveryStatus.PENDING, DeliveryStatus.SENT)

MESSAGE_ID_STATEMENT = select(Message.id).where(
    Message.workspace_id == bindparam("workspace_id"),
    Message.sender != MessageSender.CUSTOMER,
    or_(Message.external_id == bindparam("external_id"), Message.id == bindparam("message_id")),
)


def find_message_id(session: Session, workspace_id: UUID, status: WebhookStatus) -> UUID | None:
    parameters = {"workspace_id": workspace_id, "external_id": status.id, "message_id": None}
    # The callback data identifies a message whose send response is not stored yet.
    with suppress(ValueError):
        parameters["message_id"] = UUID(status.biz_opaque_callback_data or "")
    return session.scalar(MESSAGE_ID_STATEMENT, parameters)


def apply_status(session: Session, workspace_id: UUID, status: WebhookStatus) -> None:
    message_id = find_message_id(session, workspace_id, status)
    if message_id is None:
        return
    conversation, message = lock_message(session, message_id)
    is_previous_attempt = status.id in (message.previous_external_ids or [])
    if is_previous_attempt and status.status in ("sent", "failed"):
        # These describe the attempt before an explicit retry, not the retry.
        return
    if not is_previous_attempt and message.external_id is None:
        message.external_id = status.id
        revise_stored_message(session, conversation, message)
    if status.status in SUCCESS_STATUSES:
        advance_delivery(session, conversation, message, SUCCESS_STATUSES[status.status])
        record_confirmed_send(session, conversation, message)
    elif status.status == "failed" and message.delivery in UNSETTLED_STATUSES:
        failure = get_delivery_failure(status.error_code)
        fail_delivery(session, conversation, message, failure, status.error_code)
        record_channel_failure(session, workspace_id, failure)
