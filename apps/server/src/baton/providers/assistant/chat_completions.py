"""The adapter for a chat-completions server that the operator runs: llama.cpp, Ollama or vLLM."""

import asyncio
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any

import httpx2
import structlog
from pydantic import AliasPath, BaseModel, Field, ValidationError

from baton.providers.assistant.interface import (
    ASSISTANT_TIMEOUT_SECONDS,
    AssistantError,
    AssistantRequest,
    AssistantTimeoutError,
)
from baton.providers.assistant.prompt import build_chat_messages

MAX_REPLY_TOKEN_COUNT = 500
TEMPERATURE = 0.2
RETRY_DELAYS_SECONDS = (0.25, 1, 3)
RETRYABLE_STATUSES = {HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE}
# A higher ratio suggests that the server dropped a part of the prompt without an error.
MAX_CHARACTERS_PER_TOKEN = 8

logger = structlog.get_logger()


class Completion(BaseModel):
    content: str | None = Field(
        default=None, validation_alias=AliasPath("choices", 0, "message", "content")
    )
    finish_reason: str | None = Field(
        default=None, validation_alias=AliasPath("choices", 0, "finish_reason")
    )
    prompt_token_count: int | None = Field(
        default=None, validation_alias=AliasPath("usage", "prompt_tokens")
    )


class ServerUnavailableError(AssistantError):
    """The server did not start the request, so it can be repeated."""


@dataclass(frozen=True)
class ChatCompletionsAssistant:
    base_url: str
    model: str
    api_key: str | None = field(default=None, repr=False)
    reasoning_effort: str | None = None
    timeout_seconds: float = ASSISTANT_TIMEOUT_SECONDS
    transport: httpx2.AsyncBaseTransport | None = None

    def generate_reply(self, request: AssistantRequest) -> str:
        messages = build_chat_messages(request)
        # The client's timeouts apply to each read. Only cancellation bounds the whole call.
        operation = asyncio.wait_for(self._request_with_retries(messages), self.timeout_seconds)
        try:
            completion = asyncio.run(operation)
        except TimeoutError as error:
            message = f"no reply in timeout_seconds={self.timeout_seconds}"
            raise AssistantTimeoutError(message) from error
        warn_about_truncated_prompt(messages, completion)
        return extract_reply(completion)

    async def _request_with_retries(self, messages: list[dict[str, str]]) -> Completion:
        async with httpx2.AsyncClient(timeout=None, transport=self.transport) as client:
            for delay_seconds in RETRY_DELAYS_SECONDS:
                try:
                    return await self._request_completion(client, messages)
                except ServerUnavailableError:
                    await asyncio.sleep(delay_seconds)
            return await self._request_completion(client, messages)

    async def _request_completion(
        self, client: httpx2.AsyncClient, messages: list[dict[str, str]]
    ) -> Completion:
        url = self.base_url.rstrip("/").removesuffix("/v1") + "/v1/chat/completions"
        headers = {"Authorization": f"Bearer {self.api_key}"} if self.api_key else {}
        try:
            response = await client.post(url, headers=headers, json=self._build_body(messages))
        except httpx2.ConnectError as error:
            raise ServerUnavailableError(f"connection raised {error!r}") from error
        except httpx2.RequestError as error:
            raise AssistantError(f"request raised {error!r}") from error
        return parse_completion(response)

    def _build_body(self, messages: list[dict[str, str]]) -> dict[str, Any]:
        body = {
            "model": self.model,
            "messages": messages,
            "stream": False,
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
            "temperature": TEMPERATURE,
        }
        return body | {"reasoning_effort": self.reasoning_effort} if self.reasoning_effort else body


def parse_completion(response: httpx2.Response) -> Completion:
    if response.status_code in RETRYABLE_STATUSES:
        raise ServerUnavailableError(f"response has status_code={response.status_code}")
    if not response.is_success:
        raise AssistantError(f"response has status_code={response.status_code}")
    try:
        return Completion.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the body, which must not reach the log.
        raise AssistantError("response body is not a chat completion") from None


def extract_reply(completion: Completion) -> str:
    if completion.finish_reason not in ("stop", None):
        raise AssistantError(f"reply is incomplete: finish_reason={completion.finish_reason}")
    # The opening tag can be part of the prompt, and the closing tag can be missing.
    _, _, text_after_reasoning = (completion.content or "").rpartition("</think>")
    reply, _, _ = text_after_reasoning.partition("<think>")
    if not reply.strip():
        raise AssistantError("choices[0].message.content has no text outside its reasoning")
    return reply.strip()


def warn_about_truncated_prompt(messages: list[dict[str, str]], completion: Completion) -> None:
    character_count = sum(len(message["content"]) for message in messages)
    token_count = completion.prompt_token_count
    if token_count and token_count * MAX_CHARACTERS_PER_TOKEN < character_count:
        logger.warning(
            "assistant_prompt_truncated", character_count=character_count, token_count=token_count
        )
