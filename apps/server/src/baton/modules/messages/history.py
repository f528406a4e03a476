"""Pages through a conversation's history in both directions, from its end or from one message."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, RowMapping, bindparam, select, tuple_
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.core.pagination import decode_cursor, encode_cursor
from baton.models.member import Member
from baton.models.message import Message, MessageSender
from baton.modules.conversations.queries import get_conversation
from baton.modules.messages.queries import MESSAGE_STATEMENT, build_message_responses, get_message
from baton.modules.messages.schemas import FirstUnreadMessageResponse, HistoryQuery, MessagePage

SortKey = tuple[datetime, UUID]

SORT_KEY = tuple_(Message.created_at, Message.id)
HISTORY_STATEMENT = MESSAGE_STATEMENT.where(
    Message.conversation_id == bindparam("conversation_id")
).limit(bindparam("limit"))
NEWEST_FIRST_STATEMENT = HISTORY_STATEMENT.order_by(Message.created_at.desc(), Message.id.desc())
OLDEST_FIRST_STATEMENT = HISTORY_STATEMENT.order_by(Message.created_at, Message.id)


def list_messages(
    session: Session, member: Member, conversation_id: UUID, query: HistoryQuery
) -> MessagePage:
    reader = HistoryReader(session, member.workspace_id, conversation_id)
    if query.around_message_id:
        return reader.load_page_around(query.around_message_id, query.limit)
    if query.newer_cursor:
        page = reader.load_newer_page(decode_cursor(query.newer_cursor), query.limit)
    else:
        sort_key = decode_cursor(query.cursor) if query.cursor else None
        page = reader.load_older_page(sort_key, query.limit)
    if not page.items:
        # Raises NotFoundError, which distinguishes an unknown conversation from an empty page.
        get_conversation(session, member, conversation_id)
    return page


def get_first_unread_message(
    session: Session, member: Member, conversation_id: UUID
) -> FirstUnreadMessageResponse:
    conversation = get_conversation(session, member, conversation_id)
    message_id = session.scalar(
        select(Message.id)
        .where(
            Message.conversation_id == conversation_id,
            Message.sender == MessageSender.CUSTOMER,
            Message.created_at > conversation.last_read_at,
        )
        .order_by(Message.created_at)
        .limit(1)
    )
    return FirstUnreadMessageResponse(message_id=message_id)


@dataclass(frozen=True)
class HistoryReader:
    session: Session
    workspace_id: UUID
    conversation_id: UUID

    def load_older_page(self, sort_key: SortKey | None, limit: int) -> MessagePage:
        rows = self.load_older_rows(sort_key, limit + 1)
        return self.build_page(rows[:limit], has_older=len(rows) > limit, has_newer=False)

    def load_newer_page(self, sort_key: SortKey, limit: int) -> MessagePage:
        statement = OLDEST_FIRST_STATEMENT.where(sort_key < SORT_KEY)
        rows = self.load_rows(statement, limit + 1)
        return self.build_page(rows[:limit][::-1], has_older=True, has_newer=len(rows) > limit)

    def load_page_around(self, message_id: UUID, limit: int) -> MessagePage:
        message = get_message(self.session, self.workspace_id, message_id)
        if message.conversation_id != self.conversation_id:
            raise NotFoundError(
                f"around_message_id={message_id} is not in conversation_id={self.conversation_id}"
            )
        sort_key = (message.created_at, message.id)
        older_limit = limit // 2
        newer_limit = limit - older_limit
        older_rows = self.load_older_rows(sort_key, older_limit + 1)
        newer_statement = OLDEST_FIRST_STATEMENT.where(sort_key <= SORT_KEY)
        newer_rows = self.load_rows(newer_statement, newer_limit + 1)
        return self.build_page(
            [*reversed(newer_rows[:newer_limit]), *older_rows[:older_limit]],
            has_older=len(older_rows) > older_limit,
            has_newer=len(newer_rows) > newer_limit,
        )

    def load_older_rows(self, sort_key: SortKey | None, limit: int) -> Sequence[RowMapping]:
        if sort_key is None:
            return self.load_rows(NEWEST_FIRST_STATEMENT, limit)
        return self.load_rows(NEWEST_FIRST_STATEMENT.where(sort_key > SORT_KEY), limit)

    def load_rows(self, statement: Executable, limit: int) -> Sequence[RowMapping]:
        parameters = {
            "workspace_id": self.workspace_id,
            "conversation_id": self.conversation_id,
            "limit": limit,
        }
        return self.session.execute(statement, parameters).mappings().all()

    def build_page(
        self, rows: Sequence[RowMapping], *, has_older: bool, has_newer: bool
    ) -> MessagePage:
        return MessagePage(
            items=build_message_responses(self.session, rows),
            next_cursor=encode_row_cursor(rows[-1]) if rows and has_older else None,
            newer_cursor=encode_row_cursor(rows[0]) if has_newer else None,
        )


def encode_row_cursor(row: RowMapping) -> str:
    return encode_cursor(row["created_at"], row["id"])
