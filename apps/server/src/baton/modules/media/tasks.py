import shutil
from datetime import datetime, timedelta

from sqlalchemy import exists, select

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.settings import Settings
from baton.core.tasks import Task
from baton.models.media import Media
from baton.models.message import Message
from baton.modules.media.jobs import DeleteUnusedMediaJob
from baton.modules.media.storage import STAGING_DIRECTORY_NAME, delete_media_files

UNUSED_MEDIA_RETENTION = timedelta(hours=24)


def delete_unused_media(context: AppContext, _job: DeleteUnusedMediaJob) -> None:
    """Delete uploads that were never sent, and the media of deleted messages."""
    created_before = get_current_time() - UNUSED_MEDIA_RETENTION
    with context.database.begin() as session:
        unused_media = session.scalars(
            select(Media)
            .where(Media.created_at < created_before, ~exists().where(Message.media_id == Media.id))
            .with_for_update(skip_locked=True)
        ).all()
        for media in unused_media:
            session.delete(media)
        # The foreign key refuses a row that was attached meanwhile, before its files are deleted.
        session.flush()
        for media in unused_media:
            delete_media_files(context.settings, media.storage_key)
    delete_abandoned_staging_files(context.settings, created_before)


def delete_abandoned_staging_files(settings: Settings, modified_before: datetime) -> None:
    """A process that is killed during a transfer leaves its staging directory behind."""
    for directory in (settings.media_directory / STAGING_DIRECTORY_NAME).glob("*"):
        if directory.stat().st_mtime < modified_before.timestamp():
            shutil.rmtree(directory)


TASKS = [Task(DeleteUnusedMediaJob, delete_unused_media, interval=timedelta(hours=6))]
