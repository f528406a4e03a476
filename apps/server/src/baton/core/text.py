import re
import unicodedata
from typing import Any

# PostgreSQL rejects U+0000, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
COMBINING_ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")
HAN_CHARACTER_PATTERN = re.compile(r"([\u3400-\u9fff])")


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


def fold_search_text(text: str) -> str:
    """Remove case and accents. Stored text and queries must be folded identically."""
    unaccented_text = COMBINING_ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    # Padding gives each Han character its own trigrams, so that short queries use the index.
    return HAN_CHARACTER_PATTERN.sub(r" \1 ", unaccented_text.casefold())


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
