"""Ranks knowledge entries for a question. docs/assistant.md describes the method."""

from collections import Counter
from dataclasses import dataclass
from itertools import pairwise
from math import log, log1p

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.common_phrases import remove_courtesy_phrases
from baton.providers.assistant.confidence import MatchFeatures
from baton.providers.assistant.indexed_entry import IndexedEntry, index_entries
from baton.providers.assistant.knowledge import parse_knowledge
from baton.providers.assistant.near_misses import is_near_miss
from baton.providers.assistant.words import normalize_text

FUNCTION_TERM_WEIGHT = 0.15
QUESTION_TERM_WEIGHT = 0.5
RARITY_EXPONENT = -0.7
# "Where is my order?" is about one customer, so a general passage on orders rarely answers it.
PASSAGE_POSSESSIVE_WEIGHT = 0.5
# Below 1, so that an entry with a matching question outranks a passage with the same terms.
MAX_PASSAGE_SIMILARITY = 0.7


@dataclass(frozen=True)
class Candidate:
    entry: IndexedEntry
    similarity: float


@dataclass(frozen=True)
class Match:
    answer: str
    features: MatchFeatures


class KnowledgeIndex:
    def __init__(self, knowledge: str) -> None:
        entries = parse_knowledge(knowledge)
        self._answers_by_question = {
            build_question_key(question): entry.answer
            for entry in entries
            for question in entry.questions
        }
        self._analyzer = Analyzer(
            [" ".join([*entry.questions, entry.heading, entry.answer]) for entry in entries]
        )
        self._entries = index_entries(self._analyzer, entries)
        self._entry_counts_by_term = Counter(
            term
            for entry in self._entries
            for term in (entry.terms if entry.is_passage else entry.term_counts)
        )
        self._entry_counts_by_bigram = Counter(
            bigram for entry in self._entries for bigram in entry.bigram_counts
        )
        self._weights_by_entry = {entry: self._weigh_entry_terms(entry) for entry in self._entries}

    def find_exact_answer(self, question: str) -> str | None:
        return self._answers_by_question.get(build_question_key(question))

    def find_best_match(self, question: str) -> Match | None:
        ordered_terms = self._analyzer.extract_terms(question)
        terms = set(ordered_terms)
        candidates = self._rank_entries(terms)
        if not candidates or is_near_miss(self._analyzer, question, terms, candidates[0].entry):
            return None
        best, *others = candidates
        return Match(best.entry.answer, self._compute_features(ordered_terms, best, others))

    def _weigh_term(self, term: str) -> float:
        rarity: float = (1 + log(self._entry_counts_by_term[term] or 1)) ** RARITY_EXPONENT
        if term in self._analyzer.question_terms:
            return QUESTION_TERM_WEIGHT * rarity
        return FUNCTION_TERM_WEIGHT * rarity if term in self._analyzer.function_terms else rarity

    def _weigh_entry_terms(self, entry: IndexedEntry) -> dict[str, float]:
        return {
            term: self._weigh_term(term) * count / len(entry.phrasings)
            for term, count in entry.term_counts.items()
        }

    def _rank_entries(self, terms: set[str]) -> list[Candidate]:
        content_terms = self._analyzer.select_content_terms(terms)
        significant_terms = content_terms | (terms & self._analyzer.question_terms)
        question_weights = {term: self._weigh_term(term) for term in terms}
        passage_weights = dict.fromkeys(content_terms, 1.0) | dict.fromkeys(
            terms & self._analyzer.possessive_terms, PASSAGE_POSSESSIVE_WEIGHT
        )
        candidates = []
        for entry in self._entries:
            if significant_terms.isdisjoint(entry.terms):
                continue
            question_coverage = compute_coverage(question_weights, entry.terms)
            similarity = (question_coverage + self._compute_phrasing_coverage(entry, terms)) / 2
            if entry.is_passage:
                passage_coverage = compute_coverage(passage_weights, entry.terms)
                similarity = max(similarity, MAX_PASSAGE_SIMILARITY * passage_coverage**2)
            candidates.append(Candidate(entry, similarity))
        return sorted(candidates, key=lambda candidate: candidate.similarity, reverse=True)

    def _compute_phrasing_coverage(self, entry: IndexedEntry, terms: set[str]) -> float:
        weights = self._weights_by_entry[entry]
        coverages = (
            compute_coverage({term: weights[term] for term in phrasing}, terms)
            for phrasing in entry.phrasings
        )
        return max(coverages, default=0)

    def _compute_features(
        self, ordered_terms: list[str], best: Candidate, others: list[Candidate]
    ) -> MatchFeatures:
        entry, terms = best.entry, set(ordered_terms)
        weights = self._weights_by_entry[entry]
        extra_terms = terms - entry.terms
        answer_term_count = 1 if entry.is_passage else 0
        competing_weights = (
            self._weights_by_entry[other.entry].get(term, 0)
            for other in others
            for term in extra_terms & other.entry.terms
        )
        return MatchFeatures(
            similarity=best.similarity,
            second_similarity=others[0].similarity if others else 0,
            term_evidence=sum(
                self._weigh_term(term) * log1p(entry.term_counts.get(term, answer_term_count))
                for term in terms & entry.terms
            ),
            bigram_evidence=sum(
                log1p(entry.bigram_counts[bigram]) / self._entry_counts_by_bigram[bigram]
                for bigram in entry.bigram_counts.keys() & pairwise(ordered_terms)
            ),
            phrasing_count=len(entry.phrasings) or 1,
            missing_term_weight=max((weights[term] for term in weights.keys() - terms), default=0),
            competing_term_weight=max(competing_weights, default=0),
        )


def build_question_key(question: str) -> str:
    """Ignore case, accents, punctuation and a greeting, unless the question has nothing else."""
    return remove_courtesy_phrases(question) or normalize_text(question) or question


def compute_coverage(weights: dict[str, float], present_terms: set[str]) -> float:
    present_weight = sum(weight for term, weight in weights.items() if term in present_terms)
    return present_weight / sum(weights.values()) if weights else 0
