"""Derives thumbnails, dimensions and durations from staged files.

Pillow and PyAV add about 25 MB to a process, so the modules that use them are imported on first
use. Processes that handle no media never load them.
"""

from pathlib import PurePosixPath
from threading import BoundedSemaphore

from baton.models.media import Media
from baton.modules.media.errors import UnsupportedVideoCodecError
from baton.modules.media.storage import MediaFiles

AAC_MIME = "audio/mp4"
# iOS plays neither.
TRANSCODED_AUDIO_MIMES = ("audio/ogg", "audio/amr")

# Bounds the memory of a process that receives many large images at once.
decoder_semaphore = BoundedSemaphore(2)


def extract_metadata(media: Media, files: MediaFiles) -> None:
    """Set the dimensions and duration that `media.mime` has, and write its thumbnail."""
    if media.mime.startswith("image/"):
        extract_image_metadata(media, files)
    elif media.mime.startswith(("audio/", "video/")):
        extract_audio_video_metadata(media, files)


def extract_image_metadata(media: Media, files: MediaFiles) -> None:
    from baton.modules.media.images import create_image_thumbnail

    with decoder_semaphore:
        media.width, media.height = create_image_thumbnail(files.content_path, files.thumbnail_path)


def extract_audio_video_metadata(media: Media, files: MediaFiles) -> None:
    from baton.modules.media import audio_video

    media.duration_s = audio_video.read_duration_seconds(files.content_path)
    if audio_video.is_audio_only(files.content_path):
        # The signature of a container does not tell which streams it holds.
        media.mime = media.mime.replace("video/", "audio/")
    if media.mime.startswith("video/"):
        with decoder_semaphore:
            media.width, media.height = audio_video.create_video_poster(
                files.content_path, files.thumbnail_path
            )


def require_sendable_codecs(media: Media, files: MediaFiles) -> None:
    """WhatsApp accepts only H.264 with at most one AAC stream, which every browser also plays."""
    if not media.mime.startswith("video/"):
        return
    from baton.modules.media.audio_video import read_codec_names

    video_codecs, audio_codecs = read_codec_names(files.content_path)
    if video_codecs != ["h264"] or audio_codecs not in ([], ["aac"]):
        raise UnsupportedVideoCodecError(
            f"video_codecs={video_codecs} with audio_codecs={audio_codecs} is not h264 "
            "with at most one aac stream"
        )


def convert_to_playable_audio(media: Media, files: MediaFiles) -> None:
    from baton.modules.media.audio_video import transcode_to_aac

    if media.mime not in TRANSCODED_AUDIO_MIMES:
        return
    output_path = files.directory / "transcoded"
    transcode_to_aac(files.content_path, output_path)
    output_path.replace(files.content_path)
    media.mime = AAC_MIME
    media.file_name = f"{PurePosixPath(media.file_name).stem}.m4a"
