from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.modules.messages.schemas import MAX_TEXT_LENGTH
from baton.modules.workspaces.schemas import MAX_KNOWLEDGE_LENGTH
from baton.providers.assistant.built_in import MAX_QUESTION_LENGTH


class PreviewRequest(RequestModel):
    """`knowledge` replaces the saved knowledge text for this request only."""

    question: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
    knowledge: str | None = Field(default=None, max_length=MAX_KNOWLEDGE_LENGTH)


class AssistantReplyResponse(ResponseModel):
    """`reply` is null when the assistant would hand off."""

    reply: str | None


class KnowledgeAnswerResponse(ResponseModel):
    answer: str
    # The entry's first question or its heading. A plain passage has neither.
    title: str | None


class KnowledgeAnswerPage(ResponseModel):
    items: list[KnowledgeAnswerResponse]
    next_cursor: None = None


class UnansweredQuestionResponse(ResponseModel):
    id: UUID
    text: str
    ask_count: int
    last_asked_at: datetime


class UnansweredQuestionDetail(UnansweredQuestionResponse):
    agent_reply: str | None


class UnansweredQuestionPage(ResponseModel):
    items: list[UnansweredQuestionResponse]
    next_cursor: None = None


class AnswerRequest(RequestModel):
    """An `answer` that the knowledge already has gains `question` as another phrasing."""

    question: str = Field(min_length=1, max_length=MAX_QUESTION_LENGTH)
    answer: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
