import json

import structlog

from baton.core.context import AppContext
from baton.core.errors import InvalidRequestError
from baton.core.text import sanitize_json
from baton.modules.templates.synchronization import TEMPLATE_WEBHOOK_FIELDS, enqueue_template_syncs
from baton.modules.whatsapp.error_codes import get_delivery_failure
from baton.modules.whatsapp.health import record_channel_failure
from baton.modules.whatsapp_webhook.messages import process_message
from baton.modules.whatsapp_webhook.queries import find_workspace_id
from baton.modules.whatsapp_webhook.schemas import (
    MessagesValue,
    WebhookBody,
    WebhookChange,
    WebhookContact,
    WebhookEcho,
    WebhookEntry,
    WebhookError,
    WebhookMessage,
    WebhookStatus,
)
from baton.modules.whatsapp_webhook.statuses import apply_status
from baton.modules.whatsapp_webhook.validation import parse_valid_items

MESSAGE_WEBHOOK_FIELDS = {"messages", "smb_message_echoes"}

logger = structlog.get_logger()


def process_webhook(context: AppContext, raw_body: bytes) -> None:
    """Store every update before returning. A database error makes WhatsApp send it again."""
    try:
        body = WebhookBody.model_validate(sanitize_json(json.loads(raw_body)))
    except (ValueError, RecursionError) as error:
        raise InvalidRequestError(
            "request body is not a JSON object with an entry array"
        ) from error
    for entry in parse_valid_items(WebhookEntry, body.entry):
        for change in parse_valid_items(WebhookChange, entry.changes):
            if change.field in MESSAGE_WEBHOOK_FIELDS:
                for value in parse_valid_items(MessagesValue, [change.value]):
                    process_messages_value(context, value)
            elif change.field in TEMPLATE_WEBHOOK_FIELDS:
                with context.database.begin() as session:
                    enqueue_template_syncs(session, business_account_id=entry.id)
            else:
                logger.info("webhook_field_ignored", field=change.field)


def process_messages_value(context: AppContext, value: MessagesValue) -> None:
    profiles = parse_valid_items(WebhookContact, value.contacts)
    messages = [
        *parse_valid_items(WebhookMessage, value.messages),
        *parse_valid_items(WebhookEcho, value.message_echoes),
    ]
    items: list[WebhookMessage | WebhookStatus | WebhookError] = [
        *sorted(messages, key=lambda message: message.timestamp),
        *parse_valid_items(WebhookStatus, value.statuses),
        *parse_valid_items(WebhookError, value.errors),
    ]
    # One transaction per item, so that a request never holds two conversation locks.
    for item in items:
        with context.database.begin(is_prepared=True) as session:
            workspace_id = find_workspace_id(session, value.phone_number_id)
            if workspace_id is None:
                logger.warning("webhook_workspace_not_found", phone_number_id=value.phone_number_id)
                return
            if isinstance(item, WebhookMessage):
                process_message(session, workspace_id, item, profiles)
            elif isinstance(item, WebhookStatus):
                apply_status(session, workspace_id, item)
            else:
                logger.warning("webhook_reported_error", workspace_id=workspace_id, code=item.code)
                record_channel_failure(session, workspace_id, get_delivery_failure(item.code))
