import json
from typing import Any, TypeVar

import structlog
from pydantic import BaseModel, ValidationError
from sqlalchemy import select

from baton.core.context import AppContext
from baton.core.errors import InvalidRequestError
from baton.core.text import sanitize_json
from baton.models.workspace import Workspace
from baton.modules.whatsapp_webhook.messages import store_message
from baton.modules.whatsapp_webhook.schemas import (
    MessagesValue,
    WebhookBody,
    WebhookChange,
    WebhookContact,
    WebhookEntry,
    WebhookMessage,
    WebhookStatus,
)
from baton.modules.whatsapp_webhook.statuses import apply_status

ModelT = TypeVar("ModelT", bound=BaseModel)

logger = structlog.get_logger()


def parse_valid_items(model: type[ModelT], items: list[Any]) -> list[ModelT]:
    valid_items = []
    for item in items:
        try:
            valid_items.append(model.model_validate(item))
        except ValidationError as error:
            fields = [problem["loc"] for problem in error.errors()]
            logger.warning("webhook_item_invalid", model=model.__name__, fields=fields)
    return valid_items


def process_webhook(context: AppContext, raw_body: bytes) -> None:
    """Store every update before returning. A database error makes WhatsApp send it again."""
    try:
        body = WebhookBody.model_validate(sanitize_json(json.loads(raw_body)))
    except ValueError as error:
        raise InvalidRequestError(
            "request body is not a JSON object with an entry array"
        ) from error
    for entry in parse_valid_items(WebhookEntry, body.entry):
        for change in parse_valid_items(WebhookChange, entry.changes):
            if change.field == "messages":
                for value in parse_valid_items(MessagesValue, [change.value]):
                    process_messages_value(context, value)


def process_messages_value(context: AppContext, value: MessagesValue) -> None:
    with context.database.begin() as session:
        workspace_id = session.scalar(
            select(Workspace.id).where(Workspace.whatsapp_phone_number_id == value.phone_number_id)
        )
    if workspace_id is None:
        logger.warning("webhook_workspace_not_found", phone_number_id=value.phone_number_id)
        return
    contacts = parse_valid_items(WebhookContact, value.contacts)
    messages = parse_valid_items(WebhookMessage, value.messages)
    # One transaction per item, so that a request never holds two conversation locks.
    for message in sorted(messages, key=lambda message: message.timestamp):
        with context.database.begin() as session:
            store_message(session, workspace_id, message, contacts)
    for status in parse_valid_items(WebhookStatus, value.statuses):
        with context.database.begin() as session:
            apply_status(session, workspace_id, status)
