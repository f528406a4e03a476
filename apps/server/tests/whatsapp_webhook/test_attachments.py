import pytest


@pytest.fixture
def receive_media(post_webhook_file, worker, get_message):
    def receive_media(file_name):
        post_webhook_file(file_name)
        worker.run_jobs()
        return get_message()["media"]

    return receive_media


@pytest.mark.parametrize(
    ("file_name", "expected_mime"),
    [
        ("image_with_caption", "image/jpeg"),
        ("video_forwarded", "video/mp4"),
        ("audio_voice_note", "audio/mp4"),
        ("document_with_filename", "application/pdf"),
        ("document_without_filename", "application/pdf"),
        ("sticker_animated", "image/webp"),
    ],
)
def test_attachment_is_copied_and_served(receive_media, api, file_name, expected_mime):
    media = receive_media(file_name)

    response = api.get(f"/media/{media['id']}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, expected_mime)


def test_document_keeps_non_ascii_name(receive_media):
    assert receive_media("document_with_filename")["file_name"] == "Reçu n°1042 (janvier).pdf"


def test_document_without_name_gets_extension(receive_media):
    assert receive_media("document_without_filename")["file_name"].endswith(".pdf")


def test_preview_of_document_without_caption_has_file_name(post_webhook_file, get_conversation):
    document = {"id": "300000000000004", "mime_type": "application/pdf", "filename": "Invoice.pdf"}

    post_webhook_file("document_with_filename", document=document)

    assert get_conversation()["last_preview"] == "Document · Invoice.pdf"


def test_preview_of_copied_voice_note_has_duration(receive_media, admin_api, get_conversation):
    admin_api.patch("/workspace", json={"assistant_enabled": False})

    media = receive_media("audio_voice_note")

    assert get_conversation()["last_preview"] == f"Voice message · 0:{media['duration_s']:02}"
