from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from baton.providers.mail.interface import MailRejectedError


@pytest.fixture
def invitation_path(admin_api):
    invitation = admin_api.post("/invitations", json={"email": "erin@example.com"}).json()
    return f"/invitations/{invitation['id']}"


def list_invitations(api):
    return api.get("/invitations").json()["items"]


def test_invitation_is_mailed_to_normalized_email(admin_api, deliver_mail):
    admin_api.post("/invitations", json={"email": " Erin@Example.com "})

    assert [mail["to"] for mail in deliver_mail()] == ["erin@example.com"]


def test_mailed_link_is_not_returned_to_admin(admin_api):
    assert admin_api.post("/invitations", json={"email": "erin@example.com"}).json()["link"] is None


def test_link_is_returned_without_mail_server(admin_api, client, replace_providers):
    replace_providers(mail_sender=None)

    link = admin_api.post("/invitations", json={"email": "erin@example.com"}).json()["link"]

    assert "Join Fernhill Coffee" in client.get(link).text


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [
        ("Agent@example.com", "already_member"),
        ("Erin@example.com", "already_invited"),
        ("erin", "invalid_request"),
        ("=?utf-8?q?a=0D=0Ab?=@example.com", "invalid_request"),
    ],
)
def test_invalid_invitee_is_refused(admin_api, invitation_path, email, expected_code):
    assert admin_api.post("/invitations", json={"email": email}).json()["code"] == expected_code


def test_response_does_not_reveal_account_in_other_workspace(other_workspace_api, team):
    response = other_workspace_api.post("/invitations", json={"email": "agent@example.com"})

    assert response.status_code == 200


def test_resend_replaces_link(admin_api, client, invitation_path, receive_link):
    first_link = receive_link()

    admin_api.post(f"{invitation_path}/resend")

    assert (client.get(first_link).status_code, client.get(receive_link()).status_code) == (
        404,
        200,
    )


def test_resend_renews_expired_invitation(admin_api, client, invitation_path, receive_link, clock):
    clock.shift(timedelta(days=8))

    admin_api.post(f"{invitation_path}/resend")

    assert client.get(receive_link()).status_code == 200


def test_revocation_invalidates_link(admin_api, client, invitation_path, receive_link):
    link = receive_link()

    admin_api.delete(invitation_path)

    assert client.get(link).status_code == 404


def test_revoked_invitation_is_not_mailed(admin_api, invitation_path, deliver_mail):
    admin_api.delete(invitation_path)

    assert deliver_mail() == []


def test_rejected_mail_is_shown_to_admin(admin_api, invitation_path, replace_providers, worker):
    replace_providers(mail_sender=Mock(send_mail=Mock(side_effect=MailRejectedError)))

    worker.run_jobs()

    assert list_invitations(admin_api)[0]["has_failed_delivery"] is True


@pytest.mark.parametrize("table_name", ["invitation", "outbox_job"])
def test_token_is_not_stored_in_plain_text(invitation_path, database, receive_link, table_name):
    with database.begin() as session:
        stored_text = session.scalar(text(f"SELECT {table_name}::text FROM {table_name}"))

    assert receive_link().split("token=")[1] not in stored_text


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(13, 1), (14, 0)])
def test_periodic_task_deletes_invitation_a_week_after_expiry(
    admin_api, invitation_path, clock, worker, elapsed_days, expected_count
):
    clock.shift(timedelta(days=elapsed_days))

    worker.run_periodic_jobs()

    assert len(list_invitations(admin_api)) == expected_count


def test_other_workspace_lists_no_invitation(other_workspace_api, invitation_path):
    assert list_invitations(other_workspace_api) == []


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/resend"), ("DELETE", "")])
def test_other_workspace_gets_404(other_workspace_api, invitation_path, method, suffix):
    assert other_workspace_api.send_request(method, invitation_path + suffix).status_code == 404


def test_agent_cannot_invite(agent_api):
    assert agent_api.post("/invitations", json={"email": "erin@example.com"}).status_code == 403
