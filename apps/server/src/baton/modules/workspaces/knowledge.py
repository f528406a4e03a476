from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.models.workspace import Workspace
from baton.modules.workspaces.errors import KnowledgeChangedError


def lock_knowledge(session: Session, workspace_id: UUID) -> str:
    """Return the knowledge text, and block other changes to it until the transaction ends."""
    statement = select(Workspace.assistant_knowledge).where(Workspace.id == workspace_id)
    return session.scalars(statement.with_for_update(key_share=True)).one()


def require_expected_knowledge(
    session: Session, workspace_id: UUID, expected_knowledge: str
) -> None:
    # Request strings are trimmed, so the saved text is compared trimmed too.
    if lock_knowledge(session, workspace_id).strip() != expected_knowledge.strip():
        raise KnowledgeChangedError("assistant_knowledge differs from expected_assistant_knowledge")
