from baton.core.text import truncate_text
from baton.models.message import Message, MessageType

MAX_PREVIEW_LENGTH = 140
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
    parts = [TYPE_LABELS.get(message.type), " ".join(message.body.split())]
    return truncate_text(" · ".join(filter(None, parts)), MAX_PREVIEW_LENGTH)
