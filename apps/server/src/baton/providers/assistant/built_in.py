from difflib import get_close_matches

from baton.core.text import fold_search_text
from baton.providers.assistant.interface import HANDOFF_TOKEN, AssistantRequest

MIN_SIMILARITY = 0.85


class BuiltInAssistant:
    """Answers a question that closely matches a question line of the knowledge text."""

    def generate_reply(self, request: AssistantRequest) -> str:
        answers_by_question = parse_knowledge(request.knowledge)
        question = fold_search_text(request.turns[-1].text)
        matches = get_close_matches(question, answers_by_question, n=1, cutoff=MIN_SIMILARITY)
        return answers_by_question[matches[0]] if matches else HANDOFF_TOKEN


def parse_knowledge(knowledge: str) -> dict[str, str]:
    answers_by_question: dict[str, str] = {}
    for paragraph in knowledge.split("\n\n"):
        lines = [line.strip() for line in paragraph.splitlines()]
        questions = [fold_search_text(line) for line in lines if line.endswith("?")]
        answer = "\n".join(line for line in lines if not line.endswith("?")).strip()
        if answer:
            answers_by_question.update(dict.fromkeys(questions, answer))
    return answers_by_question
