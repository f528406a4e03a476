from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from baton.core.settings import Settings
from baton.models.conversation import Conversation, ConversationSource
from baton.models.workspace import Workspace
from baton.modules.channels.schemas import WhatsAppChannelResponse, WhatsAppConnection

RECENT_CONVERSATION_COUNT = 200


def find_last_received_at(session: Session, workspace_id: UUID) -> datetime | None:
    """Read only recently active conversations: the arrival time has no index."""
    recent_conversations = (
        select(Conversation.last_customer_message_created_at.label("received_at"))
        .filter_by(workspace_id=workspace_id, source=ConversationSource.WHATSAPP)
        .order_by(Conversation.last_message_at.desc())
        .limit(RECENT_CONVERSATION_COUNT)
        .subquery()
    )
    received_at: datetime | None = session.scalar(func.max(recent_conversations.c.received_at))
    return received_at


def get_whatsapp_channel(
    session: Session, settings: Settings, workspace_id: UUID
) -> WhatsAppChannelResponse:
    workspace = session.get_one(Workspace, workspace_id)
    connection = None
    if workspace.whatsapp_phone_number_id:
        connection = WhatsAppConnection(
            phone_number_id=workspace.whatsapp_phone_number_id,
            business_account_id=workspace.whatsapp_business_account_id,
            display_phone_number=workspace.whatsapp_display_phone_number,
            verified_name=workspace.whatsapp_verified_name,
            failure=workspace.whatsapp_failure,
            last_received_at=find_last_received_at(session, workspace_id),
        )
    return WhatsAppChannelResponse(
        connection=connection,
        webhook_url=settings.build_public_url("/webhooks/whatsapp"),
        is_webhook_configured=bool(settings.whatsapp_app_secret and settings.whatsapp_verify_token),
    )
