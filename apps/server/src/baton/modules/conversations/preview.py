from baton.core.text import collapse_whitespace, truncate_text
from baton.models.message import Message, MessageType

MAX_PREVIEW_LENGTH = 140
DELETED_MESSAGE_PREVIEW = "This message was deleted"
TYPE_LABELS = {
    MessageType.IMAGE: "Photo",
    MessageType.VIDEO: "Video",
    MessageType.DOCUMENT: "Document",
    MessageType.AUDIO: "Voice message",
    MessageType.STICKER: "Sticker",
    MessageType.LOCATION: "Location",
    MessageType.CONTACTS: "Contact",
    MessageType.ORDER: "Order",
}


def build_preview(message: Message) -> str:
    """Describe `message` on one line, for the inbox row and for notifications."""
    if message.deleted_at:
        return DELETED_MESSAGE_PREVIEW
    text = message.body or describe_media(message)
    parts = [TYPE_LABELS.get(message.type), collapse_whitespace(text)]
    return truncate_text(" · ".join(filter(None, parts)), MAX_PREVIEW_LENGTH)


def describe_media(message: Message) -> str:
    if message.type is MessageType.DOCUMENT and message.media:
        return message.media.file_name
    if message.type is MessageType.AUDIO and message.media and message.media.duration_s:
        minutes, seconds = divmod(message.media.duration_s, 60)
        return f"{minutes}:{seconds:02}"
    return ""
