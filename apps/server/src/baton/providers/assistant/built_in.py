from functools import lru_cache

from baton.providers.assistant.common_phrases import find_courtesy_reply, is_person_request
from baton.providers.assistant.interface import HANDOFF_TOKEN, AssistantRequest
from baton.providers.assistant.knowledge_index import KnowledgeIndex

MIN_CONFIDENCE = 0.9
# A longer message describes a customer's own case, which a stored answer does not cover.
MAX_QUESTION_LENGTH = 500
MAX_CACHED_INDEX_COUNT = 16


class BuiltInAssistant:
    """Replies with an answer from the knowledge text, word for word, or hands off."""

    def generate_reply(self, request: AssistantRequest) -> str:
        return find_reply(request.knowledge, request.turns[-1].text) or HANDOFF_TOKEN


def find_reply(knowledge: str, question: str) -> str | None:
    if len(question) > MAX_QUESTION_LENGTH:
        return None
    index = load_index(knowledge)
    if reply := index.find_exact_answer(question) or find_courtesy_reply(question):
        return reply
    if is_person_request(question):
        return None
    match = index.find_best_match(question)
    return match.answer if match and match.confidence >= MIN_CONFIDENCE else None


@lru_cache(maxsize=MAX_CACHED_INDEX_COUNT)
def load_index(knowledge: str) -> KnowledgeIndex:
    return KnowledgeIndex(knowledge)
