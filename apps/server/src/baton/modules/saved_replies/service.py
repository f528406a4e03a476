"""Each write locks the workspace, so that the count and shortcut checks cannot race."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.models.saved_reply import SavedReply
from baton.modules.saved_replies.errors import DuplicateShortcutError, SavedReplyLimitError
from baton.modules.saved_replies.events import publish_saved_replies_updated
from baton.modules.saved_replies.schemas import (
    SavedReplyPage,
    SavedReplyRequest,
    SavedReplyResponse,
)
from baton.modules.workspaces.locking import lock_workspace

# Each phone stores the whole list for offline use.
MAX_SAVED_REPLY_COUNT = 200


def list_saved_replies(session: Session, workspace_id: UUID) -> SavedReplyPage:
    saved_replies = session.scalars(
        select(SavedReply)
        .where(SavedReply.workspace_id == workspace_id)
        .order_by(SavedReply.shortcut)
    )
    return SavedReplyPage(items=[SavedReplyResponse.model_validate(row) for row in saved_replies])


def create_saved_reply(
    session: Session, workspace_id: UUID, request: SavedReplyRequest
) -> SavedReplyResponse:
    lock_workspace(session, workspace_id)
    count_statement = select(func.count()).where(SavedReply.workspace_id == workspace_id)
    if session.scalars(count_statement).one() >= MAX_SAVED_REPLY_COUNT:
        raise SavedReplyLimitError(
            f"workspace_id={workspace_id} has max_saved_reply_count={MAX_SAVED_REPLY_COUNT}"
        )
    return store_saved_reply(session, SavedReply(workspace_id=workspace_id), request)


def update_saved_reply(
    session: Session, workspace_id: UUID, saved_reply_id: UUID, request: SavedReplyRequest
) -> SavedReplyResponse:
    lock_workspace(session, workspace_id)
    saved_reply = get_saved_reply(session, workspace_id, saved_reply_id)
    return store_saved_reply(session, saved_reply, request)


def delete_saved_reply(session: Session, workspace_id: UUID, saved_reply_id: UUID) -> None:
    lock_workspace(session, workspace_id)
    session.delete(get_saved_reply(session, workspace_id, saved_reply_id))
    publish_saved_replies_updated(session, workspace_id)


def get_saved_reply(session: Session, workspace_id: UUID, saved_reply_id: UUID) -> SavedReply:
    saved_reply = session.get(SavedReply, saved_reply_id)
    if saved_reply is None or saved_reply.workspace_id != workspace_id:
        raise NotFoundError(f"saved_reply_id={saved_reply_id} does not exist")
    return saved_reply


def store_saved_reply(
    session: Session, saved_reply: SavedReply, request: SavedReplyRequest
) -> SavedReplyResponse:
    existing_id = session.scalar(
        select(SavedReply.id).where(
            SavedReply.workspace_id == saved_reply.workspace_id,
            SavedReply.shortcut == request.shortcut,
        )
    )
    if existing_id and existing_id != saved_reply.id:
        raise DuplicateShortcutError(
            f"shortcut={request.shortcut!r} belongs to saved_reply_id={existing_id}"
        )
    saved_reply.shortcut = request.shortcut
    saved_reply.body = request.body
    session.add(saved_reply)
    session.flush()
    publish_saved_replies_updated(session, saved_reply.workspace_id)
    return SavedReplyResponse.model_validate(saved_reply)
