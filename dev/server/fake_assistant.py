import time

import httpx2

from baton.providers.assistant.interface import (
    ASSISTANT_TIMEOUT_SECONDS,
    HANDOFF_TOKEN,
    Assistant,
    AssistantError,
    AssistantRequest,
    AssistantTimeoutError,
)
from dev.simulator.assistant import AssistantBehavior

# Fails the assistant of one workspace, whereas the simulator's setting applies to all of them.
FAILING_KNOWLEDGE = "Simulate an assistant error."


class FakeAssistant:
    """Behaves as the simulator's `/assistant` setting selects."""

    def __init__(self, simulator_client: httpx2.Client, knowledge_assistant: Assistant) -> None:
        self._simulator_client = simulator_client
        self._knowledge_assistant = knowledge_assistant

    def generate_reply(self, request: AssistantRequest) -> str:
        behavior = AssistantBehavior.model_validate(self._simulator_client.get("/assistant").json())
        if behavior.mode == "timeout" or behavior.delay_seconds >= ASSISTANT_TIMEOUT_SECONDS:
            time.sleep(ASSISTANT_TIMEOUT_SECONDS)
            raise AssistantTimeoutError(f"no reply in timeout_seconds={ASSISTANT_TIMEOUT_SECONDS}")
        time.sleep(behavior.delay_seconds)
        if behavior.mode == "error" or request.knowledge == FAILING_KNOWLEDGE:
            raise AssistantError("simulated response with status_code=500")
        if behavior.mode == "handoff":
            return HANDOFF_TOKEN
        if behavior.mode == "text":
            return f"You asked: {request.turns[-1].text[:200]}"
        return self._knowledge_assistant.generate_reply(request)
