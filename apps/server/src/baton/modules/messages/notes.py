from uuid import UUID

from sqlalchemy.orm import Session

from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.message import Message
from baton.models.notification import NotificationKind
from baton.modules.conversations.history import append_message
from baton.modules.conversations.preview import build_preview
from baton.modules.members.service import list_active_members
from baton.modules.notifications.service import notify_members


def append_note(
    session: Session,
    conversation: Conversation,
    author: Member,
    note: Message,
    mentioned_member_ids: list[UUID],
) -> None:
    append_message(session, conversation, note)
    # An unknown id is ignored, because a member can be removed while a note waits on a phone.
    mentioned_members = [
        member
        for member in list_active_members(session, conversation.workspace_id)
        if member.id in mentioned_member_ids and member.id != author.id
    ]
    body = f"{author.display_name} mentioned you: {build_preview(note)}"
    notify_members(
        session, mentioned_members, conversation, NotificationKind.MENTION, body, note.id
    )
