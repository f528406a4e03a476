from operator import itemgetter

import pytest

from baton.core.clock import get_current_time
from dev.server.seed.script_writer import ScriptWriter
from dev.server.seed.scripts import Script, Step

QUESTION = "Do you sell gift cards?"


@pytest.fixture
def scripted_conversation_id(database, settings, team):
    steps = [
        Step(age="00:09", actor="customer", text=QUESTION),
        Step(age="00:09", actor="bot", action="hand_off"),
        Step(age="00:08", actor="agent", action="take_over"),
        Step(age="00:07", actor="agent", text="We do."),
        Step(age="00:06", actor="agent", action="close"),
        Step(age="00:05", actor="customer", text="Thanks"),
    ]
    script = Script(name="Ben Ashdown", phone="+447700900200", steps=steps)
    with database.begin() as session:
        writer = ScriptWriter(session, settings, team, get_current_time())
        return writer.store_scripts([script])[0].id


@pytest.fixture
def live_conversation_id(receive_text, worker, agent_api):
    conversation_id = receive_text(QUESTION)
    worker.run_jobs()
    agent_api.send_message(conversation_id, "We do.")
    agent_api.update_conversation(conversation_id, status="closed")
    receive_text("Thanks")
    return conversation_id


def test_script_stores_the_same_messages_as_the_services(
    agent_api, scripted_conversation_id, live_conversation_id
):
    get_fields = itemgetter("sender", "member_id", "type", "event_kind", "body", "details")

    messages = agent_api.list_messages(scripted_conversation_id)
    expected_messages = agent_api.list_messages(live_conversation_id)

    assert list(map(get_fields, messages)) == list(map(get_fields, expected_messages))


def test_script_leaves_the_same_state_as_the_services(
    agent_api, scripted_conversation_id, live_conversation_id
):
    get_fields = itemgetter("status", "mode", "assignee_member_id", "last_preview")

    conversation = agent_api.get_conversation(scripted_conversation_id)
    expected_conversation = agent_api.get_conversation(live_conversation_id)

    assert get_fields(conversation) == get_fields(expected_conversation)
