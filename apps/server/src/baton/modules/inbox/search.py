"""Finds one page of matching conversations. No single statement is fast for every term.

A frequent term fills the page from the first few conversations, where the trigram index would
return most of the table. A rare term needs the index. A term without a trigram cannot use it, so
each request scans a bounded number of conversations and the cursor continues from there.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, func, or_, select, true, union
from sqlalchemy.orm import Session, aliased

from baton.core.pagination import encode_cursor
from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.inbox.search_term import SearchTerm
from baton.modules.inbox.selection import Selection

INITIAL_SCAN_SIZE = 200
MAX_SCAN_SIZE = 5000


def build_contact_condition(term: SearchTerm) -> ColumnElement[bool]:
    return or_(*(Contact.search_text.like(pattern) for pattern in term.contact_patterns))


def build_message_condition(term: SearchTerm) -> ColumnElement[bool]:
    """Match within one conversation. Unlike LIKE, `strpos` never selects the trigram index."""
    return func.strpos(Message.search_text, term.text) > 0


@dataclass(frozen=True)
class SearchPage:
    conversation_ids: list[UUID]
    next_cursor: str | None


@dataclass(frozen=True)
class ConversationSearch:
    session: Session
    workspace_id: UUID
    selection: Selection
    term: SearchTerm
    limit: int

    def find_page(self) -> SearchPage:
        page = self.scan_conversations(INITIAL_SCAN_SIZE)
        if page.next_cursor is None or len(page.conversation_ids) == self.limit:
            return page
        if self.term.has_trigram:
            return self.query_trigram_indexes()
        return self.scan_conversations(MAX_SCAN_SIZE)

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
        page = self.read_page(
            scanned, or_(has_contact_match.scalar_subquery(), has_message_match.scalar_subquery())
        )
        if page.next_cursor:
            return page
        last_scanned = self.session.execute(candidates.offset(scan_size - 1).limit(1)).first()
        next_cursor = (
            encode_cursor(last_scanned.sorted_at, last_scanned.id) if last_scanned else None
        )
        return SearchPage(page.conversation_ids, next_cursor)

    def query_trigram_indexes(self) -> SearchPage:
        contact_conversation = aliased(Conversation)
        matching_ids = union(
            select(Message.conversation_id).where(
                Message.workspace_id == self.workspace_id,
                Message.search_text.like(self.term.message_pattern),
            ),
            select(contact_conversation.id)
            .join(Contact, Contact.id == contact_conversation.contact_id)
            .where(Contact.workspace_id == self.workspace_id, build_contact_condition(self.term)),
        )
        # Without MATERIALIZED, the page's LIMIT leads the planner to a quadratic nested loop.
        matches = self.select_candidates().where(Conversation.id.in_(matching_ids))
        return self.read_page(matches.cte().prefix_with("MATERIALIZED"))

    def select_candidates(self) -> Select[datetime | None, UUID]:
        sort_column = self.selection.sort_column.label("sorted_at")
        return select(sort_column, Conversation.id).where(*self.selection.conditions)

    def read_page(self, candidates: FromClause, *conditions: ColumnElement[bool]) -> SearchPage:
        sort_key = (candidates.c.sorted_at, candidates.c.id)
        rows = self.session.execute(
            select(*sort_key)
            .where(*conditions)
            .order_by(*self.selection.build_order(*sort_key))
            .limit(self.limit + 1)
        ).all()
        next_cursor = encode_cursor(*rows[self.limit - 1]) if len(rows) > self.limit else None
        return SearchPage([row.id for row in rows[: self.limit]], next_cursor)
