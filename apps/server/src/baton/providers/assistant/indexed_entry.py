from collections import Counter
from dataclasses import dataclass
from itertools import pairwise

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.knowledge import KnowledgeEntry

LEADING_TERM_COUNT = 5


@dataclass(frozen=True, eq=False)
class IndexedEntry:
    answer: str
    # True for text that the owner did not write as the answer to a question.
    is_passage: bool
    # The terms of each question, or of the heading.
    phrasings: list[set[str]]
    # The number of phrasings that contain each term, and each pair of adjacent terms.
    term_counts: Counter[str]
    bigram_counts: Counter[tuple[str, str]]
    # The terms of the phrasings and of the answer.
    terms: set[str]
    # The first terms of the answer, which usually name its subject.
    leading_terms: set[str]


def index_entries(analyzer: Analyzer, entries: list[KnowledgeEntry]) -> list[IndexedEntry]:
    """Entries with the same answer are merged, so that they do not compete."""
    entries_by_answer: dict[str, list[KnowledgeEntry]] = {}
    for entry in entries:
        entries_by_answer.setdefault(entry.answer, []).append(entry)
    return [index_answer(analyzer, answer, group) for answer, group in entries_by_answer.items()]


def index_answer(analyzer: Analyzer, answer: str, entries: list[KnowledgeEntry]) -> IndexedEntry:
    titles = [title for entry in entries for title in (*entry.questions, entry.heading) if title]
    term_lists = [analyzer.extract_terms(title) for title in dict.fromkeys(titles)]
    term_counts = Counter(term for terms in term_lists for term in set(terms))
    return IndexedEntry(
        answer=answer,
        is_passage=not all(entry.questions for entry in entries),
        phrasings=[set(terms) for terms in term_lists],
        term_counts=term_counts,
        bigram_counts=Counter(bigram for terms in term_lists for bigram in set(pairwise(terms))),
        terms=analyzer.extract_answer_terms(answer) | term_counts.keys(),
        leading_terms=set(analyzer.extract_terms(answer)[:LEADING_TERM_COUNT]),
    )
