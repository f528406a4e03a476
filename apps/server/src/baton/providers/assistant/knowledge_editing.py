"""Adds questions to a knowledge text in a form that `parse_knowledge` reads back."""

from baton.core.text import collapse_whitespace
from baton.providers.assistant.knowledge import KnowledgeEntry, parse_knowledge


def add_question(knowledge: str, question: str, answer: str) -> str:
    """Attach `question` to the entry that has `answer`, or append a new entry."""
    question = collapse_whitespace(question)
    entries = parse_knowledge(knowledge)
    entry = next((entry for entry in entries if entry.answer == answer), None)
    if entry:
        edited_knowledge = insert_question(knowledge, question, entry)
        # An answer that shares its line with other text cannot take a question in place.
        if list_answers(edited_knowledge) == list_answers(knowledge):
            return edited_knowledge
    return f"{knowledge.rstrip()}\n\n{format_entry(question, answer)}".lstrip()


def list_answers(knowledge: str) -> list[str]:
    return [entry.answer for entry in parse_knowledge(knowledge)]


def insert_question(knowledge: str, question: str, entry: KnowledgeEntry) -> str:
    lines = knowledge.splitlines()
    start_index, stop_index = entry.line_range.start, entry.line_range.stop
    if entry.questions:
        return "\n".join([*lines[:start_index], format_question(question), *lines[start_index:]])
    # A passage becomes its own paragraph, or the question would also cover the lines after it.
    paragraphs = [
        lines[:start_index],
        [format_question(question), *lines[start_index:stop_index]],
        lines[stop_index:],
    ]
    return "\n\n".join("\n".join(paragraph).strip() for paragraph in paragraphs).strip()


def format_question(question: str) -> str:
    return question if is_readable_without_labels(question, "Yes.") else f"Q: {question}"


def format_entry(question: str, answer: str) -> str:
    # A blank line would end the entry.
    answer = "\n".join(line.strip() for line in answer.splitlines() if line.strip())
    if is_readable_without_labels(question, answer):
        return f"{question}\n{answer}"
    return f"Q: {question}\nA: {answer}"


def is_readable_without_labels(question: str, answer: str) -> bool:
    return parse_knowledge(f"{question}\n{answer}") == [KnowledgeEntry(answer, (question,))]
