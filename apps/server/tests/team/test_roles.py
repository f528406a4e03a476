from concurrent.futures import ThreadPoolExecutor, wait

import pytest

from baton.models.member import MemberRole
from baton.modules.team.service import change_role

DEMOTION_AND_REMOVAL = [("PATCH", {"role": "agent"}), ("DELETE", None)]


@pytest.fixture
def second_admin_api(admin_api, agent_api):
    admin_api.patch(f"/members/{agent_api.member_id}", json={"role": "admin"}).raise_for_status()
    return agent_api


def test_promotion_applies_to_current_session(second_admin_api):
    assert second_admin_api.get("/invitations").status_code == 200


def test_demotion_applies_to_current_session(admin_api, second_admin_api):
    second_admin_api.patch(f"/members/{admin_api.member_id}", json={"role": "agent"})

    assert admin_api.get("/invitations").status_code == 403


@pytest.mark.parametrize(("method", "body"), DEMOTION_AND_REMOVAL)
def test_last_admin_is_kept(admin_api, method, body):
    response = admin_api.send_request(method, f"/members/{admin_api.member_id}", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


@pytest.mark.parametrize(("method", "body"), DEMOTION_AND_REMOVAL)
def test_last_admin_is_kept_during_concurrent_demotion(
    second_admin_api, team, database, method, body
):
    path = f"/members/{second_admin_api.member_id}"

    with ThreadPoolExecutor() as executor, database.begin() as uncommitted_session:
        change_role(uncommitted_session, team.admin, team.admin.id, MemberRole.AGENT)
        request = executor.submit(second_admin_api.send_request, method, path, json=body)
        wait([request], timeout=0.3)

    assert request.result().status_code == 409


@pytest.mark.parametrize(("method", "body"), DEMOTION_AND_REMOVAL)
def test_invitations_of_former_admin_are_revoked(admin_api, second_admin_api, method, body):
    admin_api.post("/invitations", json={"email": "erin@example.com"})
    second_admin_api.post("/invitations", json={"email": "jonas@home.example.com", "role": "admin"})

    admin_api.send_request(method, f"/members/{second_admin_api.member_id}", json=body)

    invitations = admin_api.get("/invitations").json()["items"]
    assert [invitation["email"] for invitation in invitations] == ["erin@example.com"]


@pytest.mark.parametrize(("method", "body"), DEMOTION_AND_REMOVAL)
def test_agent_gets_403(agent_api, team, method, body):
    response = agent_api.send_request(method, f"/members/{team.second_agent.id}", json=body)

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "body"), DEMOTION_AND_REMOVAL)
def test_other_workspace_gets_404(other_workspace_api, team, method, body):
    response = other_workspace_api.send_request(method, f"/members/{team.agent.id}", json=body)

    assert response.status_code == 404
