"""Answers one customer message. No connection or lock is held during the assistant call."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from baton.core.context import AppContext
from baton.core.metrics import measure_assistant_latency
from baton.core.tasks import RetryJobError
from baton.models.conversation import Conversation
from baton.models.message import Message, MessageSender, MessageType
from baton.models.notification import NotificationKind
from baton.modules.assistant.calls import call_assistant
from baton.modules.assistant.history import load_chat_turns
from baton.modules.assistant.questions import Question, load_question
from baton.modules.assistant.unanswered_questions import record_unanswered_question
from baton.modules.conversations.automation_requests import request_routing
from baton.modules.conversations.handoff import HandoffReason, hand_off_conversation
from baton.modules.conversations.jobs import AnswerMessageJob
from baton.modules.conversations.locking import lock_message
from baton.modules.conversations.outbound import send_reply
from baton.modules.conversations.periods import record_agent_needed
from baton.modules.conversations.preview import build_preview
from baton.modules.notifications.service import list_responsible_members, notify_members
from baton.providers.assistant.interface import AssistantRequest, ChatTurn

# A reply, the reason why there is none, or None when the assistant was turned off.
Outcome = str | HandoffReason | None

NEXT_QUESTION_TIME_STATEMENT = select(func.min(Message.created_at)).where(
    Message.conversation_id == bindparam("conversation_id"), Message.is_awaiting_assistant
)


def answer_message(context: AppContext, job: AnswerMessageJob) -> None:
    with context.database.create_autocommit_session() as session:
        question = load_question(session, job.message_id)
        if not question.message.is_awaiting_assistant:
            return
        turns = load_chat_turns(session, question.message)
    store_outcome(context, job, determine_outcome(context, question, turns))


def hand_off_unanswered_message(context: AppContext, job: AnswerMessageJob) -> None:
    store_outcome(context, job, HandoffReason.SERVICE_ERROR)


def determine_outcome(context: AppContext, question: Question, turns: list[ChatTurn]) -> Outcome:
    conversation = question.conversation
    if not conversation.is_assistant_active:
        return None
    if not conversation.is_window_open:
        return HandoffReason.WINDOW_CLOSED
    if question.message.type is not MessageType.TEXT:
        return HandoffReason.UNREADABLE_ATTACHMENT
    if question.is_reply_limit_reached:
        return HandoffReason.REPLY_LIMIT
    request = AssistantRequest(conversation.workspace.assistant_knowledge, turns)
    with measure_assistant_latency(context.database):
        return call_assistant(context.providers.assistant, request, conversation.source)


def store_outcome(context: AppContext, job: AnswerMessageJob, outcome: Outcome) -> None:
    with context.database.begin(is_prepared=True) as session:
        conversation, question = lock_message(session, job.message_id)
        # A take-over or close during the assistant call cleared the flag.
        if not question.is_awaiting_assistant:
            return
        if not conversation.is_assistant_active:
            pass_question_to_members(session, conversation, question)
        elif outcome is None:
            # The assistant was turned on again after the question was read.
            raise RetryJobError(timedelta())
        elif isinstance(outcome, HandoffReason):
            hand_off_conversation(session, conversation, outcome)
            if outcome is HandoffReason.HANDED_OVER:
                record_unanswered_question(session, question)
        else:
            store_reply(session, conversation, question, outcome)


def store_reply(session: Session, conversation: Conversation, question: Message, text: str) -> None:
    question.is_awaiting_assistant = False
    reply = Message(sender=MessageSender.BOT, type=MessageType.TEXT, body=text)
    send_reply(session, conversation, reply)
    if question.id != conversation.last_customer_message_id:
        conversation.awaiting_reply_since = session.scalar(
            NEXT_QUESTION_TIME_STATEMENT, {"conversation_id": conversation.id}
        )


def pass_question_to_members(
    session: Session, conversation: Conversation, question: Message
) -> None:
    """Handle a question that was queued before an admin turned the assistant off."""
    question.is_awaiting_assistant = False
    record_agent_needed(session, conversation, question.created_at)
    request_routing(session, conversation)
    members = list_responsible_members(session, conversation)
    preview = build_preview(question)
    notify_members(session, members, conversation, NotificationKind.MESSAGE, preview, question.id)
