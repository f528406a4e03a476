import re
import unicodedata
from collections.abc import Iterable

from baton.core.text import fold_search_text

NEGATIVE_CONTRACTION_PATTERN = re.compile(r"n['’]t\b")
# Thai, Lao, Myanmar, Khmer and Japanese kana are written without spaces.
UNSPACED_SCRIPT_PATTERN = re.compile(r"[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff]{3,}")


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents, punctuation and emoji."""
    folded_text = NEGATIVE_CONTRACTION_PATTERN.sub("nt", fold_search_text(text))
    # `\w` excludes the vowel marks of Indic scripts, so the Unicode category decides.
    word_text = "".join(
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in folded_text
    )
    return UNSPACED_SCRIPT_PATTERN.sub(split_into_bigrams, word_text).split()


def split_into_bigrams(match: re.Match[str]) -> str:
    return "".join(f" {match[0][index : index + 2]} " for index in range(len(match[0]) - 1))


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def compile_phrase_pattern(phrases: Iterable[str]) -> re.Pattern[str]:
    """Match any of `phrases` as whole words of normalized text, preferring the longest."""
    alternatives = "|".join(map(re.escape, sorted(phrases, key=len, reverse=True)))
    return re.compile(rf"(?<!\S)(?=\S)(?:{alternatives})(?!\S)")
