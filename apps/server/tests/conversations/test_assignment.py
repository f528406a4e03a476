from concurrent.futures import ThreadPoolExecutor
from functools import partial
from operator import itemgetter
from threading import Barrier

import pytest

from dev.server.seed.accounts import create_member

get_state = itemgetter("status", "mode", "assignee_member_id")


def claim_conversation(api, conversation_id, **body):
    return api.post(f"/conversations/{conversation_id}/claim", json=body)


def assign_conversation(api, conversation_id, member_id):
    return api.post(f"/conversations/{conversation_id}/assign", json={"member_id": member_id})


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@pytest.fixture
def send_eight_concurrent_claims(database, team, sign_in_member):
    with database.begin() as session:
        members = [
            create_member(session, team.workspace, f"member{index}@example.com", f"Member {index}")
            for index in range(8)
        ]
    return lambda conversation_id: run_concurrently(
        [partial(claim_conversation, sign_in_member(member), conversation_id) for member in members]
    )


def test_claim_sets_assignee_and_in_progress_but_keeps_mode(agent_api, receive_text):
    response = claim_conversation(agent_api, receive_text())

    assert get_state(response.json()) == ("in_progress", "bot", agent_api.member_id)


def test_seven_of_eight_concurrent_claims_name_the_assignee(
    send_eight_concurrent_claims, receive_text
):
    responses = send_eight_concurrent_claims(receive_text())

    success, *conflicts = sorted(responses, key=lambda response: response.status_code)
    assert [(conflict.status_code, conflict.json()["message"]) for conflict in conflicts] == [
        (409, f"Already claimed by {success.json()['assignee_name']}")
    ] * 7


def test_concurrent_claims_write_one_event(send_eight_concurrent_claims, agent_api, receive_text):
    conversation_id = receive_text()

    send_eight_concurrent_claims(conversation_id)

    assert len(agent_api.list_messages(conversation_id, type="event")) == 1


def test_claim_that_names_the_assignee_takes_the_conversation(
    agent_api, second_agent_api, human_conversation_id
):
    response = claim_conversation(
        second_agent_api, human_conversation_id, expected_assignee_member_id=agent_api.member_id
    )

    assert response.json()["assignee_member_id"] == second_agent_api.member_id


def test_claim_that_names_a_previous_assignee_is_refused(
    admin_api, agent_api, second_agent_api, human_conversation_id
):
    assign_conversation(agent_api, human_conversation_id, admin_api.member_id)

    response = claim_conversation(
        second_agent_api, human_conversation_id, expected_assignee_member_id=agent_api.member_id
    )

    assert response.json()["message"] == "Already claimed by Maya Okafor"


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("admin_api", 200), ("agent_api", 200), ("second_agent_api", 403)],
)
def test_only_admin_or_assignee_can_assign(
    request, admin_api, human_conversation_id, caller, expected_status
):
    caller_api = request.getfixturevalue(caller)

    response = assign_conversation(caller_api, human_conversation_id, admin_api.member_id)

    assert response.status_code == expected_status


def test_agent_cannot_assign_unassigned_conversation(agent_api, second_agent_api, receive_text):
    response = assign_conversation(agent_api, receive_text(), second_agent_api.member_id)

    assert response.status_code == 403


def test_agent_cannot_release_teammates_conversation(second_agent_api, human_conversation_id):
    assert assign_conversation(second_agent_api, human_conversation_id, None).status_code == 403


def test_release_returns_conversation_to_open(agent_api, human_conversation_id):
    response = assign_conversation(agent_api, human_conversation_id, None)

    assert get_state(response.json()) == ("open", "human", None)


def test_member_of_other_workspace_cannot_be_assigned(admin_api, other_workspace_api, receive_text):
    response = assign_conversation(admin_api, receive_text(), other_workspace_api.member_id)

    assert response.status_code == 404


def test_concurrent_close_and_customer_message_leave_conversation_waiting(
    agent_api, human_conversation_id, receive_text
):
    seen_message_id = agent_api.get_conversation(human_conversation_id)["last_customer_message_id"]
    close_conversation = partial(
        agent_api.update_conversation,
        human_conversation_id,
        status="closed",
        expected_last_customer_message_id=seen_message_id,
    )

    close_response, _ = run_concurrently([close_conversation, partial(receive_text, "Wait!")])

    status = agent_api.get_conversation(human_conversation_id)["status"]
    assert (close_response.status_code, status) in [(200, "open"), (409, "in_progress")]


def test_agent_can_assign_unassigned_conversation_to_self(agent_api, receive_text):
    response = assign_conversation(agent_api, receive_text(), agent_api.member_id)

    assert response.json()["assignee_member_id"] == agent_api.member_id
