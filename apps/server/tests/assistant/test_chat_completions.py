import asyncio
import json
from unittest.mock import Mock

import httpx2
import pytest

from baton.providers.assistant.built_in import BuiltInAssistant
from baton.providers.assistant.chat_completions import ChatCompletionsAssistant
from baton.providers.assistant.factory import create_assistant
from baton.providers.assistant.interface import (
    AssistantError,
    AssistantRequest,
    AssistantTimeoutError,
    ChatTurn,
)

REQUEST = AssistantRequest("We open at 9.", [ChatTurn("customer", "When do you open?")])


def build_response(content="At 9.", finish_reason="stop"):
    choice = {"finish_reason": finish_reason, "message": {"content": content, "reasoning": "Hm."}}
    return httpx2.Response(200, json={"choices": [choice]})


def request_reply(handle_request, base_url="http://model.test", **options):
    transport = httpx2.MockTransport(handle_request)
    assistant = ChatCompletionsAssistant(base_url, "test-model", transport=transport, **options)
    return assistant.generate_reply(REQUEST)


def capture_request(**options):
    handle_request = Mock(return_value=build_response())
    request_reply(handle_request, **options)
    return handle_request.call_args.args[0]


def test_built_in_assistant_is_the_default(settings):
    assert isinstance(create_assistant(settings), BuiltInAssistant)


def test_configured_url_selects_the_model_server(settings):
    fields = {"assistant_url": "http://model.test", "assistant_model": "test-model"}

    assistant = create_assistant(settings.model_copy(update=fields))

    assert assistant == ChatCompletionsAssistant("http://model.test", "test-model")


@pytest.mark.parametrize("base_url", ["http://model.test/", "http://model.test/v1"])
def test_request_goes_to_the_completions_path(base_url):
    assert capture_request(base_url=base_url).url == "http://model.test/v1/chat/completions"


@pytest.mark.parametrize(("api_key", "expected_header"), [(None, None), ("key", "Bearer key")])
def test_authorization_is_sent_only_with_a_key(api_key, expected_header):
    assert capture_request(api_key=api_key).headers.get("Authorization") == expected_header


@pytest.mark.parametrize(("reasoning_effort", "is_sent"), [(None, False), ("none", True)])
def test_reasoning_effort_is_sent_only_when_configured(reasoning_effort, is_sent):
    body = json.loads(capture_request(reasoning_effort=reasoning_effort).content)

    assert ("reasoning_effort" in body) is is_sent


@pytest.mark.parametrize(
    "content", ["<think>HANDOFF?</think>\nAt 9.", "Hm.</think>At 9.", "At 9. <think>Or"]
)
def test_reasoning_is_removed(content):
    assert request_reply(lambda request: build_response(content)) == "At 9."


@pytest.mark.parametrize(
    "response",
    [
        build_response(content=None),
        build_response(content="<think>Hm."),
        build_response(finish_reason="length"),
        httpx2.Response(200, json={"choices": []}),
        httpx2.Response(200, text="<html>"),
        httpx2.Response(401, json={"error": "Unauthorized"}),
        httpx2.Response(500),
    ],
)
def test_unusable_response_fails_without_a_retry(response):
    handle_request = Mock(side_effect=[response, build_response()])

    with pytest.raises(AssistantError):
        request_reply(handle_request)


@pytest.mark.parametrize(
    "failure", [httpx2.Response(503), httpx2.Response(429), httpx2.ConnectError("refused")]
)
def test_unavailable_server_is_retried(failure):
    assert request_reply(Mock(side_effect=[failure, build_response()])) == "At 9."


def test_retries_share_one_deadline():
    with pytest.raises(AssistantTimeoutError):
        request_reply(lambda request: httpx2.Response(503), timeout_seconds=0.3)


async def stream_spaces():
    while True:
        yield b" "
        await asyncio.sleep(0.01)


def test_deadline_ends_a_response_that_keeps_sending_bytes():
    with pytest.raises(AssistantTimeoutError):
        request_reply(
            lambda request: httpx2.Response(200, content=stream_spaces()), timeout_seconds=0.1
        )
