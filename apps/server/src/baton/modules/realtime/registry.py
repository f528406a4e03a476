"""The sockets that are connected to this API process. Used only from the event loop."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

MAX_QUEUED_FRAME_COUNT = 1000


class CloseCode(IntEnum):
    INVALID_FRAME = 1007
    # The client has missed events: it must reconnect and refetch.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


@dataclass(eq=False, kw_only=True)
class Subscriber:
    workspace_id: UUID
    frames: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closing: bool = False

    def send_frame(self, frame: str) -> None:
        if self.frames.qsize() >= MAX_QUEUED_FRAME_COUNT:
            self.close_socket(CloseCode.TRY_AGAIN_LATER)
        elif not self.is_closing:
            self.frames.put_nowait(frame)

    def close_socket(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            self.frames.put_nowait(code)


@dataclass(eq=False, kw_only=True)
class MemberSubscriber(Subscriber):
    member_id: UUID
    auth_session_id: UUID


class SocketRegistry:
    def __init__(self) -> None:
        # Set while the process is listening for database events.
        self.listening = asyncio.Event()
        self._subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        self._subscribers[subscriber.workspace_id].add(subscriber)
        try:
            yield
        finally:
            self._subscribers[subscriber.workspace_id].discard(subscriber)

    def list_member_subscribers(self, workspace_id: UUID) -> list[MemberSubscriber]:
        subscribers = self._subscribers.get(workspace_id, ())
        return [item for item in subscribers if isinstance(item, MemberSubscriber)]

    def close_all_sockets(self) -> None:
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.close_socket(CloseCode.TRY_AGAIN_LATER)
