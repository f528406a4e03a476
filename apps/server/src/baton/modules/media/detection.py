"""Detects a file's MIME type from its content."""

import codecs
import re
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import filetype
import olefile

from baton.modules.media.formats import (
    DOC_MIME,
    DOCX_MIME,
    PDF_MIME,
    TEXT_MIME,
    XLS_MIME,
    XLSX_MIME,
)

UNKNOWN_MIME = "application/octet-stream"
HEADER_SIZE_BYTES = 8192
ZIP_SIGNATURE = b"PK\x03\x04"
UTF16_BYTE_ORDER_MARKS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
# Some generators write a byte order mark or blank lines first, which PDF readers skip.
PDF_SIGNATURE_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*%PDF-")
BINARY_BYTE_PATTERN = re.compile(rb"[\x00-\x08\x0e-\x19\x1c-\x1f]")
# Office formats share the signature of their container, so an entry's name identifies them.
OFFICE_MIMES_BY_ENTRY_NAME = {
    "word/document.xml": DOCX_MIME,
    "word/document2.xml": DOCX_MIME,
    "xl/workbook.xml": XLSX_MIME,
    "WordDocument": DOC_MIME,
    "Workbook": XLS_MIME,
    "Book": XLS_MIME,
}


def detect_mime(path: Path) -> str:
    with path.open("rb") as file:
        header = file.read(HEADER_SIZE_BYTES)
    if PDF_SIGNATURE_PATTERN.match(header):
        return PDF_MIME
    # Text takes precedence: "BMW" and "GIFT" start with the signatures of BMP and GIF.
    if is_text(header):
        return TEXT_MIME
    for entry_name in list_container_entries(path, header):
        if entry_name in OFFICE_MIMES_BY_ENTRY_NAME:
            return OFFICE_MIMES_BY_ENTRY_NAME[entry_name]
    return filetype.guess_mime(header) or UNKNOWN_MIME


def is_text(header: bytes) -> bool:
    return header.startswith(UTF16_BYTE_ORDER_MARKS) or not BINARY_BYTE_PATTERN.search(header)


def list_container_entries(path: Path, header: bytes) -> list[str]:
    """Return the entry names of a ZIP or OLE file, and none for any other or a corrupt file."""
    try:
        if header.startswith(ZIP_SIGNATURE):
            with ZipFile(path) as archive:
                return archive.namelist()
        if header.startswith(olefile.MAGIC):
            with olefile.OleFileIO(str(path)) as container:
                return ["/".join(path_parts) for path_parts in container.listdir()]
    except (BadZipFile, NotImplementedError, OSError, OverflowError, ValueError):
        return []
    return []
