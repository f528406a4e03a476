from typing import Any
from uuid import UUID

from baton.core.context import AppContext
from baton.models.message import DeliveryStatus, Message, MessageType
from baton.models.workspace import Workspace
from baton.modules.conversations.locking import lock_message
from baton.modules.media.storage import get_media_files
from baton.modules.workspaces.credentials import get_whatsapp_credentials
from baton.providers.whatsapp.interface import WhatsAppRejectedError
from baton.providers.whatsapp.media import OutboundFile


def upload_message_media(context: AppContext, message_id: UUID) -> str | None:
    """Upload the file of a message that is about to be sent, and return its WhatsApp media id.

    An upload is safe to repeat, so it precedes the commit of `dispatch_started_at`. A rejected
    upload counts as a dispatch attempt.
    """
    with context.database.begin() as session:
        message = session.get_one(Message, message_id)
        is_sendable = message.delivery is DeliveryStatus.PENDING and not message.dispatch_started_at
        media = message.media
        if media is None or not is_sendable:
            return None
        workspace = session.get_one(Workspace, message.workspace_id)
    credentials = get_whatsapp_credentials(context.settings, workspace)
    if credentials is None:
        return None
    path = get_media_files(context.settings, media.storage_key).content_path
    try:
        return context.providers.whatsapp.upload_media(
            credentials, OutboundFile(path, media.file_name, media.mime)
        )
    except WhatsAppRejectedError:
        with context.database.begin() as session:
            _, message = lock_message(session, message_id)
            message.dispatch_attempt_count += 1
        raise


def build_media_content(message: Message, provider_media_id: str | None) -> dict[str, Any]:
    content = {"id": provider_media_id}
    if message.body:
        content["caption"] = message.body
    if message.media and message.type is MessageType.DOCUMENT:
        content["filename"] = message.media.file_name
    return content
