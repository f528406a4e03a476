"""Copies inbound media to our storage, since WhatsApp keeps it for only 7 days."""

from contextlib import suppress
from datetime import timedelta

import structlog

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.tasks import RetryJobError, Task
from baton.models.media import Media, MediaState
from baton.models.message import MessageType
from baton.models.workspace import Workspace
from baton.modules.media.detection import detect_mime
from baton.modules.media.errors import ResolutionTooHighError, UnreadableMediaError
from baton.modules.media.jobs import CopyInboundMediaJob
from baton.modules.media.processing import convert_to_playable_audio, extract_metadata
from baton.modules.media.storage import MediaFiles, stage_media_files
from baton.modules.whatsapp_media.service import find_media_message, publish_media_change
from baton.modules.workspaces.credentials import get_whatsapp_credentials
from baton.providers.whatsapp.interface import WhatsAppRejectedError

MIN_RETRY_DELAY = timedelta(seconds=1)
RETRY_TIMEOUT = timedelta(minutes=30)

logger = structlog.get_logger()


def copy_inbound_media(context: AppContext, job: CopyInboundMediaJob) -> None:
    with context.database.begin() as session:
        message = find_media_message(session, job.media_id)
        if message is None:
            return
        media = session.get_one(Media, job.media_id)
        workspace = session.get_one(Workspace, media.workspace_id)
    if media.state is not MediaState.PENDING or media.provider_media_id is None:
        return
    credentials = get_whatsapp_credentials(context.settings, workspace)
    if credentials is None:
        fail_media_copy(context, job)
        return
    try:
        with stage_media_files(context.settings, media.storage_key) as files:
            context.providers.whatsapp.download_media(
                credentials, media.provider_media_id, files.content_path
            )
            process_downloaded_file(media, files, message.type)
    except WhatsAppRejectedError as error:
        retry_or_fail_media_copy(context, job, error)
        return
    with context.database.begin() as session:
        media.state = MediaState.READY
        session.add(media)
        publish_media_change(session, media.id)


def process_downloaded_file(media: Media, files: MediaFiles, message_type: MessageType) -> None:
    media.mime = detect_mime(files.content_path)
    # A file that cannot be decoded is kept without a thumbnail, so that an agent can still save it.
    with suppress(ResolutionTooHighError, UnreadableMediaError):
        if message_type is MessageType.AUDIO:
            convert_to_playable_audio(media, files)
        extract_metadata(media, files)
    media.size_bytes = files.content_path.stat().st_size


def retry_or_fail_media_copy(
    context: AppContext, job: CopyInboundMediaJob, error: WhatsAppRejectedError
) -> None:
    logger.warning("media_download_failed", media_id=job.media_id, error_code=error.code)
    elapsed_time = get_current_time() - job.requested_at
    if error.is_retryable and elapsed_time < RETRY_TIMEOUT:
        # Waiting for the time already elapsed doubles the delay at each attempt.
        raise RetryJobError(max(elapsed_time, MIN_RETRY_DELAY))
    fail_media_copy(context, job)


def fail_media_copy(context: AppContext, job: CopyInboundMediaJob) -> None:
    with context.database.begin() as session:
        publish_media_change(session, job.media_id)
        media = session.get(Media, job.media_id)
        if media and media.state is MediaState.PENDING:
            media.state = MediaState.FAILED


TASKS = [Task(CopyInboundMediaJob, copy_inbound_media, handle_failure=fail_media_copy)]
