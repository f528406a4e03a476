from shutil import copyfile
from uuid import UUID

from baton.core.settings import Settings
from baton.models.media import Media
from baton.models.message import MessageType
from baton.modules.media.storage import generate_storage_key, stage_media_files
from baton.modules.whatsapp_media.tasks import process_downloaded_file
from dev.server.seed.scripts import Attachment
from dev.simulator.whatsapp.media_store import SAMPLE_DIRECTORY


def store_attachment(
    settings: Settings, workspace_id: UUID, attachment: Attachment, message_type: MessageType
) -> Media:
    media = Media(
        workspace_id=workspace_id,
        storage_key=generate_storage_key(workspace_id),
        file_name=attachment.file_name or attachment.sample_name,
    )
    with stage_media_files(settings, media.storage_key) as files:
        copyfile(SAMPLE_DIRECTORY / attachment.sample_name, files.content_path)
        process_downloaded_file(media, files, message_type)
    return media
