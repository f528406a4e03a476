from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, select
from sqlalchemy.orm import Session

from baton.core.database import execute_without_orm
from baton.core.errors import NotFoundError
from baton.models.media import Media
from baton.models.member import Member
from baton.models.message import Message
from baton.modules.messages.schemas import MessageResponse, QuotedMessage

MESSAGE_STATEMENT = (
    select(
        *(
            column
            for column in Message.__table__.columns
            if column.name in MessageResponse.model_fields
        ),
        Message.workspace_id,
        Member.display_name.label("member_name"),
    )
    .select_from(Message)
    .outerjoin(Member, Member.id == Message.member_id)
    .where(Message.workspace_id == bindparam("workspace_id"))
)
MESSAGE_BY_ID_STATEMENT = MESSAGE_STATEMENT.where(Message.id == bindparam("message_id"))


def build_message_responses(session: Session, rows: Sequence[RowMapping]) -> list[MessageResponse]:
    media_by_id: dict[UUID, Media] = {}
    if media_ids := [row["media_id"] for row in rows if row["media_id"]]:
        media_rows = session.scalars(select(Media).where(Media.id.in_(media_ids)))
        media_by_id = {media.id: media for media in media_rows}
    quoted_messages_by_id = load_quoted_messages(session, rows)
    return [
        MessageResponse.model_validate(
            {
                **row,
                "media": media_by_id.get(row["media_id"]),
                "quoted_message": quoted_messages_by_id.get(row["quoted_message_id"]),
            }
        )
        for row in rows
    ]


def load_quoted_messages(session: Session, rows: Sequence[RowMapping]) -> dict[UUID, QuotedMessage]:
    quoted_ids = [row["quoted_message_id"] for row in rows if row["quoted_message_id"]]
    if not quoted_ids:
        return {}
    quoted_rows = session.execute(
        MESSAGE_STATEMENT.where(Message.id.in_(quoted_ids)),
        {"workspace_id": rows[0]["workspace_id"]},
    )
    return {row.id: QuotedMessage.model_validate(row) for row in quoted_rows}


def get_message(session: Session, workspace_id: UUID, message_id: UUID | None) -> MessageResponse:
    parameters = {"workspace_id": workspace_id, "message_id": message_id}
    rows = execute_without_orm(session, MESSAGE_BY_ID_STATEMENT, parameters).mappings().all()
    if not rows:
        raise NotFoundError(f"message_id={message_id} does not exist")
    return build_message_responses(session, rows)[0]
