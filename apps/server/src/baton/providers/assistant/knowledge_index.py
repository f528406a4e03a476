from dataclasses import dataclass

from baton.providers.assistant.analyzer import Analyzer
from baton.providers.assistant.common_phrases import remove_courtesy_phrases
from baton.providers.assistant.confidence import estimate_confidences
from baton.providers.assistant.entry_ranker import EntryRanker
from baton.providers.assistant.indexed_entry import index_entries
from baton.providers.assistant.knowledge import parse_knowledge
from baton.providers.assistant.near_misses import is_near_miss
from baton.providers.assistant.words import normalize_text


@dataclass(frozen=True)
class Match:
    answer: str
    confidence: float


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
        self._ranker = EntryRanker(self._analyzer, index_entries(self._analyzer, entries))

    def find_exact_answer(self, question: str) -> str | None:
        return self._answers_by_question.get(build_question_key(question))

    def find_best_match(self, question: str) -> Match | None:
        terms = self._analyzer.extract_terms(question)
        features_by_entry = self._ranker.find_candidates(terms)
        if not features_by_entry:
            return None
        confidences = estimate_confidences(list(features_by_entry.values()))
        entry = list(features_by_entry)[confidences.index(max(confidences))]
        if is_near_miss(self._analyzer, question, set(terms), entry):
            return None
        return Match(entry.answer, max(confidences))


def build_question_key(question: str) -> str:
    """Ignore case, accents, punctuation and a greeting, unless the question has nothing else."""
    return remove_courtesy_phrases(question) or normalize_text(question) or question
