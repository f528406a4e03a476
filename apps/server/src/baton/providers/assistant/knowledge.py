"""Splits a knowledge text into entries. Each entry is one possible reply."""

import re
from dataclasses import dataclass, field

from baton.providers.assistant.knowledge_lines import (
    BULLET_PATTERN,
    SENTENCE_BREAK_PATTERN,
    SENTENCE_END_MARKS,
    Line,
    LineKind,
    remove_bullet,
    split_blocks,
)

# A line that ends with a colon, or up to 4 words with no digit or sentence punctuation.
PLAIN_HEADING_PATTERN = re.compile(r".{1,80}[:：]|[^\s\d.,:!。，！]{1,20}(?: [^\s\d.,:!]+){0,3}")
MIN_WRAPPED_LINE_LENGTH = 60
# Longer text without a question covers several subjects, so a reply quotes only a part of it.
MAX_PASSAGE_LENGTH = 600


@dataclass(frozen=True)
class KnowledgeEntry:
    answer: str
    questions: tuple[str, ...] = ()
    heading: str = ""
    # The lines of the knowledge text that hold `answer`.
    line_range: range = field(default=range(0), compare=False)


@dataclass
class Section:
    questions: list[str] = field(default_factory=list)
    heading: str = ""
    lines: list[Line] = field(default_factory=list)


def parse_knowledge(knowledge: str) -> list[KnowledgeEntry]:
    sections = [Section()]
    for block in split_blocks(knowledge):
        for line in block:
            if starts_section(sections[-1], line, is_block_start=line is block[0]):
                sections.append(Section())
            if line.kind is LineKind.QUESTION:
                sections[-1].questions.append(line.text)
            elif line.kind is LineKind.HEADING:
                sections[-1].heading = line.text
            else:
                sections[-1].lines.append(line)
    return [entry for section in sections if section.lines for entry in build_entries(section)]


def starts_section(section: Section, line: Line, is_block_start: bool) -> bool:
    if line.kind is LineKind.HEADING:
        return True
    if not section.lines:
        # A question that was left without an answer must not take the next question's answer.
        return is_block_start and line.kind is LineKind.QUESTION
    if line.kind is LineKind.QUESTION:
        return True
    previous_text = section.lines[-1].text
    if not is_block_start:
        is_after_passage = not section.questions and previous_text.endswith(SENTENCE_END_MARKS)
        return is_after_passage and is_plain_heading(line.text)
    if is_plain_heading(line.text):
        return True
    starts_list = BULLET_PATTERN.match(line.text) and not BULLET_PATTERN.match(previous_text)
    return not (starts_list or previous_text.endswith(":") or has_only_heading(section))


def is_plain_heading(text: str) -> bool:
    return not BULLET_PATTERN.match(text) and PLAIN_HEADING_PATTERN.fullmatch(text) is not None


def has_only_heading(section: Section) -> bool:
    has_title = bool(section.questions or section.heading)
    return not has_title and len(section.lines) == 1 and is_plain_heading(section.lines[0].text)


def build_entries(section: Section) -> list[KnowledgeEntry]:
    if has_only_heading(section):
        return []
    if section.questions:
        return [build_entry(section.lines, questions=tuple(section.questions))]
    # A plain heading stays in the answer, because it can also be a fact such as "Free parking".
    first_text = section.lines[0].text
    heading = section.heading or (first_text if is_plain_heading(first_text) else "")
    entry = build_entry(section.lines, heading=heading)
    if heading and len(entry.answer) <= MAX_PASSAGE_LENGTH:
        return [entry]
    return [
        part
        for lines in group_wrapped_lines(section.lines)
        if not has_only_heading(Section(lines=lines))
        for part in split_long_entry(build_entry(lines))
    ]


def build_entry(
    lines: list[Line], questions: tuple[str, ...] = (), heading: str = ""
) -> KnowledgeEntry:
    text = "\n".join(line.text for line in lines)
    answer = remove_bullet(text) if len(lines) == 1 else text
    return KnowledgeEntry(answer, questions, heading, range(lines[0].index, lines[-1].index + 1))


def group_wrapped_lines(lines: list[Line]) -> list[list[Line]]:
    groups = [[lines[0]]]
    for line in lines[1:]:
        previous_text = groups[-1][-1].text
        is_wrapped = len(previous_text) >= MIN_WRAPPED_LINE_LENGTH or line.text[0].islower()
        is_new_item = previous_text.endswith(SENTENCE_END_MARKS) or BULLET_PATTERN.match(line.text)
        if is_wrapped and not is_new_item:
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def split_long_entry(entry: KnowledgeEntry) -> list[KnowledgeEntry]:
    if len(entry.answer) <= MAX_PASSAGE_LENGTH:
        return [entry]
    sentences = SENTENCE_BREAK_PATTERN.split(entry.answer)
    return [KnowledgeEntry(sentence, line_range=entry.line_range) for sentence in sentences]
