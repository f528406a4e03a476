from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, select, tuple_
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.core.pagination import PageQuery, decode_cursor, encode_cursor
from baton.models.media import Media
from baton.models.member import Member
from baton.models.message import Message
from baton.modules.conversations.queries import get_conversation
from baton.modules.messages.schemas import MessagePage, MessageResponse

MESSAGE_STATEMENT = (
    select(
        *(
            column
            for column in Message.__table__.columns
            if column.name in MessageResponse.model_fields
        ),
        Member.display_name.label("member_name"),
    )
    .select_from(Message)
    .outerjoin(Member, Member.id == Message.member_id)
    .where(Message.workspace_id == bindparam("workspace_id"))
)
MESSAGE_BY_ID_STATEMENT = MESSAGE_STATEMENT.where(Message.id == bindparam("message_id"))
HISTORY_STATEMENT = (
    MESSAGE_STATEMENT.where(Message.conversation_id == bindparam("conversation_id"))
    .order_by(Message.created_at.desc(), Message.id.desc())
    .limit(bindparam("limit"))
)


def build_message_responses(session: Session, rows: Sequence[RowMapping]) -> list[MessageResponse]:
    media_by_id: dict[UUID, Media] = {}
    if media_ids := [row["media_id"] for row in rows if row["media_id"]]:
        media_rows = session.scalars(select(Media).where(Media.id.in_(media_ids)))
        media_by_id = {media.id: media for media in media_rows}
    return [
        MessageResponse.model_validate({**row, "media": media_by_id.get(row["media_id"])})
        for row in rows
    ]


def get_message(session: Session, workspace_id: UUID, message_id: UUID | None) -> MessageResponse:
    parameters = {"workspace_id": workspace_id, "message_id": message_id}
    rows = session.execute(MESSAGE_BY_ID_STATEMENT, parameters).mappings().all()
    if not rows:
        raise NotFoundError(f"message_id={message_id} does not exist")
    return build_message_responses(session, rows)[0]


def list_messages(
    session: Session, member: Member, conversation_id: UUID, query: PageQuery
) -> MessagePage:
    statement = HISTORY_STATEMENT
    if query.cursor:
        sort_key = tuple_(Message.created_at, Message.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor))
    parameters = {
        "workspace_id": member.workspace_id,
        "conversation_id": conversation_id,
        "limit": query.limit + 1,
    }
    rows = session.execute(statement, parameters).mappings().all()
    if not rows:
        # Raises NotFoundError, which distinguishes an unknown conversation from an empty page.
        get_conversation(session, member, conversation_id)
    items = build_message_responses(session, rows[: query.limit])
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor(items[-1].created_at, items[-1].id) if has_next_page else None
    return MessagePage(items=items, next_cursor=next_cursor)
