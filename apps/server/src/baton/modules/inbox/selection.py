"""Translates the inbox's filters and cursor to SQL clauses."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, tuple_

from baton.core.pagination import decode_cursor
from baton.models.conversation import Conversation
from baton.modules.auth.identity import Identity
from baton.modules.inbox.schemas import InboxQuery
from baton.modules.inbox_counts.service import build_awaiting_reply_condition


@dataclass(frozen=True)
class Selection:
    """The conversations that pass the filters and follow the cursor, and their order."""

    conditions: list[ColumnElement[bool]]
    sort_column: SQLColumnExpression[datetime | None]
    is_ascending: bool

    def build_order(self, *columns: SQLColumnExpression[Any]) -> list[ColumnElement[Any]]:
        return [column.asc() if self.is_ascending else column.desc() for column in columns]


def build_filter_conditions(identity: Identity, query: InboxQuery) -> list[ColumnElement[bool]]:
    conditions = [Conversation.workspace_id == identity.workspace.id]
    if query.source:
        conditions.append(Conversation.source == query.source)
    if query.status:
        conditions.append(Conversation.status == query.status)
    if query.mode:
        conditions.append(Conversation.mode == query.mode)
    if query.assigned_to_me:
        conditions.append(Conversation.assignee_member_id == identity.member.id)
    if query.awaiting_reply:
        conditions.append(build_awaiting_reply_condition(identity.workspace))
    return conditions


def build_selection(identity: Identity, query: InboxQuery) -> Selection:
    conditions = build_filter_conditions(identity, query)
    is_ascending = query.awaiting_reply
    sort_column = (
        Conversation.awaiting_reply_since if query.awaiting_reply else Conversation.last_message_at
    )
    if query.cursor:
        sort_key, cursor_key = tuple_(sort_column, Conversation.id), decode_cursor(query.cursor)
        conditions.append(sort_key > cursor_key if is_ascending else sort_key < cursor_key)
    return Selection(conditions, sort_column, is_ascending)
