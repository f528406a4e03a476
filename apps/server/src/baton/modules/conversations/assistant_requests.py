"""`Message.is_awaiting_assistant` permits exactly one assistant reply to that message."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.conversations.jobs import AnswerMessageJob
from baton.modules.conversations.queries import find_latest_customer_message


def request_assistant_reply(session: Session, message: Message) -> None:
    message.is_awaiting_assistant = True
    job = AnswerMessageJob(conversation_id=message.conversation_id, message_id=message.id)
    enqueue_job(session, job)


def request_reply_to_latest_question(session: Session, conversation: Conversation) -> None:
    """Call when the assistant may have become responsible for a waiting customer."""
    if not (conversation.is_assistant_active and conversation.awaiting_reply_since):
        return
    question = find_latest_customer_message(session, conversation.id, Message.deleted_at.is_(None))
    if question and not question.is_awaiting_assistant:
        request_assistant_reply(session, question)


def cancel_assistant_replies(session: Session, conversation: Conversation) -> None:
    """Make queued and running assistant jobs discard their results."""
    session.execute(
        update(Message)
        .where(Message.conversation_id == conversation.id, Message.is_awaiting_assistant)
        .values(is_awaiting_assistant=False)
    )
