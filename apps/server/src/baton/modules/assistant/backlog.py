"""Turning the assistant on removes Bot Mode conversations from Waiting, so it must answer them."""

from sqlalchemy import select

from baton.core.context import AppContext
from baton.models.conversation import Conversation, ConversationMode
from baton.modules.conversations.assistant_requests import request_reply_to_latest_question
from baton.modules.conversations.jobs import AnswerWaitingConversationsJob
from baton.modules.conversations.locking import lock_conversation


def answer_waiting_conversations(context: AppContext, job: AnswerWaitingConversationsJob) -> None:
    with context.database.begin() as session:
        conversation_ids = session.scalars(
            select(Conversation.id)
            .where(
                Conversation.workspace_id == job.workspace_id,
                Conversation.mode == ConversationMode.BOT,
                Conversation.awaiting_reply_since.is_not(None),
                Conversation.snoozed_until.is_(None),
            )
            .order_by(Conversation.awaiting_reply_since)
        ).all()
    for conversation_id in conversation_ids:
        with context.database.begin() as session:
            conversation = lock_conversation(session, job.workspace_id, conversation_id)
            request_reply_to_latest_question(session, conversation)
