"""Sends pushes through a gorush gateway, which relays them to APNs and FCM."""

import re
from typing import Any

import httpx2
from pydantic import BaseModel

from baton.core.settings import Settings
from baton.core.text import truncate_text
from baton.providers.push.interface import (
    InvalidPushTokenError,
    Push,
    PushRejectedError,
    PushSender,
    PushUnavailableError,
)

GATEWAY_TIMEOUT_SECONDS = 10
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2
# A payload is limited to 4,096 bytes, and Android's holds each text twice.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 200

# `BadDeviceToken` is absent: a wrong APNs environment gives it for valid tokens too.
INVALID_TOKEN_PATTERN = re.compile(
    "Unregistered|ExpiredToken|NotRegistered|Requested entity was not found"
    "|not a valid FCM registration token"
)
TEMPORARY_ERROR_PATTERN = re.compile(
    "TooManyRequests|Internal|Unavailable|Shutdown|max capacity reached"
    "|timeout|deadline exceeded|connection|dial tcp",
    re.IGNORECASE,
)


class GatewayLogEntry(BaseModel):
    error: str


class GatewayResponse(BaseModel):
    counts: int
    logs: list[GatewayLogEntry]


def build_notification(push: Push, ios_bundle_id: str) -> dict[str, Any]:
    texts = {
        "title": truncate_text(push.title, MAX_TITLE_LENGTH),
        "message": truncate_text(push.body, MAX_BODY_LENGTH),
    }
    # On both platforms, expo-notifications exposes `data.body` to the app as the push's data.
    if push.platform == "ios":
        return texts | {
            "platform": IOS_PLATFORM_CODE,
            "tokens": [push.token],
            "topic": ios_bundle_id,
            "push_type": "alert",
            "priority": "high",
            "sound": "default",
            "badge": push.badge_count,
            "thread-id": push.collapse_key,
            "collapse_id": push.collapse_key,
            "data": {"body": push.data},
        }
    # No badge: Android launchers add up the counts of the displayed notifications.
    display = {"channel_id": push.android_channel, "tag": push.collapse_key, "sound": "default"}
    library_fields = {"channelId": push.android_channel, "tag": push.collapse_key}
    return texts | {
        "platform": ANDROID_PLATFORM_CODE,
        "tokens": [push.token],
        "android": {"priority": "high", "notification": display},
        "data": {**texts, **library_fields, "body": push.data},
    }


def require_delivery(result: GatewayResponse, push: Push) -> None:
    """The gateway answers 200 to a push that APNs or FCM refused, with the reason in `logs`."""
    if result.counts == 0:
        raise PushRejectedError(f"platform={push.platform} is disabled in the gateway")
    if not result.logs:
        return
    reason = result.logs[0].error
    # A network error's text has the APNs URL, which ends with the token.
    message = f"platform={push.platform} returned error={reason.replace(push.token, '<token>')}"
    if INVALID_TOKEN_PATTERN.search(reason):
        raise InvalidPushTokenError(message)
    if TEMPORARY_ERROR_PATTERN.search(reason):
        raise PushUnavailableError(message)
    raise PushRejectedError(message)


class GorushPushSender:
    def __init__(self, http_client: httpx2.Client, settings: Settings, gateway_url: str) -> None:
        self._http_client = http_client
        self._push_url = f"{gateway_url.rstrip('/')}/api/push"
        self._ios_bundle_id = settings.push_ios_bundle_id
        token = settings.push_gateway_token
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}

    def send_push(self, push: Push) -> None:
        body = {"notifications": [build_notification(push, self._ios_bundle_id)]}
        try:
            response = self._http_client.post(self._push_url, json=body, headers=self._headers)
        except httpx2.TransportError as error:
            raise PushUnavailableError(f"gateway request failed with {error!r}") from error
        if response.is_server_error or response.status_code == httpx2.codes.TOO_MANY_REQUESTS:
            raise PushUnavailableError(f"gateway returned status={response.status_code}")
        if not response.is_success:
            raise PushRejectedError(f"gateway returned status={response.status_code}")
        require_delivery(GatewayResponse.model_validate_json(response.content), push)


def create_push_sender(settings: Settings, http_client: httpx2.Client) -> PushSender | None:
    if settings.push_gateway_url is None:
        return None
    return GorushPushSender(http_client, settings, settings.push_gateway_url)
