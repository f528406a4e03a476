from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Push:
    token: str
    platform: str
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    def send_push(self, push: Push) -> None: ...
