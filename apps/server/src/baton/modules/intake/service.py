"""The one path by which a customer message from any source enters a conversation."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.contact import Contact
from baton.models.conversation import Conversation, ConversationSource, ConversationStatus
from baton.models.message import Message, MessageSender
from baton.models.notification import NotificationKind
from baton.modules.conversations.assistant_requests import request_assistant_reply
from baton.modules.conversations.automation_requests import request_routing
from baton.modules.conversations.creation import lock_or_create_conversation
from baton.modules.conversations.history import append_message
from baton.modules.conversations.periods import record_agent_needed
from baton.modules.conversations.state import reopen_conversation
from baton.modules.notifications.service import list_responsible_members, notify_members


def receive_customer_message(
    session: Session, contact: Contact, source: ConversationSource, message: Message
) -> Message:
    """Store `message` and return it, or return the stored message with its `external_id`."""
    conversation = lock_or_create_conversation(session, contact, source)
    duplicate = session.scalar(
        select(Message).where(
            Message.workspace_id == contact.workspace_id, Message.external_id == message.external_id
        )
    )
    if duplicate:
        return duplicate
    append_customer_message(session, conversation, message)
    return message


def append_customer_message(session: Session, conversation: Conversation, message: Message) -> None:
    """The caller holds the conversation lock and has checked that `message` is not stored."""
    if conversation.status is ConversationStatus.CLOSED:
        reopen_conversation(session, conversation)
    message.sender = MessageSender.CUSTOMER
    # Set before the INSERT, because a later UPDATE would write every index of the table again.
    message.is_awaiting_assistant = conversation.is_assistant_active
    append_message(session, conversation, message)
    record_customer_activity(conversation, message)

    if conversation.is_assistant_active:
        request_assistant_reply(session, message)
    else:
        record_agent_needed(session, conversation, message.created_at)
        request_routing(session, conversation)
    notify_members(
        session,
        list_responsible_members(session, conversation),
        conversation,
        NotificationKind.MESSAGE,
        conversation.last_preview,
        message.id,
    )


def record_customer_activity(conversation: Conversation, message: Message) -> None:
    now = get_current_time()
    sent_at = min(message.provider_sent_at or now, now)
    conversation.last_customer_message_at = max(
        sent_at, conversation.last_customer_message_at or sent_at
    )
    conversation.last_customer_message_id = message.id
    conversation.last_customer_message_created_at = message.created_at
    conversation.awaiting_reply_since = conversation.awaiting_reply_since or message.created_at
    conversation.snoozed_until = None
