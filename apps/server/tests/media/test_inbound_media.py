from datetime import timedelta
from io import BytesIO

import av
import pytest

from baton.modules.media.formats import MEGABYTE
from dev.simulator.whatsapp.account import PHONE_NUMBER_ID

CUSTOMER = {"phone": "+447700900123", "name": "Priya Nair"}
TEMPORARY_ERROR_CODE = 131000
EXPIRED_MEDIA_CODE = 100


@pytest.fixture
def receive_file(simulator, whatsapp):
    def receive_file(name, content, mime):
        files = {"file": (name, content, mime)}
        simulator.post("/whatsapp/inbound-media", data=CUSTOMER, files=files).raise_for_status()

    return receive_file


@pytest.fixture
def receive_photo(receive_file, read_sample_file):
    return lambda: receive_file("photo.jpg", read_sample_file("photo.jpg"), "image/jpeg")


@pytest.fixture
def get_message(agent_api):
    def get_message():
        [conversation] = agent_api.list_conversations()
        [message] = agent_api.list_messages(conversation["id"], sender="customer")
        return message

    return get_message


@pytest.fixture
def get_media(get_message):
    return lambda: get_message()["media"]


@pytest.fixture
def voice_note(receive_file, read_sample_file, worker, get_media):
    receive_file("voice-note.ogg", read_sample_file("voice-note.ogg"), "audio/ogg")
    worker.run_jobs()
    return get_media()


def test_opus_voice_note_has_its_duration(voice_note):
    assert voice_note["duration_s"] == 7


def test_opus_voice_note_is_served_as_aac(agent_api, voice_note):
    response = agent_api.get(f"/media/{voice_note['id']}")

    with av.open(BytesIO(response.content)) as container:
        codec_name = container.streams.audio[0].codec_context.name
    assert (response.headers["content-type"], codec_name) == ("audio/mp4", "aac")


def test_media_is_pending_until_it_is_copied(receive_photo, get_media):
    receive_photo()

    assert get_media()["state"] == "pending"


def test_pending_media_is_not_served(agent_api, receive_photo, get_media):
    receive_photo()

    assert agent_api.get(f"/media/{get_media()['id']}").status_code == 404


def test_photo_over_the_outgoing_limit_is_copied(receive_file, read_sample_file, worker, get_media):
    receive_file("photo.jpg", read_sample_file("photo.jpg").ljust(6 * MEGABYTE), "image/jpeg")

    worker.run_jobs()

    assert get_media().items() >= {"state": "ready", "size_bytes": 6 * MEGABYTE}.items()


def test_undecodable_photo_is_kept_without_a_thumbnail(
    receive_file, read_sample_file, worker, get_media
):
    receive_file("photo.jpg", read_sample_file("photo.jpg")[:2000], "image/jpeg")

    worker.run_jobs()

    assert get_media().items() >= {"state": "ready", "width": None}.items()


def test_svg_is_served_as_a_text_attachment(agent_api, receive_file, worker, get_media):
    receive_file("logo.svg", b"<svg xmlns='http://www.w3.org/2000/svg'/>", "image/svg+xml")
    worker.run_jobs()

    headers = agent_api.get(f"/media/{get_media()['id']}").headers

    assert headers["content-type"] == "text/plain"
    assert headers["content-disposition"] == 'attachment; filename="logo.svg"'


def test_copy_is_retried_after_a_temporary_error(receive_photo, whatsapp, worker, clock, get_media):
    whatsapp.media.error_codes = [TEMPORARY_ERROR_CODE]
    receive_photo()
    worker.run_jobs()

    clock.shift(timedelta(minutes=1))
    worker.run_jobs()

    assert get_media()["state"] == "ready"


def test_truncated_download_is_repeated(
    agent_api, receive_photo, read_sample_file, whatsapp, worker, clock, get_media
):
    whatsapp.media.truncated_download_count = 1
    receive_photo()
    worker.run_jobs()

    clock.shift(timedelta(minutes=1))
    worker.run_jobs()

    assert agent_api.get(f"/media/{get_media()['id']}").content == read_sample_file("photo.jpg")


def test_copy_fails_after_30_minutes_of_errors(receive_photo, whatsapp, worker, clock, get_media):
    whatsapp.media.error_codes = [TEMPORARY_ERROR_CODE, TEMPORARY_ERROR_CODE]
    receive_photo()
    worker.run_jobs()

    clock.shift(timedelta(minutes=31))
    worker.run_jobs()

    assert get_media()["state"] == "failed"


def test_copy_of_expired_media_fails_at_once(receive_photo, whatsapp, worker, get_media):
    whatsapp.media.error_codes = [EXPIRED_MEDIA_CODE]
    receive_photo()

    worker.run_jobs()

    assert get_media()["state"] == "failed"


def test_member_can_retry_a_failed_copy(agent_api, receive_photo, whatsapp, worker, get_media):
    whatsapp.media.error_codes = [EXPIRED_MEDIA_CODE]
    receive_photo()
    worker.run_jobs()

    agent_api.post(f"/media/{get_media()['id']}/retry")
    worker.run_jobs()

    assert get_media()["state"] == "ready"


def test_media_of_a_deleted_message_is_not_served(
    agent_api, receive_photo, whatsapp, worker, get_message
):
    receive_photo()
    worker.run_jobs()
    message = get_message()
    deletion = {"type": "revoke", "revoke": {"original_message_id": message["external_id"]}}

    whatsapp.post_customer_message(PHONE_NUMBER_ID, content=deletion, **CUSTOMER)

    assert agent_api.get(f"/media/{message['media_id']}").status_code == 404
