"""Classifies each line of a knowledge text as a question, a heading or answer text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import groupby

QUESTION_WORDS = "question|pregunta|pergunta|frage|domanda|vraag|вопрос|[qpfdvв问]"
ANSWER_WORDS = "answer|ans|respuesta|resposta|réponse|antwort|risposta|antwoord|ответ|[arо答]"
QUESTION_LABEL = rf"(?:(?:{QUESTION_WORDS}) ?\d* ?[:：]|q\d*[.)])"
ANSWER_LABEL = rf"(?:{ANSWER_WORDS}) ?\d* ?[:：]"
# The lookahead excludes contact details such as "P: 555 0100".
QUESTION_LABEL_PATTERN = re.compile(rf"{QUESTION_LABEL}(?![\W\d]*$)[*\s]*", re.IGNORECASE)
ANSWER_LABEL_PATTERN = re.compile(rf"[-*\s]*(?:{ANSWER_LABEL}|a\d*\. )(?:\*\*)?\s*", re.IGNORECASE)
# The boundary between a question and an answer on the same line.
INLINE_ANSWER_PATTERN = re.compile(
    rf"(?<=[?؟])\**\s+(?:{ANSWER_LABEL}|[-–—] )?|(?<=？)(?:{ANSWER_LABEL})?", re.IGNORECASE
)
INLINE_ANSWER_LABEL_PATTERN = re.compile(rf"\s{ANSWER_LABEL}", re.IGNORECASE)
BULLET_PATTERN = re.compile(r"(?:[-*+–]\s|[•·▪]|\d{1,2}[.)]\s)\s*")
MARKDOWN_HEADING_PATTERN = re.compile(r"#{1,6}\s.*|\*\*[^*.!]+\*\*:?")
HORIZONTAL_RULE_PATTERN = re.compile(r"[-=_*]{3,}")
SENTENCE_BREAK_PATTERN = re.compile(r"(?<=[.!।])\s+(?![a-z\d])|(?<=[。！])(?=.)")
QUESTION_MARKS = ("?", "？", "؟")
SENTENCE_END_MARKS = (".", "!", "。", "！", "।")


class LineKind(Enum):
    QUESTION = auto()
    HEADING = auto()
    TEXT = auto()


@dataclass(frozen=True)
class Line:
    index: int
    kind: LineKind
    text: str


def split_blocks(knowledge: str) -> list[list[Line]]:
    """Return the runs of lines between blank lines."""
    numbered_texts = [
        (index, text.strip())
        for index, text in enumerate(knowledge.lstrip("\ufeff").splitlines())
        if not HORIZONTAL_RULE_PATTERN.fullmatch(text.strip())
    ]
    return [
        list(classify_lines(dict(block)))
        for has_text, block in groupby(numbered_texts, key=lambda item: bool(item[1]))
        if has_text
    ]


def classify_lines(texts_by_index: dict[int, str]) -> Iterator[Line]:
    last_index = max(texts_by_index)
    previous_kind = None
    is_in_labelled_answer = False
    for index, text in texts_by_index.items():
        title = remove_markup(text)
        if label := QUESTION_LABEL_PATTERN.match(title):
            is_in_labelled_answer = False
            next_text = texts_by_index.get(index + 1, "")
            lines = classify_labelled_question(index, title[label.end() :], next_text)
        elif previous_kind is not LineKind.TEXT and (label := ANSWER_LABEL_PATTERN.match(text)):
            is_in_labelled_answer = True
            lines = [Line(index, LineKind.TEXT, text[label.end() :])]
        elif is_in_labelled_answer or (index == last_index and ends_answer(title, previous_kind)):
            lines = [Line(index, LineKind.TEXT, text)]
        else:
            lines = classify_unlabelled_line(index, text, previous_kind)
        previous_kind = lines[-1].kind
        yield from (line for line in lines if line.text)


def classify_labelled_question(index: int, text: str, next_text: str) -> list[Line]:
    if ANSWER_LABEL_PATTERN.match(next_text) or text.endswith(QUESTION_MARKS):
        return [Line(index, LineKind.QUESTION, text)]
    if INLINE_ANSWER_LABEL_PATTERN.search(text):
        return split_question(index, text, INLINE_ANSWER_LABEL_PATTERN)
    return split_question(index, text, INLINE_ANSWER_PATTERN)


def classify_unlabelled_line(index: int, text: str, previous_kind: LineKind | None) -> list[Line]:
    title = remove_markup(text)
    if title.endswith(QUESTION_MARKS):
        return [Line(index, LineKind.QUESTION, title)]
    if MARKDOWN_HEADING_PATTERN.fullmatch(text) and previous_kind is not LineKind.QUESTION:
        return [Line(index, LineKind.HEADING, title)]
    lines = split_question(index, title, INLINE_ANSWER_PATTERN)
    starts_with_question = len(lines) > 1 and not SENTENCE_BREAK_PATTERN.search(lines[0].text)
    if starts_with_question and previous_kind is not LineKind.QUESTION:
        return lines
    return [Line(index, LineKind.TEXT, text)]


def ends_answer(text: str, previous_kind: LineKind | None) -> bool:
    """Whether a block's last line asks the customer something, as in "Yes. Which size?"."""
    has_statement = previous_kind is not None and SENTENCE_BREAK_PATTERN.search(text) is not None
    return text.endswith(QUESTION_MARKS) and (previous_kind is LineKind.TEXT or has_statement)


def split_question(index: int, text: str, boundary_pattern: re.Pattern[str]) -> list[Line]:
    question, *answers = boundary_pattern.split(text, maxsplit=1)
    return [
        Line(index, LineKind.QUESTION, question.strip()),
        *(Line(index, LineKind.TEXT, answer.strip()) for answer in answers),
    ]


def remove_bullet(text: str) -> str:
    bullet = BULLET_PATTERN.match(text)
    return text[bullet.end() :] if bullet else text


def remove_markup(text: str) -> str:
    return remove_bullet(text.strip("#*_ ")).strip("*_ ")
