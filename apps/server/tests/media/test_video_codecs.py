from io import BytesIO

import av
import pytest
from PIL import Image


def encode_video(video_codec, audio_codecs=()):
    buffer = BytesIO()
    with av.open(buffer, "w", "mp4") as container:
        video_stream = container.add_stream(video_codec, rate=1, width=64, height=64)
        audio_streams = [container.add_stream(codec, 48_000) for codec in audio_codecs]
        container.mux(video_stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 64)))))
        container.mux(video_stream.encode(None))
        for stream in audio_streams:
            silence = av.AudioFrame("s16", "stereo", 4800)
            silence.planes[0].update(bytes(silence.planes[0].buffer_size))
            silence.sample_rate = 48_000
            container.mux(stream.encode(silence) + stream.encode(None))
    return buffer.getvalue()


@pytest.mark.parametrize("audio_codecs", [[], ["aac"]])
def test_h264_video_is_accepted(upload_file, audio_codecs):
    assert upload_file("clip.mp4", encode_video("h264", audio_codecs)).status_code == 200


@pytest.mark.parametrize(
    ("video_codec", "audio_codecs"),
    [("hevc", ["aac"]), ("mpeg4", []), ("h264", ["mp3"]), ("h264", ["aac", "aac"])],
)
def test_video_that_whatsapp_refuses_is_refused(upload_file, video_codec, audio_codecs):
    response = upload_file("clip.mp4", encode_video(video_codec, audio_codecs))

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_video_codec")


def test_visitor_can_send_hevc_video(visitor_api):
    assert visitor_api.send_file(encode_video("hevc"), "clip.mp4").status_code == 200
