from shutil import copyfile

from baton.core.settings import Settings
from baton.models.conversation import ConversationMode, ConversationStatus
from baton.models.media import Media
from baton.models.message import MessageSender, MessageType
from baton.modules.media.storage import generate_storage_key, stage_media_files
from baton.modules.whatsapp_media.tasks import process_downloaded_file
from dev.server.seed.accounts import Team
from dev.server.seed.conversation_writer import SampleConversation, build_message
from dev.simulator.whatsapp.media_store import SAMPLE_DIRECTORY

CUSTOMER = MessageSender.CUSTOMER


def build_media_conversation(settings: Settings, team: Team) -> SampleConversation:
    def store_file(name: str, message_type: MessageType) -> dict[str, object]:
        storage_key = generate_storage_key(team.workspace.id)
        media = Media(workspace_id=team.workspace.id, storage_key=storage_key, file_name=name)
        with stage_media_files(settings, storage_key) as files:
            copyfile(SAMPLE_DIRECTORY / name, files.content_path)
            process_downloaded_file(media, files, message_type)
        # Without an id it would count as an upload, and audio is not an upload format.
        media.provider_media_id = f"sample-{name}"
        return {"type": message_type, "media": media}

    photo = store_file("photo.jpg", MessageType.IMAGE)
    document = store_file("document.pdf", MessageType.DOCUMENT)
    return SampleConversation(
        "Amara Obi",
        "+447700900167",
        [
            build_message(CUSTOMER, 95, "Is this covered by the warranty?", **photo),
            build_message(CUSTOMER, 94, "", **store_file("video.mp4", MessageType.VIDEO)),
            build_message(CUSTOMER, 93, "", **store_file("voice-note.ogg", MessageType.AUDIO)),
            build_message(team.admin, 88, "It is. Here is your return label.", **document),
            build_message(CUSTOMER, 86, "", **store_file("sticker.webp", MessageType.STICKER)),
            build_message(team.admin, 85, "You’re welcome!"),
        ],
        ConversationStatus.IN_PROGRESS,
        ConversationMode.HUMAN,
        team.admin,
    )
