from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Push:
    token: str
    platform: str
    title: str
    body: str
    data: dict[str, str]
    # A push replaces the displayed one that has the same key.
    collapse_key: str
    android_channel: str
    badge_count: int


class InvalidPushTokenError(Exception):
    """The token no longer identifies an installed app."""


class PushRejectedError(Exception):
    """The push was refused for a reason that a retry does not change."""


class PushUnavailableError(Exception):
    """The push failed for a temporary reason."""


class PushSender(Protocol):
    def send_push(self, push: Push) -> None:
        """Deliver `push`, or raise one of this module's errors."""
