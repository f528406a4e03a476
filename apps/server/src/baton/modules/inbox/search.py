"""Finds one page of matching conversations. No single statement is fast for every term.

A frequent term fills the page from the first few conversations, where the trigram index would
return most of the table. A rare term needs the index. When a term has no trigram, or too many index
matches, each request scans a bounded number of conversations and the cursor continues from there.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    FromClause,
    Select,
    Uuid,
    bindparam,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from baton.core.pagination import encode_cursor
from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.inbox.search_term import SearchTerm
from baton.modules.inbox.selection import Selection

INITIAL_SCAN_SIZE = 200
MAX_SCAN_SIZE = 5000
# With this many matches in the initial scan (2%), a longer scan costs less than the index.
FREQUENT_TERM_MATCH_COUNT = 4
FREQUENT_TERM_SCAN_SIZE = 2000
MAX_INDEX_MATCH_COUNT = 100_000


def build_contact_condition(term: SearchTerm) -> ColumnElement[bool]:
    return or_(*(Contact.search_text.like(pattern) for pattern in term.contact_patterns))


def build_message_condition(term: SearchTerm) -> ColumnElement[bool]:
    """Match within one conversation. Unlike LIKE, `strpos` never selects the trigram index."""
    return func.strpos(Message.search_text, term.text) > 0


def build_index_matches(term: SearchTerm) -> CTE:
    """Select one conversation id per matching message or contact."""
    workspace_id = bindparam("workspace_id", type_=Uuid())
    matches = union_all(
        select(Message.conversation_id).where(
            Message.workspace_id == workspace_id, Message.search_text.like(term.message_pattern)
        ),
        select(Conversation.id)
        .join(Contact)
        .where(Contact.workspace_id == workspace_id, build_contact_condition(term)),
    )
    return matches.limit(MAX_INDEX_MATCH_COUNT + 1).cte().prefix_with("MATERIALIZED")


@dataclass(frozen=True)
class SearchPage:
    conversation_ids: list[UUID]
    next_cursor: str | None


@dataclass(frozen=True)
class ConversationSearch:
    session: Session
    selection: Selection
    parameters: dict[str, Any]
    term: SearchTerm
    limit: int

    def find_page(self) -> SearchPage:
        page = self.scan_conversations(INITIAL_SCAN_SIZE)
        if self.is_page_complete(page):
            return page
        if not self.term.has_trigram:
            return self.scan_conversations(MAX_SCAN_SIZE)
        if len(page.conversation_ids) >= FREQUENT_TERM_MATCH_COUNT:
            page = self.scan_conversations(FREQUENT_TERM_SCAN_SIZE)
            if self.is_page_complete(page):
                return page
        return self.query_trigram_indexes() or self.scan_conversations(MAX_SCAN_SIZE)

    def is_page_complete(self, page: SearchPage) -> bool:
        return page.next_cursor is None or len(page.conversation_ids) == self.limit

    def scan_conversations(self, scan_size: int) -> SearchPage:
        """Test the first `scan_size` conversations in order, and stop when the page is full."""
        order = self.selection.build_order(self.selection.sort_column, Conversation.id)
        candidates = self.select_candidates().order_by(*order)
        scanned = candidates.add_columns(Conversation.contact_id).limit(scan_size).subquery()
        # Scalar subqueries run once per row. EXISTS can be planned as a scan of the whole table.
        has_contact_match = select(build_contact_condition(self.term)).where(
            Contact.id == scanned.c.contact_id
        )
        has_message_match = (
            select(true())
            .where(Message.conversation_id == scanned.c.id, build_message_condition(self.term))
            .limit(1)
        )
        statement = self.select_page(scanned).where(
            or_(has_contact_match.scalar_subquery(), has_message_match.scalar_subquery())
        )
        rows = self.session.execute(statement, self.parameters)
        page = self.build_page([(row.sorted_at, row.id) for row in rows])
        if page.next_cursor:
            return page
        last_scanned = self.session.execute(
            candidates.offset(scan_size - 1).limit(1), self.parameters
        ).first()
        next_cursor = (
            encode_cursor(last_scanned.sorted_at, last_scanned.id) if last_scanned else None
        )
        return SearchPage(page.conversation_ids, next_cursor)

    def query_trigram_indexes(self) -> SearchPage | None:
        """Return None when the term has more than MAX_INDEX_MATCH_COUNT matches."""
        matches = build_index_matches(self.term)
        total = select(func.count().label("match_count")).select_from(matches).subquery()
        candidates = self.select_candidates().where(Conversation.id.in_(select(matches)))
        # Without MATERIALIZED, the page's LIMIT leads the planner to a quadratic nested loop.
        page = self.select_page(candidates.cte().prefix_with("MATERIALIZED")).subquery()
        # The outer join returns the count even when the filters leave no row.
        rows = self.session.execute(
            select(total, page)
            .outerjoin_from(total, page, true())
            .order_by(*self.selection.build_order(*page.c)),
            self.parameters,
        ).all()
        if rows[0].match_count > MAX_INDEX_MATCH_COUNT:
            return None
        return self.build_page([(row.sorted_at, row.id) for row in rows if row.id])

    def select_candidates(self) -> Select[datetime, UUID]:
        return select(self.selection.sort_column.label("sorted_at"), Conversation.id).where(
            *self.selection.build_conditions()
        )

    def select_page(self, candidates: FromClause) -> Select[datetime, UUID]:
        sort_key = (candidates.c.sorted_at, candidates.c.id)
        order = self.selection.build_order(*sort_key)
        return select(*sort_key).order_by(*order).limit(self.limit + 1)

    def build_page(self, sort_keys: list[tuple[datetime, UUID]]) -> SearchPage:
        page_keys = sort_keys[: self.limit]
        next_cursor = encode_cursor(*page_keys[-1]) if len(sort_keys) > self.limit else None
        return SearchPage([conversation_id for _, conversation_id in page_keys], next_cursor)
