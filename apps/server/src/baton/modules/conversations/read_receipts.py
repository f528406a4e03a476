from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.conversation import Conversation, ConversationMode, ConversationSource
from baton.models.member import Member
from baton.models.message import DeliveryStatus, Message
from baton.models.read_mark import ReadMark
from baton.modules.conversations.events import publish_conversation_event
from baton.modules.conversations.jobs import SendReadReceiptJob
from baton.modules.conversations.queries import find_latest_customer_message


def request_read_receipt(session: Session, conversation: Conversation, member: Member) -> None:
    """Tell WhatsApp what `member` has read in Human Mode. The caller holds the conversation lock.

    A customer message's `delivery` becomes `read`, so that each receipt is requested once.
    """
    is_whatsapp = conversation.source is ConversationSource.WHATSAPP
    if not is_whatsapp or conversation.mode is not ConversationMode.HUMAN:
        return
    last_read_at = select(ReadMark.last_read_at).filter_by(
        member_id=member.id, conversation_id=conversation.id
    )
    message = find_latest_customer_message(
        session, conversation.id, Message.created_at <= last_read_at.scalar_subquery()
    )
    if message is None or message.delivery is DeliveryStatus.READ:
        return
    message.delivery = DeliveryStatus.READ
    publish_conversation_event(session, conversation, "message.delivery", message.id)
    enqueue_job(session, SendReadReceiptJob(conversation_id=conversation.id, message_id=message.id))
