"""Delivery status changes of outbound messages. The caller holds the conversation lock."""

from sqlalchemy.orm import Session

from baton.core.metrics import record_delivery_failure
from baton.models.conversation import Conversation, ConversationMode, ConversationStatus
from baton.models.message import DeliveryStatus, Message, MessageSender
from baton.models.message_codes import DeliveryFailure
from baton.models.notification import NotificationKind
from baton.modules.conversations.events import (
    publish_conversation_event,
    publish_conversation_updated,
)
from baton.modules.conversations.handoff import HandoffReason, hand_off_conversation
from baton.modules.conversations.outbound import enqueue_dispatch
from baton.modules.conversations.preview import build_preview
from baton.modules.messages.awaiting_reply import recompute_awaiting_reply_since
from baton.modules.notifications.service import list_responsible_members, notify_members

DELIVERY_RANKS = {status: index for index, status in enumerate(DeliveryStatus)}


def advance_delivery(
    session: Session, conversation: Conversation, message: Message, status: DeliveryStatus
) -> None:
    """Record a successful `status`, unless the message already has a higher one."""
    if DELIVERY_RANKS[status] > DELIVERY_RANKS[message.delivery]:
        set_delivery(session, conversation, message, status, failure=None)


def fail_delivery(
    session: Session,
    conversation: Conversation,
    message: Message,
    failure: DeliveryFailure,
    provider_error_code: int | None = None,
) -> None:
    if DELIVERY_RANKS[message.delivery] >= DELIVERY_RANKS[DeliveryStatus.FAILED]:
        return
    message.provider_error_code = provider_error_code
    set_delivery(session, conversation, message, DeliveryStatus.FAILED, failure)
    if message.sender is not MessageSender.SYSTEM:
        escalate_failed_reply(session, conversation, message)
    record_delivery_failure(session, failure)


def restart_delivery(session: Session, conversation: Conversation, message: Message) -> None:
    if message.external_id:
        previous_ids = message.previous_external_ids or []
        message.previous_external_ids = [*previous_ids, message.external_id]
    message.external_id = message.dispatch_started_at = message.provider_error_code = None
    message.dispatch_attempt_count = 0
    set_delivery(session, conversation, message, DeliveryStatus.PENDING, failure=None)
    enqueue_dispatch(session, message)


def set_delivery(
    session: Session,
    conversation: Conversation,
    message: Message,
    status: DeliveryStatus,
    failure: DeliveryFailure | None,
) -> None:
    was_failed = message.delivery is DeliveryStatus.FAILED
    message.delivery = status
    message.delivery_failure = failure
    publish_conversation_event(session, conversation, "message.delivery", message.id)
    if was_failed or failure:
        conversation.has_failed_delivery = failure is not None
        recompute_awaiting_reply_since(session, conversation)
        publish_conversation_updated(session, conversation)


def escalate_failed_reply(session: Session, conversation: Conversation, reply: Message) -> None:
    if (
        reply.sender is MessageSender.BOT
        and conversation.mode is ConversationMode.BOT
        and conversation.status is not ConversationStatus.CLOSED
    ):
        hand_off_conversation(session, conversation, HandoffReason.REPLY_NOT_DELIVERED)
        return
    notify_members(
        session,
        list_responsible_members(session, conversation),
        conversation,
        NotificationKind.DELIVERY_FAILURE,
        f"Not delivered: {build_preview(reply)}",
        reply.id,
    )
