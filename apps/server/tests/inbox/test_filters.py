from datetime import UTC, datetime

import pytest

from baton.models.conversation import Conversation


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"source": "whatsapp"}, ["Ana"]),
        ({"status": "closed"}, ["Ben", "Ana"]),
        ({"mode": "human"}, ["Cai"]),
        ({"assigned_to_me": True}, ["Cai"]),
        ({"source": "web", "status": "closed"}, ["Ben"]),
        ({"status": "closed", "assigned_to_me": True}, []),
    ],
)
def test_filters_select_matching_conversations(
    store_conversation, list_contact_names, team, query, expected_names
):
    store_conversation("Ana", phone="+447700900001", status="closed", assignee=team.admin)
    store_conversation("Ben", status="closed")
    store_conversation("Cai", mode="human", assignee=team.agent)

    assert list_contact_names(**query) == expected_names


def test_waiting_pages_start_with_longest_wait(store_conversation, list_contact_names, agent_api):
    store_conversation("Ana", mode="human", age_minutes=5)
    store_conversation("Ben", mode="human", age_minutes=30)
    store_conversation("Cai", mode="human", age_minutes=10)

    first_page = agent_api.get("/conversations", params={"awaiting_reply": True, "limit": 1}).json()
    later_names = list_contact_names(awaiting_reply=True, cursor=first_page["next_cursor"])

    assert [first_page["items"][0]["contact"]["name"], *later_names] == ["Ben", "Cai", "Ana"]


@pytest.mark.parametrize(("assistant_enabled", "expected_names"), [(True, []), (False, ["Ana"])])
def test_waiting_includes_bot_mode_only_with_assistant_off(
    store_conversation, list_contact_names, admin_api, assistant_enabled, expected_names
):
    admin_api.patch("/workspace", json={"assistant_enabled": assistant_enabled})
    store_conversation("Ana", mode="bot")

    assert list_contact_names(awaiting_reply=True) == expected_names


def test_waiting_excludes_answered_conversation(store_conversation, list_contact_names, agent_api):
    agent_api.send_message(store_conversation("Ana", mode="human"), "Hello Ana")

    assert list_contact_names(awaiting_reply=True) == []


def test_waiting_excludes_snoozed_conversation(store_conversation, list_contact_names, database):
    conversation_id = store_conversation("Ana", mode="human")
    with database.begin() as session:
        conversation = session.get_one(Conversation, conversation_id)
        conversation.snoozed_until = datetime(2100, 1, 1, tzinfo=UTC)

    assert list_contact_names(awaiting_reply=True) == []
