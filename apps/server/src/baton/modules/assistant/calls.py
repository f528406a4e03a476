import structlog

from baton.models.conversation import ConversationSource
from baton.modules.assistant.formatting import format_reply
from baton.modules.conversations.handoff import HandoffReason
from baton.providers.assistant.interface import (
    HANDOFF_TOKEN,
    Assistant,
    AssistantRequest,
    AssistantTimeoutError,
)

logger = structlog.get_logger()


def call_assistant(
    assistant: Assistant, request: AssistantRequest, source: ConversationSource
) -> str | HandoffReason:
    """Return a reply that can be sent to `source`, or the reason why there is none."""
    try:
        text = assistant.generate_reply(request)
    except AssistantTimeoutError:
        return HandoffReason.TIMED_OUT
    except Exception:
        logger.exception("assistant_call_failed")
        return HandoffReason.SERVICE_ERROR
    # A small model can also write the token as "Handoff."
    if HANDOFF_TOKEN in text or text.strip(" \n.*").upper() == HANDOFF_TOKEN:
        return HandoffReason.HANDED_OVER
    return format_reply(text, source) or HandoffReason.SERVICE_ERROR
