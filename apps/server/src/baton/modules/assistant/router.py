from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.assistant import knowledge, suggestions, unanswered_questions
from baton.modules.assistant.errors import AssistantUnavailableError, KnowledgeFullError
from baton.modules.assistant.schemas import (
    AnswerRequest,
    AssistantReplyResponse,
    KnowledgeAnswerPage,
    PreviewRequest,
    UnansweredQuestionDetail,
    UnansweredQuestionPage,
)
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin, CurrentMember
from baton.modules.workspaces.schemas import WorkspaceResponse

router = APIRouter(tags=["assistant"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post("/assistant/preview", responses=describe_errors(AssistantUnavailableError))
def preview_reply(
    body: PreviewRequest, admin: CurrentAdmin, context: ContextDependency
) -> AssistantReplyResponse:
    return suggestions.preview_reply(context, admin.workspace_id, body)


@router.post(
    "/conversations/{conversation_id}/draft", responses=describe_errors(AssistantUnavailableError)
)
def draft_reply(
    conversation_id: UUID, member: CurrentMember, context: ContextDependency
) -> AssistantReplyResponse:
    return suggestions.draft_reply(context, member, conversation_id)


@router.get("/assistant/answers")
def list_knowledge_answers(
    admin: CurrentAdmin, database: DatabaseDependency
) -> KnowledgeAnswerPage:
    with database.begin() as session:
        return knowledge.list_knowledge_answers(session, admin.workspace_id)


@router.get("/assistant/unanswered-questions")
def list_unanswered_questions(
    admin: CurrentAdmin, database: DatabaseDependency
) -> UnansweredQuestionPage:
    with database.begin() as session:
        return unanswered_questions.list_unanswered_questions(session, admin.workspace_id)


@router.get("/assistant/unanswered-questions/{question_id}")
def get_unanswered_question(
    question_id: UUID, admin: CurrentAdmin, database: DatabaseDependency
) -> UnansweredQuestionDetail:
    with database.begin() as session:
        return unanswered_questions.get_unanswered_question(
            session, admin.workspace_id, question_id
        )


@router.post(
    "/assistant/unanswered-questions/{question_id}/answer",
    responses=describe_errors(KnowledgeFullError),
)
def answer_question(
    question_id: UUID, body: AnswerRequest, admin: CurrentAdmin, database: DatabaseDependency
) -> WorkspaceResponse:
    with database.begin() as session:
        return knowledge.answer_question(session, admin.workspace_id, question_id, body)


@router.delete("/assistant/unanswered-questions/{question_id}", status_code=HTTPStatus.NO_CONTENT)
def dismiss_question(question_id: UUID, admin: CurrentAdmin, database: DatabaseDependency) -> None:
    with database.begin() as session:
        unanswered_questions.remove_unanswered_question(session, admin.workspace_id, question_id)
