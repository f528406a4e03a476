import asyncio
import json
from uuid import uuid4

from baton.core.events import EventReference
from baton.modules.realtime.forwarding import forward_events
from baton.modules.realtime.registry import MemberSubscriber, SocketRegistry

WORKSPACE_ID, CONVERSATION_ID = uuid4(), uuid4()


def forward_assignments(database, assignee_ids):
    registry = SocketRegistry()
    subscriber = MemberSubscriber(
        workspace_id=WORKSPACE_ID, member_id=uuid4(), auth_session_id=uuid4()
    )
    references = [
        EventReference(
            type="assignment",
            workspace_id=WORKSPACE_ID,
            conversation_id=CONVERSATION_ID,
            entity_id=assignee_id,
        )
        for assignee_id in assignee_ids
    ]
    with registry.register_subscriber(subscriber):
        asyncio.run(forward_events(database, registry, references))
    frames = [subscriber.frames.get_nowait() for _ in range(subscriber.frames.qsize())]
    return [json.loads(frame)["assignee_member_id"] for frame in frames]


def test_batch_keeps_last_of_equal_events(database):
    first_id, second_id = str(uuid4()), str(uuid4())

    forwarded_ids = forward_assignments(database, [first_id, second_id, first_id])

    assert forwarded_ids == [second_id, first_id]
