"""The formats that can be uploaded, and their limits. Inbound WhatsApp media has any format."""

from dataclasses import dataclass

from baton.models.message import MessageType

MEGABYTE = 1024 * 1024

DOC_MIME = "application/msword"
DOCX_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
PDF_MIME = "application/pdf"
TEXT_MIME = "text/plain"
XLS_MIME = "application/vnd.ms-excel"
XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

MAX_SIZES_BYTES = {
    MessageType.IMAGE: 5 * MEGABYTE,
    MessageType.VIDEO: 16 * MEGABYTE,
    MessageType.DOCUMENT: 100 * MEGABYTE,
}
MAX_UPLOAD_SIZE_BYTES = max(MAX_SIZES_BYTES.values())


@dataclass(frozen=True)
class UploadFormat:
    message_type: MessageType
    # The first is appended to a file name that has none of them.
    extensions: tuple[str, ...]


UPLOAD_FORMATS = {
    "image/jpeg": UploadFormat(MessageType.IMAGE, (".jpg", ".jpeg")),
    "image/png": UploadFormat(MessageType.IMAGE, (".png",)),
    "video/mp4": UploadFormat(MessageType.VIDEO, (".mp4",)),
    PDF_MIME: UploadFormat(MessageType.DOCUMENT, (".pdf",)),
    DOC_MIME: UploadFormat(MessageType.DOCUMENT, (".doc",)),
    DOCX_MIME: UploadFormat(MessageType.DOCUMENT, (".docx",)),
    XLS_MIME: UploadFormat(MessageType.DOCUMENT, (".xls",)),
    XLSX_MIME: UploadFormat(MessageType.DOCUMENT, (".xlsx",)),
    TEXT_MIME: UploadFormat(MessageType.DOCUMENT, (".txt",)),
}
