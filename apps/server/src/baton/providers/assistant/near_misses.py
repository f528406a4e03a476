"""Rules that reject a message which shares terms with an entry, but says something else."""

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.indexed_entry import IndexedEntry

# From this count, the terms that phrasings share show which other terms are incidental.
MIN_GENERALIZING_PHRASING_COUNT = 4
MIN_MATCHED_TERMS_PER_EXTRA_TERM = 3


def is_near_miss(analyzer: Analyzer, text: str, terms: set[str], entry: IndexedEntry) -> bool:
    # "My order never arrived" and "Cancel my order" against "When will my order arrive?".
    categories = (analyzer.problem_terms, analyzer.action_terms)
    if any(adds_term_category(category_terms, terms, entry) for category_terms in categories):
        return True
    if len(entry.phrasings) >= MIN_GENERALIZING_PHRASING_COUNT:
        return False
    return (
        has_other_question_word(analyzer, terms, entry)
        or has_other_subject(analyzer, terms, entry)
        or is_incidental_mention(analyzer, text, terms, entry)
    )


def adds_term_category(category_terms: set[str], terms: set[str], entry: IndexedEntry) -> bool:
    extra_terms = terms - entry.terms
    return bool(category_terms & extra_terms) and category_terms.isdisjoint(entry.term_counts)


def has_other_question_word(analyzer: Analyzer, terms: set[str], entry: IndexedEntry) -> bool:
    """Example: "Why did you cancel?" against "How do I cancel?"."""
    asked_terms = analyzer.question_terms & terms
    expected_terms = analyzer.question_terms & entry.term_counts.keys()
    return bool(asked_terms and expected_terms) and asked_terms.isdisjoint(expected_terms)


def has_other_subject(analyzer: Analyzer, terms: set[str], entry: IndexedEntry) -> bool:
    """Example: "Do you sell green beans?" against "Do you sell decaf beans?"."""
    extra_count = len(analyzer.select_content_terms(terms - entry.terms))
    matched_count = len(analyzer.select_content_terms(terms & entry.terms))
    if any(analyzer.select_content_terms(phrasing) <= terms for phrasing in entry.phrasings):
        return extra_count * MIN_MATCHED_TERMS_PER_EXTRA_TERM > matched_count
    return extra_count > 0


def is_incidental_mention(
    analyzer: Analyzer, text: str, terms: set[str], entry: IndexedEntry
) -> bool:
    """Example: the statement "I will be late" against "Late cancellations cost £20."."""
    content_terms = analyzer.select_content_terms(terms)
    is_only_in_answer = len(content_terms) == 1 and content_terms.isdisjoint(entry.term_counts)
    return is_only_in_answer and not analyzer.is_question(text)
