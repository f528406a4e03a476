"""Links a quote to a message whose webhook arrives later.

A job polls for the quoted message, so that storing a message needs no query for quotes of it.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import Job, enqueue_job
from baton.core.tasks import RetryJobError
from baton.models.contact import Contact
from baton.models.message import Message
from baton.modules.conversations.locking import lock_message
from baton.modules.conversations.message_updates import propagate_message_update
from baton.modules.whatsapp_webhook.queries import find_message, find_referenced_message_id

FIRST_LOOKUP_DELAY = timedelta(seconds=2)
# WhatsApp retries a webhook for up to 7 days.
LOOKUP_TIMEOUT = timedelta(days=7)


class ResolveQuoteJob(Job):
    kind = "resolve_quote"

    contact_id: UUID
    external_id: str
    quoted_external_id: str
    received_at: datetime


def set_quote(
    session: Session, contact: Contact, message: Message, quoted_external_id: str
) -> None:
    message.quoted_message_id = find_referenced_message_id(session, contact, quoted_external_id)
    message.is_quote_unavailable = message.quoted_message_id is None
    if message.is_quote_unavailable:
        job = ResolveQuoteJob(
            contact_id=contact.id,
            external_id=message.external_id,
            quoted_external_id=quoted_external_id,
            received_at=get_current_time(),
        )
        enqueue_job(session, job, run_at=job.received_at + FIRST_LOOKUP_DELAY)


def resolve_quote(context: AppContext, job: ResolveQuoteJob) -> None:
    with context.database.begin() as session:
        contact = session.get_one(Contact, job.contact_id)
        message = find_message(session, contact.workspace_id, job.external_id)
        quoted_message_id = find_referenced_message_id(session, contact, job.quoted_external_id)
        if message and quoted_message_id:
            link_quote(session, message.id, quoted_message_id)
            return
    elapsed_time = get_current_time() - job.received_at
    if elapsed_time < LOOKUP_TIMEOUT:
        # Doubles the interval between lookups.
        raise RetryJobError(elapsed_time)


def link_quote(session: Session, message_id: UUID, quoted_message_id: UUID) -> None:
    conversation, message = lock_message(session, message_id)
    # A deletion clears the flag.
    if message.is_quote_unavailable:
        message.quoted_message_id, message.is_quote_unavailable = quoted_message_id, False
        propagate_message_update(session, conversation, message)
