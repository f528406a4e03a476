"""Sends one stored message to the Cloud API at most once: the API has no idempotency key."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import enqueue_job
from baton.core.tasks import RetryJobError
from baton.models.message import DeliveryStatus, Message
from baton.models.message_codes import DeliveryFailure
from baton.modules.conversations.jobs import DispatchMessageJob
from baton.modules.conversations.locking import lock_message
from baton.modules.messages.delivery import advance_delivery, fail_delivery
from baton.modules.messages.service import is_blocked_by_window
from baton.modules.whatsapp.error_codes import get_rejection_failure
from baton.modules.whatsapp.health import record_accepted_request, record_channel_failure
from baton.modules.whatsapp.jobs import ExpireDispatchJob
from baton.modules.whatsapp.outbound_message import build_outbound_message
from baton.modules.whatsapp_media.outbound import upload_message_media
from baton.modules.workspaces.credentials import get_whatsapp_credentials
from baton.providers.whatsapp.interface import (
    OutboundMessage,
    WhatsAppCredentials,
    WhatsAppOutcomeUnknownError,
    WhatsAppRejectedError,
)

CONFIRMATION_TIMEOUT = timedelta(seconds=60)
# The Cloud API documents a backoff of 4^n seconds for its rate limits.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (1, 4, 16, 64)]


def dispatch_message(context: AppContext, job: DispatchMessageJob) -> None:
    try:
        provider_media_id = upload_message_media(context, job.message_id) if job.has_media else None
        request = start_dispatch(context, job.message_id, provider_media_id)
        if request is None:
            return
        external_id = context.providers.whatsapp.send_message(*request)
    except WhatsAppRejectedError as error:
        record_rejection(context, job.message_id, error)
    except WhatsAppOutcomeUnknownError:
        with context.database.begin() as session:
            schedule_dispatch_expiry(session, session.get_one(Message, job.message_id))
    else:
        record_acceptance(context, job.message_id, external_id)


def start_dispatch(
    context: AppContext, message_id: UUID, provider_media_id: str | None
) -> tuple[WhatsAppCredentials, OutboundMessage] | None:
    """Commit the attempt and return its request, or return None if nothing must be sent."""
    with context.database.begin(is_prepared=True) as session:
        conversation, message = lock_message(session, message_id)
        if message.delivery is not DeliveryStatus.PENDING:
            return None
        if message.dispatch_started_at:
            # An earlier run of this job was interrupted, possibly after the API accepted it.
            schedule_dispatch_expiry(session, message)
            return None
        credentials = get_whatsapp_credentials(context.settings, conversation.workspace)
        if credentials is None:
            fail_delivery(session, conversation, message, DeliveryFailure.CHANNEL_DISCONNECTED)
            return None
        if is_blocked_by_window(conversation, message):
            fail_delivery(session, conversation, message, DeliveryFailure.WINDOW_CLOSED)
            return None
        message.dispatch_started_at = get_current_time()
        message.dispatch_attempt_count += 1
        return credentials, build_outbound_message(conversation, message, provider_media_id)


def record_acceptance(context: AppContext, message_id: UUID, external_id: str) -> None:
    with context.database.begin(is_prepared=True) as session:
        conversation, message = lock_message(session, message_id)
        if external_id in (message.previous_external_ids or []):
            # A status webhook failed this attempt during the call, and a member has retried it.
            return
        message.external_id = external_id
        advance_delivery(session, conversation, message, DeliveryStatus.SENT)
        record_accepted_request(session, conversation.workspace)


def record_rejection(context: AppContext, message_id: UUID, error: WhatsAppRejectedError) -> None:
    with context.database.begin() as session:
        conversation, message = lock_message(session, message_id)
        message.dispatch_started_at = None
        if not error.is_retryable or message.dispatch_attempt_count > len(RETRY_DELAYS):
            failure = get_rejection_failure(error)
            fail_delivery(session, conversation, message, failure, error.code)
            record_channel_failure(session, conversation.workspace_id, failure)
            return
    raise RetryJobError(RETRY_DELAYS[message.dispatch_attempt_count - 1])


def schedule_dispatch_expiry(session: Session, message: Message) -> None:
    job = ExpireDispatchJob(message_id=message.id, dispatch_started_at=message.dispatch_started_at)
    enqueue_job(session, job, run_at=get_current_time() + CONFIRMATION_TIMEOUT)


def expire_dispatch(context: AppContext, job: ExpireDispatchJob) -> None:
    with context.database.begin() as session:
        conversation, message = lock_message(session, job.message_id)
        is_same_attempt = message.dispatch_started_at == job.dispatch_started_at
        if is_same_attempt and message.delivery is DeliveryStatus.PENDING:
            fail_delivery(session, conversation, message, DeliveryFailure.NOT_CONFIRMED)


def fail_undispatched_message(context: AppContext, job: DispatchMessageJob) -> None:
    with context.database.begin() as session:
        conversation, message = lock_message(session, job.message_id)
        if message.delivery is DeliveryStatus.PENDING:
            fail_delivery(session, conversation, message, DeliveryFailure.UNKNOWN)
