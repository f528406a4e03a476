"""Translates the inbox's filters and cursor to SQL clauses and their bind parameters."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, tuple_

from baton.core.pagination import decode_cursor
from baton.models.conversation import (
    Conversation,
    ConversationMode,
    ConversationSource,
    ConversationStatus,
)
from baton.models.member import Member
from baton.models.workspace import Workspace
from baton.modules.inbox.schemas import InboxQuery
from baton.modules.inbox_counts.service import build_awaiting_reply_condition


@dataclass(frozen=True)
class Selection:
    """Which conversations to list, in which order. It holds no ids, so it can be a cache key."""

    source: ConversationSource | None
    status: ConversationStatus | None
    mode: ConversationMode | None
    assigned_to_me: bool
    awaiting_reply: bool
    assistant_enabled: bool
    has_cursor: bool

    @property
    def sort_column(self) -> SQLColumnExpression[Any]:
        if self.awaiting_reply:
            return Conversation.awaiting_reply_since
        return Conversation.last_message_at

    def build_order(self, *columns: SQLColumnExpression[Any]) -> list[ColumnElement[Any]]:
        return [column.asc() if self.awaiting_reply else column.desc() for column in columns]

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [Conversation.workspace_id == bindparam("workspace_id")]
        if self.source:
            conditions.append(Conversation.source == self.source)
        if self.status:
            conditions.append(Conversation.status == self.status)
        if self.mode:
            conditions.append(Conversation.mode == self.mode)
        if self.assigned_to_me:
            conditions.append(Conversation.assignee_member_id == bindparam("member_id"))
        if self.awaiting_reply:
            conditions.append(build_awaiting_reply_condition(self.assistant_enabled))
        if self.has_cursor:
            sort_key = tuple_(self.sort_column, Conversation.id)
            cursor = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
            conditions.append(sort_key > cursor if self.awaiting_reply else sort_key < cursor)
        return conditions


def build_selection(workspace: Workspace, query: InboxQuery) -> Selection:
    return Selection(
        source=query.source,
        status=query.status,
        mode=query.mode,
        assigned_to_me=query.assigned_to_me,
        awaiting_reply=query.awaiting_reply,
        assistant_enabled=workspace.assistant_enabled,
        has_cursor=bool(query.cursor),
    )


def build_parameters(member: Member, query: InboxQuery) -> dict[str, Any]:
    parameters: dict[str, Any] = {"workspace_id": member.workspace_id, "member_id": member.id}
    if query.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(query.cursor)
    return parameters
