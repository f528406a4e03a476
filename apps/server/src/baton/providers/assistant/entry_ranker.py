from collections import Counter
from heapq import nlargest
from itertools import pairwise
from math import log, log1p, sqrt

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.confidence import MatchFeatures
from baton.providers.assistant.indexed_entry import IndexedEntry

CANDIDATE_COUNT = 3
FUNCTION_TERM_WEIGHT = 0.15
QUESTION_TERM_WEIGHT = 0.5
RARITY_EXPONENT = -0.7
# Longer words are more specific, up to this length.
MAX_EVIDENCE_TERM_LENGTH = 8
# "Where is my order?" is about one customer, so a general passage on orders rarely answers it.
PASSAGE_POSSESSIVE_WEIGHT = 0.5
# Below 1, so that an entry with a matching question outranks a passage with the same terms.
MAX_PASSAGE_SIMILARITY = 0.7
# The confidence model does not extrapolate beyond the knowledge sizes that it was fitted to.
MIN_FITTED_ENTRY_COUNT = 3
MAX_FITTED_ENTRY_COUNT = 20


class EntryRanker:
    def __init__(self, analyzer: Analyzer, entries: list[IndexedEntry]) -> None:
        self._analyzer = analyzer
        self._entries = entries
        self._entry_counts_by_term = Counter(
            term
            for entry in entries
            for term in (entry.terms if entry.is_passage else entry.term_counts)
        )
        self._entry_counts_by_bigram = Counter(
            bigram for entry in entries for bigram in entry.bigram_counts
        )
        self._phrasing_weights = {entry: self._weigh_phrasings(entry) for entry in entries}

    def find_candidates(self, ordered_terms: list[str]) -> dict[IndexedEntry, MatchFeatures]:
        similarities = self._compute_similarities(set(ordered_terms))
        return {
            entry: self._compute_features(ordered_terms, entry, similarities)
            for entry in nlargest(CANDIDATE_COUNT, similarities, key=lambda key: similarities[key])
        }

    def _weigh_term(self, term: str) -> float:
        rarity: float = (1 + log(self._entry_counts_by_term[term] or 1)) ** RARITY_EXPONENT
        if term in self._analyzer.question_terms:
            return QUESTION_TERM_WEIGHT * rarity
        return FUNCTION_TERM_WEIGHT * rarity if term in self._analyzer.function_terms else rarity

    def _weigh_phrasings(self, entry: IndexedEntry) -> list[dict[str, float]]:
        return [
            {term: self._weigh_term(term) * entry.term_counts[term] for term in phrasing}
            for phrasing in entry.phrasings
        ]

    def _compute_similarities(self, terms: set[str]) -> dict[IndexedEntry, float]:
        """Average how much of the question an entry has, and of a phrasing the question has."""
        content_terms = self._analyzer.select_content_terms(terms)
        significant_terms = content_terms | (terms & self._analyzer.question_terms)
        question_weights = {term: self._weigh_term(term) for term in terms}
        passage_weights = dict.fromkeys(content_terms, 1.0) | dict.fromkeys(
            terms & self._analyzer.possessive_terms, PASSAGE_POSSESSIVE_WEIGHT
        )
        similarities = {}
        for entry in self._entries:
            if significant_terms.isdisjoint(entry.terms):
                continue
            phrasing_coverage = max(
                (compute_coverage(weights, terms) for weights in self._phrasing_weights[entry]),
                default=0,
            )
            similarity = (compute_coverage(question_weights, entry.terms) + phrasing_coverage) / 2
            if entry.is_passage:
                passage_coverage = compute_coverage(passage_weights, entry.terms)
                similarity = max(similarity, MAX_PASSAGE_SIMILARITY * passage_coverage**2)
            similarities[entry] = similarity
        return similarities

    def _compute_features(
        self, ordered_terms: list[str], entry: IndexedEntry, similarities: dict[IndexedEntry, float]
    ) -> MatchFeatures:
        terms = set(ordered_terms)
        other_similarities = (value for other, value in similarities.items() if other is not entry)
        overlaps = (2 * len(terms & other) / (len(terms) + len(other)) for other in entry.phrasings)
        extra_terms = self._analyzer.select_content_terms(terms - entry.terms)
        entry_count = self._count_modelled_entries(entry)
        return MatchFeatures(
            similarity=similarities[entry],
            competing_similarity=max(other_similarities, default=0),
            phrasing_overlap=max(overlaps, default=0),
            log_term_evidence=log1p(self._compute_term_evidence(terms, entry)),
            log_bigram_evidence=log1p(self._compute_bigram_evidence(ordered_terms, entry)),
            missing_term_surprisal=self._compute_missing_term_surprisal(terms, entry),
            log_extra_term_count=log1p(len(extra_terms)),
            log_entry_count=log(entry_count),
            small_index_dissimilarity=(1 - similarities[entry]) / sqrt(entry_count),
            log_phrasing_count=log(len(entry.phrasings) or 1),
            is_passage=entry.is_passage,
            is_rewording=not extra_terms and self._covers_subject(terms, entry),
        )

    def _count_modelled_entries(self, entry: IndexedEntry) -> int:
        # A passage must contain the whole question, whatever the number of other entries.
        if entry.is_passage:
            return MAX_FITTED_ENTRY_COUNT
        return min(max(len(self._entries), MIN_FITTED_ENTRY_COUNT), MAX_FITTED_ENTRY_COUNT)

    def _covers_subject(self, terms: set[str], entry: IndexedEntry) -> bool:
        if not entry.phrasings:
            shared_terms = (terms & entry.terms) - self._analyzer.function_terms
            return len(shared_terms) > 1 or bool(shared_terms & entry.leading_terms)
        return any(self._analyzer.select_content_terms(other) <= terms for other in entry.phrasings)

    def _compute_term_evidence(self, terms: set[str], entry: IndexedEntry) -> float:
        counts = entry.term_counts
        if entry.is_passage:
            # Every term of a passage counts once, and a leading term twice.
            counts = Counter([*entry.terms, *entry.leading_terms])
        return sum(
            self._weigh_term(term) * log1p(counts[term]) * min(len(term), MAX_EVIDENCE_TERM_LENGTH)
            for term in terms & entry.terms
        )

    def _compute_bigram_evidence(self, ordered_terms: list[str], entry: IndexedEntry) -> float:
        return sum(
            log1p(entry.bigram_counts[bigram]) / self._entry_counts_by_bigram[bigram]
            for bigram in entry.bigram_counts.keys() & pairwise(ordered_terms)
        )

    def _compute_missing_term_surprisal(self, terms: set[str], entry: IndexedEntry) -> float:
        repeated_terms = {term for term, count in entry.term_counts.items() if count > 1}
        return sum(
            -log(1 - entry.term_counts[term] / (len(entry.phrasings) + 0.5))
            for term in self._analyzer.select_content_terms(repeated_terms - terms)
        )


def compute_coverage(weights: dict[str, float], present_terms: set[str]) -> float:
    present_weight = sum(weight for term, weight in weights.items() if term in present_terms)
    return present_weight / sum(weights.values()) if weights else 0
