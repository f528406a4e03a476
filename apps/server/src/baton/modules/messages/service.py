from uuid import UUID

from sqlalchemy.orm import Session

from baton.models.conversation import Conversation, ConversationStatus
from baton.models.member import Member
from baton.models.message import DeliveryStatus, Message, MessageSender, MessageType
from baton.modules.conversations.assignment import apply_take_over
from baton.modules.conversations.assistant_requests import cancel_assistant_replies
from baton.modules.conversations.locking import lock_conversation, lock_message
from baton.modules.conversations.outbound import send_reply
from baton.modules.media.service import attach_upload
from baton.modules.messages.delivery import restart_delivery
from baton.modules.messages.errors import MessageIdConflictError, WindowClosedError
from baton.modules.messages.notes import append_note
from baton.modules.messages.queries import get_message
from baton.modules.messages.reply_checks import require_no_unseen_reply, require_quotable_message
from baton.modules.messages.schemas import MessageResponse, SendMessageRequest
from baton.modules.templates.rendering import render_template_message


def send_message(
    session: Session, member: Member, conversation_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    conversation = lock_conversation(session, member.workspace_id, conversation_id)
    stored_message = session.get(Message, request.id)
    if stored_message is None:
        create_message(session, conversation, member, request)
    elif (stored_message.conversation_id, stored_message.member_id) != (conversation_id, member.id):
        raise MessageIdConflictError(f"id={request.id} belongs to another conversation or author")
    return get_message(session, member.workspace_id, request.id)


def create_message(
    session: Session, conversation: Conversation, member: Member, request: SendMessageRequest
) -> None:
    message = Message(
        id=request.id,
        sender=MessageSender.AGENT,
        member_id=member.id,
        type=MessageType(request.type),
        body=request.body,
        template_id=request.template_id,
        quoted_message_id=request.quoted_message_id,
    )
    if request.quoted_message_id:
        require_quotable_message(session, conversation, request.quoted_message_id)
    if message.type is MessageType.NOTE:
        append_note(session, conversation, member, message, request.mentioned_member_ids)
        return
    if request.last_seen_message_at:
        require_no_unseen_reply(session, conversation, member, request.last_seen_message_at)
    if request.media_id:
        attach_upload(session, member.workspace_id, message, request.media_id)
    if message.type is MessageType.TEMPLATE:
        render_template_message(session, conversation, message, request.variables)
    send_agent_reply(session, conversation, member, message)


def send_agent_reply(
    session: Session, conversation: Conversation, member: Member, message: Message
) -> None:
    require_open_window(conversation, message)
    if conversation.assignee_member_id is None or conversation.status is ConversationStatus.CLOSED:
        apply_take_over(session, conversation, member)
    if conversation.is_assistant_active:
        cancel_assistant_replies(session, conversation)
    conversation.has_failed_delivery = False
    send_reply(session, conversation, message)


def retry_message(session: Session, member: Member, message_id: UUID) -> MessageResponse:
    # Raises NotFoundError for a message of another workspace.
    get_message(session, member.workspace_id, message_id)
    conversation, message = lock_message(session, message_id)
    if message.delivery is DeliveryStatus.FAILED:
        require_open_window(conversation, message)
        restart_delivery(session, conversation, message)
    return get_message(session, member.workspace_id, message_id)


def is_blocked_by_window(conversation: Conversation, message: Message) -> bool:
    return message.type is not MessageType.TEMPLATE and not conversation.is_window_open


def require_open_window(conversation: Conversation, message: Message) -> None:
    if is_blocked_by_window(conversation, message):
        raise WindowClosedError(
            f"type={message.type} requires a customer message in the last 24 h, but "
            f"last_customer_message_at={conversation.last_customer_message_at}"
        )
