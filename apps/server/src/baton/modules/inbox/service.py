from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, select, true
from sqlalchemy.orm import Session

from baton.core.pagination import encode_cursor
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.auth.identity import Identity
from baton.modules.conversations.queries import CONVERSATION_STATEMENT, Viewer, nest_contact_columns
from baton.modules.inbox.schemas import ConversationPage, InboxQuery
from baton.modules.inbox.search import (
    ConversationSearch,
    build_contact_condition,
    build_message_condition,
)
from baton.modules.inbox.search_term import SearchTerm, parse_search_term
from baton.modules.inbox.selection import Selection, build_parameters, build_selection
from baton.modules.inbox.snippets import build_search_match


def list_conversations(session: Session, identity: Identity, query: InboxQuery) -> ConversationPage:
    selection = build_selection(identity.workspace, query)
    parameters = build_parameters(identity.member, query)
    if term := parse_search_term(query.search_query):
        return load_search_page(session, selection, parameters, term, query.limit)
    return load_page(session, selection, parameters, query.limit)


# Building the statement takes longer than PostgreSQL needs to execute it.
@cache
def build_page_statement(selection: Selection) -> Select[*tuple[Any, ...]]:
    return (
        CONVERSATION_STATEMENT.add_columns(selection.sort_column.label("sorted_at"))
        .where(Viewer.id == bindparam("member_id"), *selection.build_conditions())
        .order_by(*selection.build_order(selection.sort_column, Conversation.id))
        .limit(bindparam("limit"))
    )


def load_page(
    session: Session, selection: Selection, parameters: dict[str, Any], limit: int
) -> ConversationPage:
    statement = build_page_statement(selection)
    rows = session.execute(statement, parameters | {"limit": limit + 1}).mappings().all()
    items = [nest_contact_columns(row) for row in rows[:limit]]
    has_next_page = len(rows) > limit
    next_cursor = encode_cursor(items[-1]["sorted_at"], items[-1]["id"]) if has_next_page else None
    return ConversationPage(items=items, next_cursor=next_cursor)


def load_search_page(
    session: Session, selection: Selection, parameters: dict[str, Any], term: SearchTerm, limit: int
) -> ConversationPage:
    page = ConversationSearch(session, selection, parameters, term, limit).find_page()
    newest_match = (
        select(Message.id.label("message_id"), Message.body.label("message_body"))
        .where(Message.conversation_id == Conversation.id, build_message_condition(term))
        .order_by(Message.created_at.desc())
        .limit(1)
        .lateral()
    )
    statement = (
        CONVERSATION_STATEMENT.outerjoin(newest_match, true())
        .add_columns(newest_match, build_contact_condition(term).label("has_contact_match"))
        .where(Viewer.id == bindparam("member_id"), Conversation.id.in_(page.conversation_ids))
        .order_by(*selection.build_order(selection.sort_column, Conversation.id))
    )
    items = [
        nest_contact_columns(row) | {"search_match": build_search_match(row, term)}
        for row in session.execute(statement, parameters).mappings()
    ]
    return ConversationPage(items=items, next_cursor=page.next_cursor)
