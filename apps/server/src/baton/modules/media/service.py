from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from baton.core.errors import InvalidRequestError, NotFoundError
from baton.models.media import Media
from baton.models.message import Message, MessageType
from baton.modules.media.formats import UPLOAD_FORMATS

IS_UPLOAD = Media.provider_media_id.is_(None)
HAS_VISIBLE_MESSAGE = exists().where(Message.media_id == Media.id, Message.deleted_at.is_(None))


def get_media(session: Session, workspace_id: UUID, media_id: UUID) -> Media:
    """Return an upload, or WhatsApp media whose message its sender has not deleted."""
    media = session.scalar(
        select(Media).where(
            Media.id == media_id,
            Media.workspace_id == workspace_id,
            or_(IS_UPLOAD, HAS_VISIBLE_MESSAGE),
        )
    )
    if media is None:
        raise NotFoundError(f"media_id={media_id} does not exist")
    return media


def lock_upload(session: Session, workspace_id: UUID, media_id: UUID) -> Media:
    """Return an upload for a new message. The lock keeps the cleanup job from deleting it."""
    media = session.scalar(
        select(Media)
        .where(Media.id == media_id, Media.workspace_id == workspace_id, IS_UPLOAD)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise NotFoundError(f"media_id={media_id} does not exist")
    return media


def get_message_type(upload: Media) -> MessageType:
    return UPLOAD_FORMATS[upload.mime].message_type


def attach_upload(session: Session, workspace_id: UUID, message: Message, media_id: UUID) -> None:
    upload = lock_upload(session, workspace_id, media_id)
    if get_message_type(upload) is not message.type:
        raise InvalidRequestError(
            f"type={message.type} does not match mime={upload.mime} of media_id={media_id}",
            fields={"type": "media_type_mismatch"},
        )
    message.media = upload
