from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.models.media import MediaState
from baton.models.message import Message
from baton.modules.conversations.locking import lock_message
from baton.modules.conversations.message_updates import propagate_message_update
from baton.modules.media.inbound import request_media_copy
from baton.modules.media.schemas import MediaResponse
from baton.modules.media.service import get_media


def find_media_message(session: Session, media_id: UUID) -> Message | None:
    """Return None if the message was deleted, or was a duplicate and so never stored."""
    return session.scalar(
        select(Message).where(Message.media_id == media_id, Message.deleted_at.is_(None))
    )


def publish_media_change(session: Session, media_id: UUID) -> None:
    if message := find_media_message(session, media_id):
        propagate_message_update(session, *lock_message(session, message.id))


def retry_media_copy(session: Session, workspace_id: UUID, media_id: UUID) -> MediaResponse:
    media = get_media(session, workspace_id, media_id)
    if media.state is MediaState.FAILED:
        publish_media_change(session, media.id)
        request_media_copy(session, media)
    return MediaResponse.model_validate(media)
