import re
from dataclasses import dataclass

from baton.core.text import fold_search_text

LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")
PHONE_FRAGMENT_PATTERN = re.compile(r"[ (]*\+?[ ()./-]*[0-9][0-9 ()./-]*")
# pg_trgm pads words with spaces, so a word boundary in the term also completes a trigram.
TRIGRAM_PATTERN = re.compile(r"[^\W_]{2}.|[\W_][^\W_]")
MIN_NATIONAL_FRAGMENT_LENGTH = 4
COUNTRY_CODE_WILDCARDS = ("_", "__", "___")


@dataclass(frozen=True)
class SearchTerm:
    text: str
    # Empty unless the query is a phone fragment.
    phone_digits: str
    # LIKE patterns for the `search_text` columns.
    message_pattern: str
    contact_patterns: list[str]

    @property
    def has_trigram(self) -> bool:
        return TRIGRAM_PATTERN.search(self.text) is not None


def extract_phone_digits(text: str) -> str:
    if not PHONE_FRAGMENT_PATTERN.fullmatch(text):
        return ""
    # "+44 (0)7700" shows a trunk prefix that is not part of the international number.
    return re.sub(r"\D", "", text.replace("(0)", ""))


def build_phone_patterns(text: str, digits: str) -> list[str]:
    """Match a fragment, typed in international or national form, in a stored E.164 number."""
    if not digits:
        return []
    if "+" in text:
        return [f"%+{digits}%"]
    patterns = [f"%{digits}%"]
    if digits.startswith("00") and digits != "00":
        patterns.append(f"%+{digits[2:]}%")
    elif digits.startswith("0") and len(digits) >= MIN_NATIONAL_FRAGMENT_LENGTH:
        patterns.extend(f"%+{wildcards}{digits[1:]}%" for wildcards in COUNTRY_CODE_WILDCARDS)
    return patterns


def parse_search_term(search_query: str) -> SearchTerm | None:
    """Return None when `search_query` has no searchable character."""
    text = fold_search_text(search_query)
    if not text.strip():
        return None
    pattern = "%" + LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", text) + "%"
    digits = extract_phone_digits(text)
    return SearchTerm(text, digits, pattern, sorted({pattern, *build_phone_patterns(text, digits)}))
