from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam
from sqlalchemy.orm import Session

from baton.core.pagination import encode_next_cursor
from baton.models.conversation import Conversation
from baton.modules.auth.identity import Identity
from baton.modules.conversations.queries import (
    CONVERSATION_STATEMENT,
    Viewer,
    load_conversation_rows,
)
from baton.modules.inbox.schemas import ConversationPage, InboxQuery
from baton.modules.inbox.search import (
    ConversationSearch,
    build_term_parameters,
)
from baton.modules.inbox.search_statements import build_result_statement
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
    rows = load_conversation_rows(session, statement, parameters | {"limit": limit + 1})
    sort_keys = [(row["sorted_at"], row["id"]) for row in rows]
    return ConversationPage(items=rows[:limit], next_cursor=encode_next_cursor(sort_keys, limit))


def load_search_page(
    session: Session, selection: Selection, parameters: dict[str, Any], term: SearchTerm, limit: int
) -> ConversationPage:
    parameters = parameters | build_term_parameters(term)
    page = ConversationSearch(session, selection, parameters, term, limit).find_page()
    parameters["conversation_ids"] = page.conversation_ids
    rows = load_conversation_rows(session, build_result_statement(selection), parameters)
    items = [row | {"search_match": build_search_match(row, term)} for row in rows]
    return ConversationPage(items=items, next_cursor=page.next_cursor)
