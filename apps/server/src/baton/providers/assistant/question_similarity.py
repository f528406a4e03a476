from collections.abc import Sequence

from rapidfuzz import fuzz, process

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.words import normalize_text

MAX_CANDIDATE_COUNT = 10
MIN_SHARED_TERM_RATIO = 0.65


def find_similar_question(question: str, other_questions: Sequence[str]) -> str | None:
    """Return one of `other_questions` that has nearly the same content terms as `question`."""
    candidates = process.extract(
        question,
        other_questions,
        scorer=fuzz.token_set_ratio,
        processor=normalize_text,
        limit=MAX_CANDIDATE_COUNT,
    )
    return next((text for text, _, _ in candidates if is_same_question(question, text)), None)


def is_same_question(question: str, other_question: str) -> bool:
    analyzer = Analyzer([other_question])
    terms = set(analyzer.extract_terms(question))
    other_terms = set(analyzer.extract_terms(other_question))
    shared_count = len(analyzer.select_content_terms(terms & other_terms))
    total_count = len(analyzer.select_content_terms(terms | other_terms))
    return terms == other_terms or shared_count > MIN_SHARED_TERM_RATIO * total_count
