"""Loads the word lists in `languages/`. A file is named after its Snowball stemmer, if any."""

import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from baton.providers.assistant.words import normalize_text, split_words


@dataclass(frozen=True, eq=False)
class Language:
    name: str
    function_words: frozenset[str]
    question_words: frozenset[str]
    # Other words that mark a question when a message starts with them.
    question_openers: frozenset[str]
    possessive_words: frozenset[str]
    # The words that ask for an amount of money and for a time.
    price_word: str
    time_word: str
    # Verbs that ask for a change instead of information.
    action_words: frozenset[str]
    # Negations and words of complaint.
    problem_words: frozenset[str]
    # Maps each phrase of a synonym group to the group's first phrase.
    synonyms: dict[str, str]
    greetings: list[str]
    greeting_reply: str
    thanks: list[str]
    thanks_reply: str
    person_requests: list[str]


def split_phrases(text: str) -> list[str]:
    return [normalize_text(phrase) for phrase in text.split(",")]


def load_language(path: Path) -> Language:
    fields = tomllib.loads(path.read_text(encoding="utf-8"))
    synonym_groups = [split_phrases(group) for group in fields.get("synonyms", [])]
    return Language(
        name=path.stem,
        function_words=frozenset(split_words(fields["function_words"])),
        question_words=frozenset(split_words(fields["question_words"])),
        question_openers=frozenset(split_words(fields.get("question_openers", ""))),
        possessive_words=frozenset(split_words(fields["possessive_words"])),
        price_word=fields["price_word"],
        time_word=fields["time_word"],
        action_words=frozenset(split_words(fields.get("action_words", ""))),
        problem_words=frozenset(split_words(fields["problem_words"])),
        synonyms={phrase: group[0] for group in synonym_groups for phrase in group},
        greetings=split_phrases(fields["greetings"]),
        greeting_reply=fields["greeting_reply"],
        thanks=split_phrases(fields["thanks"]),
        thanks_reply=fields["thanks_reply"],
        person_requests=split_phrases(fields["person_requests"]),
    )


LANGUAGES = {
    path.stem: load_language(path)
    for path in sorted(Path(__file__).with_name("languages").glob("*.toml"))
}


def detect_language(words: Sequence[str], default: Language = LANGUAGES["english"]) -> Language:
    """Return the language with the most function and question words; `default` wins a tie."""
    return max(
        [default, *LANGUAGES.values()],
        key=lambda language: sum(
            word in language.function_words or word in language.question_words for word in words
        ),
    )
