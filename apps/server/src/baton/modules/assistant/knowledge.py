from uuid import UUID

from sqlalchemy.orm import Session

from baton.models.workspace import Workspace
from baton.modules.assistant.errors import KnowledgeFullError
from baton.modules.assistant.schemas import (
    AnswerRequest,
    KnowledgeAnswerPage,
    KnowledgeAnswerResponse,
)
from baton.modules.assistant.unanswered_questions import remove_unanswered_question
from baton.modules.workspaces.knowledge import lock_knowledge
from baton.modules.workspaces.schemas import (
    MAX_KNOWLEDGE_LENGTH,
    WorkspaceResponse,
    WorkspaceUpdate,
)
from baton.modules.workspaces.service import update_workspace
from baton.providers.assistant.knowledge import parse_knowledge
from baton.providers.assistant.knowledge_editing import add_question


def list_knowledge_answers(session: Session, workspace_id: UUID) -> KnowledgeAnswerPage:
    entries = parse_knowledge(session.get_one(Workspace, workspace_id).assistant_knowledge)
    titles_by_answer = {
        entry.answer: entry.questions[0] if entry.questions else entry.heading for entry in entries
    }
    return KnowledgeAnswerPage(
        items=[
            KnowledgeAnswerResponse(answer=answer, title=title or None)
            for answer, title in titles_by_answer.items()
        ]
    )


def answer_question(
    session: Session, workspace_id: UUID, group_id: UUID, request: AnswerRequest
) -> WorkspaceResponse:
    saved_knowledge = lock_knowledge(session, workspace_id)
    remove_unanswered_question(session, workspace_id, group_id)
    knowledge = add_question(saved_knowledge, request.question, request.answer)
    if len(knowledge) > MAX_KNOWLEDGE_LENGTH:
        raise KnowledgeFullError(
            f"knowledge length={len(knowledge)} exceeds max_length={MAX_KNOWLEDGE_LENGTH}"
        )
    return update_workspace(session, workspace_id, WorkspaceUpdate(assistant_knowledge=knowledge))
