from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.jobs import enqueue_job
from baton.models.media import Media, MediaState
from baton.modules.media.detection import UNKNOWN_MIME
from baton.modules.media.file_names import build_file_name
from baton.modules.media.jobs import CopyInboundMediaJob
from baton.modules.media.storage import generate_storage_key


def create_inbound_media(
    session: Session,
    workspace_id: UUID,
    *,
    provider_media_id: str,
    mime: str | None,
    file_name: str | None,
) -> Media:
    """Store a pending row and its copy job. The caller attaches it in the same transaction."""
    declared_mime = (mime or UNKNOWN_MIME).partition(";")[0].strip().lower()
    media = Media(
        workspace_id=workspace_id,
        storage_key=generate_storage_key(workspace_id),
        provider_media_id=provider_media_id,
        mime=declared_mime,
        file_name=build_file_name(file_name, declared_mime),
    )
    session.add(media)
    session.flush()
    request_media_copy(session, media)
    return media


def request_media_copy(session: Session, media: Media) -> None:
    media.state = MediaState.PENDING
    enqueue_job(session, CopyInboundMediaJob(media_id=media.id, requested_at=get_current_time()))
