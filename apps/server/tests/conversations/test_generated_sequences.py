from itertools import count

import pytest
from hypothesis import given, strategies
from sqlalchemy import func, select

from baton.models.conversation_period import ConversationPeriod
from tests.security.properties import build_property_settings

ACTION_NAMES = [
    "ask_known_question",
    "ask_for_person",
    "run_jobs",
    "take_over",
    "claim",
    "release",
    "reply",
    "close",
    "open",
    "switch_to_bot",
    "fail_next_send",
]


@pytest.fixture
def apply_actions(admin_api, agent_api, receive_text, worker, whatsapp):
    """Applies the actions to a new conversation, then runs all jobs."""
    phones = (f"+4477009{index:05}" for index in count())

    def apply_actions(action_names):
        phone = next(phones)
        conversation_id = receive_text(phone=phone)
        path = f"/conversations/{conversation_id}"
        whatsapp.send_error_codes.clear()
        actions = {
            "ask_known_question": lambda: receive_text(phone=phone),
            "ask_for_person": lambda: receive_text("I want to talk to a person", phone=phone),
            "run_jobs": worker.run_jobs,
            "take_over": lambda: agent_api.post(f"{path}/take-over"),
            "claim": lambda: admin_api.post(f"{path}/claim"),
            "release": lambda: admin_api.post(f"{path}/assign", json={"member_id": None}),
            "reply": lambda: agent_api.send_message(conversation_id, "Until six"),
            "close": lambda: agent_api.update_conversation(conversation_id, status="closed"),
            "open": lambda: agent_api.update_conversation(conversation_id, status="open"),
            "switch_to_bot": lambda: agent_api.update_conversation(conversation_id, mode="bot"),
            "fail_next_send": lambda: whatsapp.send_error_codes.append(131026),
        }
        for name in [*action_names, "run_jobs"]:
            actions[name]()
        return agent_api.get_conversation(conversation_id)

    return apply_actions


def count_current_periods(database, conversation_id):
    with database.begin() as session:
        return session.scalar(
            select(func.count())
            .select_from(ConversationPeriod)
            .filter_by(conversation_id=conversation_id, closed_at=None)
        )


@build_property_settings(max_examples=40)
@given(
    action_names=strategies.lists(strategies.sampled_from(ACTION_NAMES), min_size=3, max_size=12)
)
def test_any_action_sequence_ends_in_valid_state(apply_actions, database, action_names):
    conversation = apply_actions(action_names)

    is_closed = conversation["status"] == "closed"
    can_be_waiting = conversation["mode"] == "human" and not is_closed
    assert count_current_periods(database, conversation["id"]) == int(not is_closed)
    assert can_be_waiting or conversation["awaiting_reply_since"] is None
