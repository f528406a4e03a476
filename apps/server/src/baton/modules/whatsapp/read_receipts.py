import structlog

from baton.core.context import AppContext
from baton.models.message import Message
from baton.models.workspace import Workspace
from baton.modules.conversations.jobs import SendReadReceiptJob
from baton.modules.whatsapp.error_codes import get_rejection_failure
from baton.modules.whatsapp.health import record_channel_failure
from baton.modules.workspaces.credentials import get_whatsapp_credentials
from baton.providers.whatsapp.interface import WhatsAppRejectedError

logger = structlog.get_logger()


def send_read_receipt(context: AppContext, job: SendReadReceiptJob) -> None:
    """The call is idempotent, so the outbox retries everything but a permanent rejection."""
    with context.database.begin() as session:
        message = session.get_one(Message, job.message_id)
        workspace = session.get_one(Workspace, message.workspace_id)
    credentials = get_whatsapp_credentials(context.settings, workspace)
    if credentials is None or message.external_id is None:
        return
    try:
        context.providers.whatsapp.mark_message_read(credentials, message.external_id)
    except WhatsAppRejectedError as error:
        if error.is_retryable:
            raise
        logger.warning("read_receipt_rejected", message_id=message.id, code=error.code)
        with context.database.begin() as session:
            record_channel_failure(session, workspace.id, get_rejection_failure(error))
