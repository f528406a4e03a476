from datetime import timedelta
from itertools import dropwhile, takewhile
from uuid import UUID, uuid5

from sqlalchemy import Select, delete, desc, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.models.message import DeliveryStatus, Message, MessageSender, MessageType
from baton.models.unanswered_question import UnansweredQuestion
from baton.modules.assistant.schemas import (
    UnansweredQuestionDetail,
    UnansweredQuestionPage,
    UnansweredQuestionResponse,
)
from baton.providers.assistant.built_in import MAX_QUESTION_LENGTH
from baton.providers.assistant.common_phrases import is_person_request
from baton.providers.assistant.question_similarity import find_similar_question
from baton.providers.assistant.words import normalize_text

# Only the latest questions are grouped and counted, which bounds each query.
RECENT_QUESTION_COUNT = 1000
MAX_LISTED_GROUP_COUNT = 50
# Bounds of the search for an agent's reply.
MAX_SEARCHED_QUESTION_COUNT = 10
MAX_SEARCHED_MESSAGE_COUNT = 10
MAX_REPLY_DELAY = timedelta(days=7)


def select_recent_questions(workspace_id: UUID) -> Select[UUID, str]:
    return (
        select(UnansweredQuestion.group_id, Message.body)
        .join_from(UnansweredQuestion, Message)
        .where(UnansweredQuestion.workspace_id == workspace_id, Message.deleted_at.is_(None))
        .order_by(UnansweredQuestion.created_at.desc())
        .limit(RECENT_QUESTION_COUNT)
    )


def is_knowledge_candidate(text: str) -> bool:
    has_letter = any(character.isalpha() for character in text)
    return has_letter and len(text) <= MAX_QUESTION_LENGTH and not is_person_request(text)


def record_unanswered_question(session: Session, question: Message) -> None:
    if not is_knowledge_candidate(question.body):
        return
    recent_questions = session.execute(select_recent_questions(question.workspace_id))
    group_ids_by_text = {text: group_id for group_id, text in recent_questions}
    similar_text = find_similar_question(question.body, list(group_ids_by_text))
    # Derived from the text, so that equal questions in concurrent transactions share a group.
    new_group_id = uuid5(question.workspace_id, normalize_text(question.body))
    session.execute(
        insert(UnansweredQuestion)
        .values(
            message_id=question.id,
            workspace_id=question.workspace_id,
            group_id=group_ids_by_text[similar_text] if similar_text else new_group_id,
            created_at=question.created_at,
        )
        # Switching back to Bot Mode can hand off the same message again.
        .on_conflict_do_nothing()
    )


def load_question_groups(
    session: Session, questions: Select[UUID, str]
) -> list[UnansweredQuestionResponse]:
    """Group `questions`, most asked first. A group shows its earliest wording."""
    columns = questions.add_columns(UnansweredQuestion.created_at).subquery().c
    rows = session.execute(
        select(
            columns.group_id.label("id"),
            func.array_agg(aggregate_order_by(columns.body, columns.created_at))[1].label("text"),
            func.count().label("ask_count"),
            func.max(columns.created_at).label("last_asked_at"),
        )
        .group_by(columns.group_id)
        .order_by(desc("ask_count"), desc("last_asked_at"))
        .limit(MAX_LISTED_GROUP_COUNT)
    )
    return [UnansweredQuestionResponse.model_validate(row) for row in rows]


def list_unanswered_questions(session: Session, workspace_id: UUID) -> UnansweredQuestionPage:
    groups = load_question_groups(session, select_recent_questions(workspace_id))
    return UnansweredQuestionPage(items=groups)


def get_unanswered_question(
    session: Session, workspace_id: UUID, group_id: UUID
) -> UnansweredQuestionDetail:
    questions = select_recent_questions(workspace_id).where(UnansweredQuestion.group_id == group_id)
    groups = load_question_groups(session, questions)
    if not groups:
        raise NotFoundError(f"question_id={group_id} does not exist")
    messages = session.scalars(
        questions.with_only_columns(Message).limit(MAX_SEARCHED_QUESTION_COUNT)
    ).all()
    replies = (find_agent_reply(session, message) for message in messages)
    agent_reply = next(filter(None, replies), None)
    return UnansweredQuestionDetail(**groups[0].model_dump(), agent_reply=agent_reply)


def find_agent_reply(session: Session, question: Message) -> str | None:
    """Join the first consecutive agent texts after `question`."""
    later_messages = session.scalars(
        select(Message)
        .where(
            Message.conversation_id == question.conversation_id,
            Message.created_at.between(question.created_at, question.created_at + MAX_REPLY_DELAY),
            Message.type == MessageType.TEXT,
            Message.delivery != DeliveryStatus.FAILED,
            Message.deleted_at.is_(None),
        )
        .order_by(Message.created_at)
        .limit(MAX_SEARCHED_MESSAGE_COUNT)
    ).all()
    remaining_messages = dropwhile(lambda item: item.sender != MessageSender.AGENT, later_messages)
    replies = takewhile(lambda item: item.sender == MessageSender.AGENT, remaining_messages)
    return "\n".join(reply.body for reply in replies) or None


def remove_unanswered_question(session: Session, workspace_id: UUID, group_id: UUID) -> None:
    message_ids = session.scalars(
        delete(UnansweredQuestion)
        .filter_by(workspace_id=workspace_id, group_id=group_id)
        .returning(UnansweredQuestion.message_id)
    ).all()
    if not message_ids:
        raise NotFoundError(f"question_id={group_id} does not exist")
