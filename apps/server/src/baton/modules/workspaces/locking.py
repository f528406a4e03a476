from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.models.workspace import Workspace


def lock_workspace(session: Session, workspace_id: UUID) -> None:
    """Lock FOR NO KEY UPDATE, which does not block inserts that reference the workspace."""
    session.execute(
        select(Workspace.id).where(Workspace.id == workspace_id).with_for_update(key_share=True)
    )
