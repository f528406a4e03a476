"""The sockets that are connected to this API process. Used only from the event loop."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

MAX_QUEUED_FRAME_COUNT = 1000
LISTENER_TIMEOUT_SECONDS = 5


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

    @property
    def scope_id(self) -> UUID:
        """The workspace or conversation whose events the subscriber receives."""
        return self.workspace_id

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


@dataclass(eq=False, kw_only=True)
class VisitorSubscriber(Subscriber):
    conversation_id: UUID
    # Queries the part of the conversation's state that its visitor may see. It blocks.
    load_state_frame: Callable[[], str]
    last_state_frame: str

    @property
    def scope_id(self) -> UUID:
        return self.conversation_id

    def send_state_if_changed(self, frame: str) -> None:
        if frame != self.last_state_frame:
            self.last_state_frame = frame
            self.send_frame(frame)


class SocketRegistry:
    def __init__(self) -> None:
        # Set while the process is listening for database events.
        self.listening = asyncio.Event()
        self._subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    async def wait_until_listening(self) -> bool:
        try:
            return await asyncio.wait_for(self.listening.wait(), LISTENER_TIMEOUT_SECONDS)
        except TimeoutError:
            return False

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        subscribers = self._subscribers[subscriber.scope_id]
        subscribers.add(subscriber)
        try:
            yield
        finally:
            subscribers.discard(subscriber)
            if not subscribers:
                del self._subscribers[subscriber.scope_id]

    def list_member_subscribers(self, workspace_id: UUID) -> list[MemberSubscriber]:
        subscribers = self._subscribers.get(workspace_id, ())
        return [item for item in subscribers if isinstance(item, MemberSubscriber)]

    def list_visitor_subscribers(self, conversation_id: UUID) -> list[VisitorSubscriber]:
        subscribers = self._subscribers.get(conversation_id, ())
        return [item for item in subscribers if isinstance(item, VisitorSubscriber)]

    def close_all_sockets(self) -> None:
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.close_socket(CloseCode.TRY_AGAIN_LATER)
