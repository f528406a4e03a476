"""Finds one page of matching conversations. No single statement is fast for every term.

A frequent term fills the page from the first few conversations, where the trigram index would
return most of the table. A rare term needs the index. When a term has no trigram, or too many index
matches, each request scans a bounded number of conversations and the cursor continues from there.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Result
from sqlalchemy.orm import Session

from baton.core.pagination import encode_cursor, encode_next_cursor
from baton.modules.inbox.search_statements import (
    build_candidate_at_offset_statement,
    build_index_statement,
    build_scan_statement,
)
from baton.modules.inbox.search_term import SearchTerm
from baton.modules.inbox.selection import Selection

INITIAL_SCAN_SIZE = 200
MAX_SCAN_SIZE = 5000
# With this many matches in the initial scan (2%), a longer scan costs less than the index.
FREQUENT_TERM_MATCH_COUNT = 4
FREQUENT_TERM_SCAN_SIZE = 2000
MAX_INDEX_MATCH_COUNT = 100_000


def build_term_parameters(term: SearchTerm) -> dict[str, Any]:
    return {
        "text": term.text,
        "message_pattern": term.message_pattern,
        "contact_patterns": term.contact_patterns,
    }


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
        rows = self.execute_statement(build_scan_statement(self.selection), scan_size=scan_size)
        page = self.build_page([(row.sorted_at, row.id) for row in rows])
        if page.next_cursor:
            return page
        last_scanned = self.execute_statement(
            build_candidate_at_offset_statement(self.selection), offset=scan_size - 1
        ).first()
        next_cursor = (
            encode_cursor(last_scanned.sorted_at, last_scanned.id) if last_scanned else None
        )
        return SearchPage(page.conversation_ids, next_cursor)

    def query_trigram_indexes(self) -> SearchPage | None:
        """Return None when the term has more than MAX_INDEX_MATCH_COUNT matches."""
        rows = self.execute_statement(
            build_index_statement(self.selection), match_limit=MAX_INDEX_MATCH_COUNT + 1
        ).all()
        if rows[0].match_count > MAX_INDEX_MATCH_COUNT:
            return None
        return self.build_page([(row.sorted_at, row.id) for row in rows if row.id])

    def execute_statement(self, statement: Executable, **values: int) -> Result[*tuple[Any, ...]]:
        return self.session.execute(statement, self.parameters | values | {"limit": self.limit + 1})

    def build_page(self, sort_keys: list[tuple[datetime, UUID]]) -> SearchPage:
        conversation_ids = [conversation_id for _, conversation_id in sort_keys[: self.limit]]
        return SearchPage(conversation_ids, encode_next_cursor(sort_keys, self.limit))
