import json
from dataclasses import replace
from unittest.mock import Mock

import httpx2
import pytest
from pydantic import SecretStr

from baton.providers.push.gorush import build_notification, create_push_sender
from baton.providers.push.interface import (
    InvalidPushTokenError,
    Push,
    PushRejectedError,
    PushUnavailableError,
)

PUSH = Push(
    token="device-token",
    platform="ios",
    title="Priya Nair",
    body="Where is my order?",
    data={"conversation_id": "chat-1"},
    collapse_key="chat-1",
    android_channel="messages",
    badge_count=3,
)


def send_push(settings, handle_request):
    http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    create_push_sender(settings, http_client).send_push(PUSH)


def build_failure(error):
    return httpx2.Response(
        200, json={"counts": 1, "logs": [{"type": "failed-push", "error": error}]}
    )


def test_ios_notification_has_apns_fields():
    assert build_notification(PUSH, "app.baton.inbox") == {
        "platform": 1,
        "tokens": ["device-token"],
        "topic": "app.baton.inbox",
        "push_type": "alert",
        "priority": "high",
        "title": "Priya Nair",
        "message": "Where is my order?",
        "sound": "default",
        "badge": 3,
        "thread-id": "chat-1",
        "collapse_id": "chat-1",
        "data": {"body": {"conversation_id": "chat-1"}},
    }


def test_android_notification_has_fcm_fields():
    assert build_notification(replace(PUSH, platform="android"), "app.baton.inbox") == {
        "platform": 2,
        "tokens": ["device-token"],
        "title": "Priya Nair",
        "message": "Where is my order?",
        "android": {
            "priority": "high",
            "notification": {"channel_id": "messages", "tag": "chat-1", "sound": "default"},
        },
        "data": {
            "title": "Priya Nair",
            "message": "Where is my order?",
            "channelId": "messages",
            "tag": "chat-1",
            "body": {"conversation_id": "chat-1"},
        },
    }


def test_longest_texts_fit_in_4096_bytes():
    push = replace(PUSH, platform="android", title="😀" * 500, body="😀" * 4096)

    notification = build_notification(push, "app.baton.inbox")

    assert len(json.dumps(notification, ensure_ascii=False).encode()) < 4096


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (build_failure("Unregistered"), InvalidPushTokenError),
        (build_failure("Requested entity was not found."), InvalidPushTokenError),
        (build_failure("DeviceTokenNotForTopic"), PushRejectedError),
        (build_failure("ExpiredProviderToken"), PushRejectedError),
        (build_failure("TooManyRequests"), PushUnavailableError),
        (httpx2.Response(200, json={"counts": 0, "logs": []}), PushRejectedError),
        (httpx2.Response(401), PushRejectedError),
        (httpx2.Response(502), PushUnavailableError),
        (httpx2.ConnectError("refused"), PushUnavailableError),
    ],
)
def test_failure_is_classified(settings, outcome, expected_error):
    with pytest.raises(expected_error):
        send_push(settings, Mock(side_effect=[outcome]))


def test_error_message_omits_device_token(settings):
    failure = build_failure('Post "/3/device/device-token": x509: unknown authority')

    with pytest.raises(PushRejectedError, match="/3/device/<token>"):
        send_push(settings, Mock(return_value=failure))


def test_gateway_token_is_sent_as_bearer(settings):
    handle_request = Mock(return_value=httpx2.Response(200, json={"counts": 1, "logs": []}))

    send_push(
        settings.model_copy(update={"push_gateway_token": SecretStr("secret")}), handle_request
    )

    assert handle_request.call_args.args[0].headers["Authorization"] == "Bearer secret"
