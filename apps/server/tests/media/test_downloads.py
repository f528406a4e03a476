from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture
def photo_path(upload_sample_file):
    return f"/media/{upload_sample_file('photo.jpg')['id']}"


def test_download_returns_the_uploaded_bytes(second_agent_api, photo_path, read_sample_file):
    assert second_agent_api.get(photo_path).content == read_sample_file("photo.jpg")


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_download_requires_a_token(client, photo_path, suffix):
    assert client.get(photo_path + suffix).status_code == 401


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_media_of_another_workspace_is_not_found(other_workspace_api, photo_path, suffix):
    assert other_workspace_api.get(photo_path + suffix).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_download_forbids_type_sniffing(agent_api, photo_path, suffix):
    assert agent_api.get(photo_path + suffix).headers["x-content-type-options"] == "nosniff"


def test_photo_is_served_inline(agent_api, photo_path):
    assert agent_api.get(photo_path).headers["content-disposition"].startswith("inline")


def test_document_is_an_attachment_with_its_non_ascii_name(agent_api, upload_file):
    media = upload_file("März.txt", b"Opening hours").json()

    response = agent_api.get(f"/media/{media['id']}")

    assert response.headers["content-disposition"] == "attachment; filename*=utf-8''M%C3%A4rz.txt"


def test_range_request_returns_part_of_the_file(agent_api, photo_path, read_sample_file):
    response = agent_api.get(photo_path, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, read_sample_file("photo.jpg")[10:20])


@pytest.mark.parametrize(
    ("sample_name", "expected_size"), [("photo.jpg", (720, 540)), ("video.mp4", (480, 360))]
)
def test_thumbnail_fits_720_pixels(agent_api, upload_sample_file, sample_name, expected_size):
    media = upload_sample_file(sample_name)

    response = agent_api.get(f"/media/{media['id']}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == expected_size


def test_document_has_no_thumbnail(agent_api, upload_sample_file):
    media = upload_sample_file("document.pdf")

    assert agent_api.get(f"/media/{media['id']}/thumbnail").status_code == 404
