"""Locates a search term in the original text, for highlighting."""

import re
from bisect import bisect_left, bisect_right
from itertools import accumulate
from typing import Any

from baton.core.text import collapse_whitespace, fold_character, truncate_text
from baton.modules.inbox.schemas import SearchMatch, Snippet
from baton.modules.inbox.search_term import SearchTerm

# The match must stay visible on one line of the narrowest phone.
MAX_PREFIX_LENGTH = 18
MAX_SUFFIX_LENGTH = 80


def split_text(text: str, start: int, end: int) -> Snippet:
    return Snippet(prefix=text[:start], match=text[start:end], suffix=text[end:])


def find_text_snippet(text: str, term: SearchTerm) -> Snippet | None:
    line = collapse_whitespace(text)
    folded_characters = list(map(fold_character, line))
    folded_start = "".join(folded_characters).find(term.text)
    if folded_start < 0:
        return None
    # A character can fold to several characters (ß) or to none (a combining accent).
    folded_ends = list(accumulate(map(len, folded_characters)))
    last_index = bisect_left(folded_ends, folded_start + len(term.text))
    return split_text(
        line,
        start=bisect_right(folded_ends, folded_start),
        end=bisect_right(folded_ends, folded_ends[last_index]),
    )


def find_phone_snippet(phone: str, term: SearchTerm) -> Snippet | None:
    digits = term.phone_digits
    match = digits and re.search(rf"{digits}|{digits.lstrip('0') or digits}", phone)
    return split_text(phone, *match.span()) if match else None


def shorten_snippet(snippet: Snippet) -> Snippet:
    prefix = snippet.prefix
    if len(prefix) > MAX_PREFIX_LENGTH:
        prefix = "…" + prefix[-MAX_PREFIX_LENGTH:].split(" ", 1)[-1]
    suffix = truncate_text(snippet.suffix, MAX_SUFFIX_LENGTH)
    return Snippet(prefix=prefix, match=snippet.match, suffix=suffix)


def build_search_match(row: dict[str, Any], term: SearchTerm) -> SearchMatch | None:
    """Prefer the contact to a message. A match in the WhatsApp username alone returns None."""
    if snippet := find_text_snippet(row["contact_name"], term):
        return SearchMatch(field="name", snippet=snippet)
    if row["has_contact_match"] and (
        snippet := find_phone_snippet(row["contact_phone"] or "", term)
    ):
        return SearchMatch(field="phone", snippet=snippet)
    if snippet := find_text_snippet(row["message_body"] or "", term):
        return SearchMatch(
            field="message", snippet=shorten_snippet(snippet), message_id=row["message_id"]
        )
    return None
