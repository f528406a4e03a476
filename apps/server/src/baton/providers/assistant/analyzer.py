"""Turns text into terms: stems, after synonyms are replaced and typos are corrected."""

import re
import unicodedata
from collections.abc import Iterable, Sequence

import Stemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA

from baton.providers.assistant.common_phrases import remove_courtesy_phrases
from baton.providers.assistant.knowledge_lines import QUESTION_MARKS
from baton.providers.assistant.language import detect_language
from baton.providers.assistant.words import compile_phrase_pattern, split_words

MIN_TYPO_WORD_LENGTH = 4
# In a shorter word, one different letter usually gives another word: "beans" and "jeans".
MIN_SUBSTITUTION_WORD_LENGTH = 7
MIN_DOUBLE_TYPO_WORD_LENGTH = 10
# "8:30", "9 am" or a range such as "9 to 17".
TIME_PATTERN = re.compile(r"\b\d\d?(?::\d\d| ?(?:[ap]m|h|uhr)|(?: \w{1,4} |[-–])\d\d?)\b", re.I)


class Analyzer:
    """Uses the languages and the vocabulary of `documents`."""

    def __init__(self, documents: Sequence[str]) -> None:
        word_lists = [split_words(document) for document in documents]
        all_words = [word for words in word_lists for word in words]
        self._language = detect_language(all_words)
        languages = dict.fromkeys(
            [self._language, *(detect_language(words, self._language) for words in word_lists)]
        )
        self._synonyms = {
            phrase: word for language in languages for phrase, word in language.synonyms.items()
        }
        self._synonym_pattern = compile_phrase_pattern(self._synonyms)
        function_words = {word for language in languages for word in language.function_words}
        question_words = {word for language in languages for word in language.question_words}
        possessive_words = {word for language in languages for word in language.possessive_words}
        action_words = {word for language in languages for word in language.action_words}
        problem_words = {word for language in languages for word in language.problem_words}
        self.function_terms = set(self._stem_words(function_words | possessive_words))
        self.possessive_terms = set(self._stem_words(possessive_words))
        self.question_terms = set(self._stem_words(question_words))
        self.action_terms = set(self._stem_words(action_words))
        self.problem_terms = set(self._stem_words(problem_words))

        synonym_words = " ".join(self._synonyms).split()
        self._words = {*all_words, *synonym_words, *function_words, *question_words, *problem_words}
        self._words_by_initial: dict[str, list[str]] = {}
        for word in sorted(self._words):
            self._words_by_initial.setdefault(word[0], []).append(word)

    def extract_terms(self, text: str) -> list[str]:
        words = remove_courtesy_phrases(text).split()
        corrected_text = " ".join(self._correct_typo(word) for word in words)
        canonical_text = self._synonym_pattern.sub(
            lambda match: self._synonyms[match[0]], corrected_text
        )
        return self._stem_words(canonical_text.split())

    def extract_answer_terms(self, answer: str) -> set[str]:
        """An amount answers "how much" and a time answers "when", without those words."""
        has_currency_symbol = any(unicodedata.category(character) == "Sc" for character in answer)
        price_word = self._language.price_word if has_currency_symbol else ""
        time_word = self._language.time_word if TIME_PATTERN.search(answer) else ""
        return set(self.extract_terms(f"{answer} {price_word} {time_word}"))

    def is_question(self, text: str) -> bool:
        first_word, _, _ = remove_courtesy_phrases(text).partition(" ")
        has_question_mark = any(mark in text for mark in QUESTION_MARKS)
        opening_words = self._language.question_words | self._language.question_openers
        return has_question_mark or first_word in opening_words

    def select_content_terms(self, terms: set[str]) -> set[str]:
        return terms - self.function_terms - self.question_terms

    def _stem_words(self, words: Iterable[str]) -> list[str]:
        if self._language.name not in Stemmer.algorithms():
            return list(words)
        # A stemmer is not thread-safe, so each call creates one.
        return list(Stemmer.Stemmer(self._language.name, 0).stemWords(list(words)))

    def _correct_typo(self, word: str) -> str:
        if word in self._words or len(word) < MIN_TYPO_WORD_LENGTH or not word.isalpha():
            return word
        candidates = process.extract(
            word,
            self._words_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_DOUBLE_TYPO_WORD_LENGTH else 1,
        )
        return next((match for match, _, _ in candidates if is_likely_typo(word, match)), word)


def is_likely_typo(word: str, candidate: str) -> bool:
    if len(word) >= MIN_SUBSTITUTION_WORD_LENGTH:
        return True
    has_omitted_letter = len(word) < len(candidate)
    has_swapped_or_repeated_letter = set(word) == set(candidate)
    return has_omitted_letter or has_swapped_or_repeated_letter
