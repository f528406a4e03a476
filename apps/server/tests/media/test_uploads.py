import asyncio
import struct
from io import BytesIO
from unittest.mock import AsyncMock
from zipfile import ZipFile

import pytest
from PIL import ExifTags, Image

from baton.modules.media.formats import DOCX_MIME, MEGABYTE, XLSX_MIME


def build_zip(entry_name):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("customXml/item1.xml", "<item/>" * 2000)
        archive.writestr(entry_name, "<root/>")
    return buffer.getvalue()


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("sample_name", "expected_fields"),
    [
        ("photo.jpg", {"mime": "image/jpeg", "width": 1280, "height": 960}),
        ("video.mp4", {"mime": "video/mp4", "width": 480, "height": 360, "duration_s": 3}),
        ("spreadsheet.xls", {"mime": "application/vnd.ms-excel"}),
        ("document.pdf", {"mime": "application/pdf", "width": None, "duration_s": None}),
    ],
)
def test_upload_returns_metadata(upload_sample_file, sample_name, expected_fields):
    assert upload_sample_file(sample_name).items() >= expected_fields.items()


def test_type_comes_from_content_and_corrects_the_extension(upload_file, encode_image):
    media = upload_file("scan.pdf", encode_image("PNG")).json()

    assert (media["mime"], media["file_name"]) == ("image/png", "scan.pdf.png")


@pytest.mark.parametrize(
    ("entry_name", "expected_mime"),
    [("word/document.xml", DOCX_MIME), ("xl/workbook.xml", XLSX_MIME)],
)
def test_office_document_is_detected_in_any_entry_order(upload_file, entry_name, expected_mime):
    assert upload_file("report", build_zip(entry_name)).json()["mime"] == expected_mime


@pytest.mark.parametrize(
    "content",
    [
        b"BMW service history",
        b"GIFT cards",
        "Café\r\n".encode("cp1252"),
        "Café".encode("utf-8-sig"),
        "Café".encode("utf-16"),
    ],
)
def test_text_document_is_stored_unchanged(agent_api, upload_file, content):
    media = upload_file("notes.txt", content).json()

    response = agent_api.get(f"/media/{media['id']}")

    assert (response.headers["content-type"], response.content) == ("text/plain", content)


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("invoice.pdf", b"MZ\x90\x00\x03\x00"),
        ("photo.jpg", b"<html><script>alert(1)</script></html>"),
        ("logo.svg", b"<svg xmlns='http://www.w3.org/2000/svg'/>"),
        ("report.docx", build_zip("photos/1.txt")),
    ],
    ids=["executable", "html", "svg", "zip"],
)
def test_unsupported_content_is_refused(upload_file, name, content):
    assert get_error(upload_file(name, content)) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("sample_name", "size_bytes"), [("photo.jpg", 0), ("photo.jpg", 2000), ("video.mp4", 100)]
)
def test_truncated_file_is_refused(upload_file, read_sample_file, sample_name, size_bytes):
    response = upload_file(sample_name, read_sample_file(sample_name)[:size_bytes])

    assert get_error(response) == (415, "unreadable_media")


def test_photo_at_the_size_limit_is_accepted(upload_file, read_sample_file):
    content = read_sample_file("photo.jpg").ljust(5 * MEGABYTE, b"\0")

    assert upload_file("photo.jpg", content).json()["size_bytes"] == 5 * MEGABYTE


@pytest.mark.parametrize(("sample_name", "max_size_mb"), [("photo.jpg", 5), ("video.mp4", 16)])
def test_file_over_its_size_limit_is_refused(
    upload_file, read_sample_file, sample_name, max_size_mb
):
    content = read_sample_file(sample_name).ljust(max_size_mb * MEGABYTE + 1, b"\0")

    assert get_error(upload_file(sample_name, content)) == (413, "media_too_large")


def test_small_file_with_too_many_pixels_is_refused(upload_file, encode_image):
    response = upload_file("plan.png", encode_image("PNG", (6000, 6000), mode="1"))

    assert get_error(response) == (413, "resolution_too_high")


def test_very_narrow_image_is_accepted(upload_file, encode_image):
    assert upload_file("line.png", encode_image("PNG", (20_000, 1))).status_code == 200


def test_pdf_that_starts_with_a_blank_line_is_accepted(upload_file, read_sample_file):
    response = upload_file("invoice.pdf", b"\r\n" + read_sample_file("document.pdf"))

    assert response.json()["mime"] == "application/pdf"


def test_refused_upload_leaves_no_file(upload_file, list_stored_files):
    upload_file("setup.exe", b"MZ\x90\x00")

    assert list_stored_files() == []


def test_dimensions_follow_the_exif_orientation(upload_file, encode_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = upload_file("portrait.jpg", encode_image("JPEG", (40, 30), exif=exif)).json()

    assert (media["width"], media["height"]) == (30, 40)


def test_video_dimensions_follow_its_rotation(upload_file, read_sample_file):
    content = bytearray(read_sample_file("video.mp4"))
    quarter_turn_matrix = (0, 1 << 16, 0, -1 << 16, 0, 0, 0, 0, 1 << 30)
    matrix_offset = content.index(b"tkhd") + 44
    struct.pack_into(">9i", content, matrix_offset, *quarter_turn_matrix)

    media = upload_file("portrait.mp4", bytes(content)).json()

    assert (media["width"], media["height"]) == (360, 480)


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Preisliste März.TXT", "Preisliste März.TXT"),
        ("../../notes.txt", "notes.txt"),
        ("C:\\Users\\Maya\\notes.txt", "notes.txt"),
        ("no\r\ntes\u202e.txt", "notes.txt"),
        ("notes", "notes.txt"),
        ("価" * 100 + ".txt", "価" * 66 + ".txt"),
    ],
)
def test_file_name_field_is_sanitized(upload_file, file_name, expected_name):
    media = upload_file("local-copy", b"Opening hours", file_name=file_name).json()

    assert media["file_name"] == expected_name


@pytest.mark.parametrize(
    "options",
    [
        {"json": {"file": "photo"}},
        {"data": {"file": "photo"}},
        {"files": [("file", ("a.txt", b"a")), ("file", ("b.txt", b"b"))]},
        {"content": b"photo", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
    ],
    ids=["json", "text field", "two files", "malformed multipart"],
)
def test_request_without_exactly_one_file_is_refused(agent_api, options):
    assert get_error(agent_api.post("/media", **options)) == (422, "invalid_request")


def post_upload_headers(app, authorization, size_bytes):
    """Return the response status, and how many times the application asked for the body."""
    headers = [
        (b"authorization", authorization.encode()),
        (b"content-type", b"multipart/form-data; boundary=x"),
        (b"content-length", str(size_bytes).encode()),
    ]
    scope = {"type": "http", "method": "POST", "path": "/media", "query_string": b""}
    receive, send = AsyncMock(), AsyncMock()
    asyncio.run(app({**scope, "headers": headers}, receive, send))
    return send.await_args_list[0].args[0]["status"], receive.await_count


def test_unauthenticated_upload_is_refused_before_it_is_read(app):
    assert post_upload_headers(app, "Bearer expired", MEGABYTE) == (401, 0)


def test_oversized_upload_is_refused_before_it_is_read(app, agent_api):
    assert post_upload_headers(app, agent_api.headers["Authorization"], 101 * MEGABYTE) == (413, 0)
