from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import func, select, update

from baton.models.contact import Contact
from baton.models.member import Member
from baton.modules.calls.listener import CONNECTED_LOCK_KEY


def test_second_tap_returns_same_call(call, start_call):
    assert start_call().json()["id"] == call["id"]


def test_concurrent_requests_in_two_conversations_place_one_call(
    engine, agent_api, receive_text, call_provider, worker
):
    conversation_ids = [receive_text(phone="+447700900201"), receive_text(phone="+447700900202")]
    paths = [f"/conversations/{conversation_id}/calls" for conversation_id in conversation_ids]

    with engine.begin() as connection, ThreadPoolExecutor() as executor:
        connection.execute(select(func.pg_advisory_xact_lock(CONNECTED_LOCK_KEY)))
        responses = list(executor.map(agent_api.post, paths * 2))
    worker.run_jobs()

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]
    assert call_provider.dial_agent.call_count == 1


def test_conflict_names_conversation_of_active_call(call, start_call, receive_text):
    response = start_call(receive_text(phone="+447700900202"))

    assert response.json()["details"]["conversation_id"] == call["conversation_id"]


def test_member_can_call_again_after_ending(agent_api, call, start_call):
    agent_api.post(f"/calls/{call['id']}/end")

    assert start_call().json()["id"] != call["id"]


def test_call_requires_callback_phone(database, start_call):
    with database.begin() as session:
        session.execute(update(Member).values(callback_phone=None))

    assert start_call().json()["code"] == "callback_phone_missing"


def test_call_requires_contact_phone(database, start_call):
    with database.begin() as session:
        session.execute(update(Contact).values(phone=None))

    assert start_call().json()["code"] == "contact_phone_missing"


def test_call_requires_provider(start_call, replace_providers):
    replace_providers(call_provider=None)

    assert start_call().json()["code"] == "calling_not_configured"


def test_call_requires_connected_listener(agent_api, human_conversation_id):
    response = agent_api.post(f"/conversations/{human_conversation_id}/calls")

    assert response.json()["code"] == "calling_unavailable"


def test_calling_status_has_active_call(agent_api, call):
    assert agent_api.get("/me/calling").json() == {"is_configured": True, "active_call": call}


def test_state_change_reaches_caller_socket(agent_api, call):
    with agent_api.connect_socket() as socket:
        agent_api.post(f"/calls/{call['id']}/end")
        calls = (event.get("call") for event in iter(socket.receive_json, None))

        ended_call = next(item for item in calls if item and item["ended_at"])

    assert (ended_call["id"], ended_call["failure"]) == (call["id"], "cancelled")


def test_teammate_cannot_end_call(second_agent_api, call):
    assert second_agent_api.post(f"/calls/{call['id']}/end").status_code == 403


def test_call_of_other_workspace_is_not_found(other_workspace_api, call):
    assert other_workspace_api.get(f"/calls/{call['id']}").status_code == 404
