from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.server.seed.accounts import create_user
from dev.server.seed.logins import PASSWORD


@pytest.fixture
def link(admin_api, receive_link):
    admin_api.post("/invitations", json={"email": "erin@example.com", "role": "admin"})
    return receive_link()


def create_invitee_account(database):
    with database.begin() as session:
        create_user(session, "erin@example.com")


def test_invitee_signs_in_with_chosen_name_and_invited_role(
    link, submit_link_form, submit_credentials
):
    submit_link_form(link, "a new password", display_name="Erin Walsh")

    member = submit_credentials("erin@example.com", "a new password").json()["member"]

    assert (member["display_name"], member["role"]) == ("Erin Walsh", "admin")


def test_existing_account_accepts_with_its_password(
    link, database, submit_link_form, submit_credentials
):
    create_invitee_account(database)

    submit_link_form(link, PASSWORD)

    assert submit_credentials("erin@example.com", PASSWORD).status_code == 200


def test_other_password_leaves_existing_account_unchanged(
    link, database, submit_link_form, submit_credentials
):
    create_invitee_account(database)

    submit_link_form(link, "a new password")

    assert submit_credentials("erin@example.com", PASSWORD).json()["code"] == "no_workspace"


def test_page_does_not_reveal_whether_account_exists(link, client, database):
    page_without_account = client.get(link).text

    create_invitee_account(database)

    assert client.get(link).text == page_without_account


def test_member_of_other_workspace_cannot_accept(
    other_workspace_api, team, receive_link, submit_link_form
):
    other_workspace_api.post("/invitations", json={"email": "agent@example.com"})

    assert "already in a workspace" in submit_link_form(receive_link(), PASSWORD).text


def test_removed_member_can_rejoin(
    admin_api, team, receive_link, submit_link_form, submit_credentials
):
    admin_api.delete(f"/members/{team.agent.id}")
    admin_api.post("/invitations", json={"email": "agent@example.com"})

    submit_link_form(receive_link(), PASSWORD)

    assert submit_credentials("agent@example.com").status_code == 200


def test_link_works_once_under_concurrent_use(link, submit_link_form):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(submit_link_form, [link, link])

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_link_expires_after_7_days(link, submit_link_form, clock):
    clock.shift(timedelta(days=7))

    assert "This link no longer works" in submit_link_form(link).text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"display_name": " \x00"}, "Enter your name"),
        ({"password": "short"}, "Use 10 to 200 characters"),
        ({"password_confirmation": "a different one"}, "The two passwords don’t match"),
    ],
)
def test_invalid_field_shows_its_error(link, submit_link_form, fields, expected_message):
    assert expected_message in submit_link_form(link, **fields).text


def test_refused_form_keeps_typed_name_as_text(link, submit_link_form):
    response = submit_link_form(link, "short", display_name='"><b>Erin')

    assert 'value="&#34;&gt;&lt;b&gt;Erin"' in response.text


def test_workspace_name_is_escaped(link, admin_api, client):
    admin_api.patch("/workspace", json={"name": "</title><script>"})

    assert "<script>" not in client.get(link).text


@pytest.mark.parametrize(
    ("header_name", "expected_text"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("Content-Security-Policy", "default-src 'none'"),
        ("Content-Security-Policy", "frame-ancestors 'none'"),
    ],
)
def test_page_has_security_header(link, client, header_name, expected_text):
    assert expected_text in client.get(link).headers[header_name]
