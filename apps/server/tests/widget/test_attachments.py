import pytest

from baton.models.message import MessageType
from baton.modules.widget.limits import MAX_UPLOAD_SIZE_BYTES


@pytest.fixture
def photo(encode_image):
    return encode_image("JPEG")


@pytest.fixture
def agent_media_id(agent_api, photo):
    return agent_api.post("/media", files={"file": ("label.jpg", photo)}).json()["id"]


def test_photo_of_visitor_reaches_agent(visitor_api, web_conversation_id, agent_api, photo):
    visitor_api.send_file(photo)

    [message] = agent_api.list_messages(web_conversation_id, type="image")
    assert agent_api.get(f"/media/{message['media_id']}").content == photo


def test_photo_of_agent_reaches_visitor(visitor_api, store_agent_message, agent_media_id, photo):
    store_agent_message(type=MessageType.IMAGE, media_id=agent_media_id)

    assert visitor_api.get(f"/widget/media/{agent_media_id}").content == photo


def test_photo_has_thumbnail(visitor_api, photo):
    media = visitor_api.send_file(photo).json()["media"]

    response = visitor_api.get(f"/widget/media/{media['id']}/thumbnail")

    assert response.headers["Content-Type"] == "image/webp"


def test_repeated_upload_returns_stored_message(visitor_api, photo):
    first_response = visitor_api.send_file(photo, client_id="key-1").raise_for_status()

    second_response = visitor_api.send_file(photo, client_id="key-1")

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_media_of_other_visitor_is_not_found(
    visitor_api, web_conversation_id, create_visitor, photo, suffix
):
    media = create_visitor().send_file(photo).json()["media"]

    assert visitor_api.get(f"/widget/media/{media['id']}{suffix}").status_code == 404


def test_unsent_upload_of_agent_is_not_found(visitor_api, web_conversation_id, agent_media_id):
    assert visitor_api.get(f"/widget/media/{agent_media_id}").status_code == 404


def test_media_of_note_is_not_found(visitor_api, store_agent_message, agent_media_id):
    store_agent_message(type=MessageType.NOTE, media_id=agent_media_id)

    assert visitor_api.get(f"/widget/media/{agent_media_id}").status_code == 404


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (100_000, 413)])
def test_upload_size_is_limited(visitor_api, excess_bytes, expected_status):
    content = b"a" * (MAX_UPLOAD_SIZE_BYTES + excess_bytes)

    assert visitor_api.send_file(content, "notes.txt").status_code == expected_status


def test_refused_first_upload_creates_no_conversation(visitor_api, agent_api):
    response = visitor_api.send_file(b"\x00\x01\x02", "photo.jpg")

    assert (response.status_code, agent_api.list_conversations()) == (415, [])
