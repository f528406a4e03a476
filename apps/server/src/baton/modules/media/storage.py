"""Each media row has one directory under `MEDIA_DIRECTORY`, named by its `storage_key`."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from baton.core.settings import Settings

STAGING_DIRECTORY_NAME = "staging"


@dataclass(frozen=True)
class MediaFiles:
    directory: Path

    @property
    def content_path(self) -> Path:
        return self.directory / "content"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail.webp"


def generate_storage_key(workspace_id: UUID) -> str:
    name = uuid4().hex
    return f"{workspace_id}/{name[:2]}/{name}"


def get_media_files(settings: Settings, storage_key: str) -> MediaFiles:
    return MediaFiles(settings.media_directory / storage_key)


@contextmanager
def stage_media_files(settings: Settings, storage_key: str) -> Iterator[MediaFiles]:
    """Yield temporary files, which move to `storage_key` unless the block raises."""
    staging_directory = settings.media_directory / STAGING_DIRECTORY_NAME
    staging_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=staging_directory) as temporary_directory:
        staged_files = MediaFiles(Path(temporary_directory))
        yield staged_files
        target_directory = get_media_files(settings, storage_key).directory
        target_directory.mkdir(parents=True, exist_ok=True)
        for path in staged_files.directory.iterdir():
            with path.open("rb+") as file:
                os.fsync(file)
            path.replace(target_directory / path.name)


def delete_media_files(settings: Settings, storage_key: str) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_media_files(settings, storage_key).directory)
