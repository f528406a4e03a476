import re
import unicodedata
from functools import lru_cache
from typing import Any

# PostgreSQL rejects U+0000, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
# Marks that people omit when they type. Those of Indic scripts, Thai and kana distinguish words.
OPTIONAL_MARK_PATTERN = re.compile(
    r"[\u0300-\u036f"  # Latin, Greek and Cyrillic accents
    r"\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7"  # Hebrew points
    r"\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed"  # Arabic vowel marks and tatweel
    r"\ufe00-\ufe0f]"  # Variation selectors
)
HAN_CHARACTER_PATTERN = re.compile(r"([\u3400-\u9fff\U00020000-\U000323af])")
# Variants that have no Unicode decomposition.
VARIANT_TRANSLATION = str.maketrans(
    {"æ": "ae", "œ": "oe", "þ": "th"}
    | dict(zip("łøđðħŧıə", "loddhtie", strict=True))
    | dict.fromkeys("‘’‚ʻʼ`′׳", "'")
    | dict.fromkeys("“”„«»״", '"')
    | dict.fromkeys("‐‒–—−־", "-")
    | {
        "\N{ARABIC LETTER ALEF WASLA}": "\N{ARABIC LETTER ALEF}",
        "\N{ARABIC LETTER ALEF MAKSURA}": "\N{ARABIC LETTER YEH}",
        "\N{ARABIC LETTER FARSI YEH}": "\N{ARABIC LETTER YEH}",
        "\N{ARABIC LETTER KEHEH}": "\N{ARABIC LETTER KAF}",
        "\N{ARABIC LETTER TEH MARBUTA}": "\N{ARABIC LETTER HEH}",
    }
)


def sanitize_text(text: str) -> str:
    return UNSTORABLE_CHARACTER_PATTERN.sub("", text)


def sanitize_json(value: Any) -> Any:
    """Apply `sanitize_text` to every string in a decoded JSON value."""
    if isinstance(value, str):
        return sanitize_text(value)
    if isinstance(value, list):
        return [sanitize_json(item) for item in value]
    if isinstance(value, dict):
        return {sanitize_json(key): sanitize_json(item) for key, item in value.items()}
    return value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=16384)
def fold_character(character: str) -> str:
    """Return the searchable form of `character`, which can be empty or several characters."""
    if character.isdecimal():
        return str(unicodedata.decimal(character))
    # Format characters are invisible: direction marks, joiners and soft hyphens.
    if unicodedata.category(character) == "Cf":
        return ""
    decomposed_text = unicodedata.normalize("NFKD", character).casefold()
    base_text = OPTIONAL_MARK_PATTERN.sub("", decomposed_text).translate(VARIANT_TRANSLATION)
    # Padding gives each Han character its own trigrams, so that short queries use the index.
    return HAN_CHARACTER_PATTERN.sub(r" \1 ", base_text)


def fold_search_text(text: str) -> str:
    """Remove case and accents. Stored text and queries must be folded identically."""
    return "".join(map(fold_character, collapse_whitespace(text)))


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
