from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition, Stream

from baton.modules.media.errors import UnreadableMediaError
from baton.modules.media.images import require_decodable_resolution, resize_to_thumbnail

# Excludes playlist formats, which make FFmpeg open other files and URLs.
CONTAINER_OPTIONS = {"format_whitelist": "aac,amr,matroska,mp3,mp4,ogg,wav"}
AAC_SAMPLE_RATE = 48_000
AAC_BIT_RATE = 64_000


@contextmanager
def open_container(path: Path) -> Iterator[InputContainer]:
    try:
        with av.open(str(path), container_options=CONTAINER_OPTIONS) as container:
            yield container
    except av.FFmpegError as error:
        raise UnreadableMediaError("audio or video data is truncated or corrupt") from error


def read_duration_seconds(path: Path) -> int | None:
    with open_container(path) as container:
        if container.duration is None:
            return None
        return max(1, round(container.duration / av.time_base))


def is_audio_only(path: Path) -> bool:
    with open_container(path) as container:
        return bool(container.streams.audio) and not container.streams.video


def read_codec_names(path: Path) -> tuple[list[str], list[str]]:
    """Return the codec of each video stream and of each audio stream."""
    with open_container(path) as container:
        streams = container.streams
        return list_codec_names(streams.video), list_codec_names(streams.audio)


def list_codec_names(streams: Iterable[Stream]) -> list[str]:
    # A stream that FFmpeg cannot decode has no codec context.
    return [
        stream.codec_context.codec.canonical_name if stream.codec_context else "unknown"
        for stream in streams
        # Cover art is stored as a video stream.
        if Disposition.attached_pic not in stream.disposition
    ]


def create_video_poster(video_path: Path, poster_path: Path) -> tuple[int, int]:
    """Write the first frame as an upright thumbnail, and return its original width and height."""
    with open_container(video_path) as container:
        frame = next(container.decode(video=0), None) if container.streams.video else None
    if frame is None:
        raise UnreadableMediaError("container has no video frame")
    require_decodable_resolution(frame.width, frame.height)
    image = frame.to_image().rotate(frame.rotation, expand=True)
    resize_to_thumbnail(image).save(poster_path)
    return image.width, image.height


def transcode_to_aac(input_path: Path, output_path: Path) -> None:
    with (
        open_container(input_path) as source,
        av.open(str(output_path), "w", "ipod", options={"movflags": "faststart"}) as target,
    ):
        if not source.streams.audio:
            raise UnreadableMediaError("container has no audio stream")
        stream = target.add_stream("aac", AAC_SAMPLE_RATE, layout="mono", bit_rate=AAC_BIT_RATE)
        for frame in source.decode(audio=0):
            # The encoder then numbers the samples itself, without the Opus pre-skip offset.
            frame.pts = None
            target.mux(stream.encode(frame))
        target.mux(stream.encode(None))
