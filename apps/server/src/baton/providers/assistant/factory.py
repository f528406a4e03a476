from baton.core.settings import Settings
from baton.providers.assistant.built_in import BuiltInAssistant
from baton.providers.assistant.chat_completions import ChatCompletionsAssistant
from baton.providers.assistant.interface import Assistant


def create_assistant(settings: Settings) -> Assistant:
    if settings.assistant_url is None:
        return BuiltInAssistant()
    api_key = settings.assistant_api_key
    return ChatCompletionsAssistant(
        base_url=settings.assistant_url,
        model=settings.assistant_model,
        api_key=api_key.get_secret_value() if api_key else None,
        reasoning_effort=settings.assistant_reasoning_effort,
    )
