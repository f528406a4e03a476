from unittest.mock import Mock

import pytest

from baton.providers.whatsapp.cloud_api import CloudApiClient


@pytest.fixture
def send_sample_file(agent_api, human_conversation_id, upload_sample_file):
    def send_sample_file(sample_name="photo.jpg", message_type="image", caption=""):
        media_id = upload_sample_file(sample_name)["id"]
        return agent_api.send_message(
            human_conversation_id, caption, type=message_type, media_id=media_id
        )

    return send_sample_file


@pytest.fixture
def get_photo_delivery(agent_api, human_conversation_id):
    def get_photo_delivery():
        [message] = agent_api.list_messages(human_conversation_id, type="image")
        return message["delivery"], message["delivery_failure"]

    return get_photo_delivery


@pytest.mark.parametrize(
    ("sample_name", "message_type"),
    [("photo.jpg", "image"), ("video.mp4", "video"), ("document.pdf", "document")],
)
def test_customer_receives_the_file_and_caption(
    send_sample_file, worker, whatsapp, read_sample_file, sample_name, message_type
):
    send_sample_file(sample_name, message_type, "Your bike")

    worker.run_jobs()

    content = whatsapp.accepted_messages[0].body[message_type]
    assert content["caption"] == "Your bike"
    assert whatsapp.media.files[content["id"]].content == read_sample_file(sample_name)


def test_document_is_sent_with_its_name(send_sample_file, worker, whatsapp):
    send_sample_file("document.pdf", "document")

    worker.run_jobs()

    assert whatsapp.accepted_messages[0].body["document"]["filename"] == "document.pdf"


def test_later_text_waits_for_a_retried_upload(
    agent_api, human_conversation_id, send_sample_file, worker, whatsapp, clock
):
    whatsapp.media.error_codes = [131000]
    send_sample_file()
    agent_api.send_message(human_conversation_id, "That is the one")
    worker.run_jobs()

    clock.shift(1)
    worker.run_jobs()

    assert [message.body["type"] for message in whatsapp.accepted_messages] == ["image", "text"]


def test_interrupted_upload_is_repeated_and_sent(
    send_sample_file, worker, clock, monkeypatch, get_photo_delivery
):
    send_sample_file()
    with monkeypatch.context() as patch:
        patch.setattr(CloudApiClient, "upload_media", Mock(side_effect=MemoryError))
        worker.run_jobs()

    clock.shift(1)
    worker.run_jobs()

    assert get_photo_delivery() == ("sent", None)


def test_rejected_upload_fails_the_message(send_sample_file, worker, whatsapp, get_photo_delivery):
    whatsapp.media.error_codes = [131053]
    send_sample_file()

    worker.run_jobs()

    assert get_photo_delivery() == ("failed", "media_rejected")


def test_caption_over_1024_characters_is_refused(send_sample_file):
    assert send_sample_file(caption="a" * 1025).status_code == 422


def test_type_that_does_not_match_the_file_is_refused(send_sample_file):
    assert send_sample_file("document.pdf", "image").status_code == 422


def test_text_with_a_media_id_is_refused(send_sample_file):
    assert send_sample_file(message_type="text", caption="Your bike").status_code == 422


def test_photo_without_a_media_id_is_refused(agent_api, human_conversation_id):
    assert agent_api.send_message(human_conversation_id, "", type="image").status_code == 422


def test_upload_of_another_workspace_cannot_be_sent(
    agent_api, other_workspace_api, human_conversation_id
):
    media = other_workspace_api.post("/media", files={"file": ("prices.txt", b"Prices")}).json()

    response = agent_api.send_message(
        human_conversation_id, "", type="document", media_id=media["id"]
    )

    assert response.status_code == 404
