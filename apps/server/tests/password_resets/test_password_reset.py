from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from baton.models.password_reset import PasswordReset
from dev.server.seed.logins import PASSWORD


@pytest.fixture
def request_link(client, team, receive_link):
    def request_link():
        client.post("/auth/password-resets", json={"email": "agent@example.com"})
        return receive_link()

    return request_link


@pytest.mark.parametrize(
    ("email", "expected_recipients"),
    [(" Agent@Example.com ", ["agent@example.com"]), ("nobody@example.com", [])],
)
def test_link_is_mailed_only_to_existing_account(
    client, team, deliver_mail, email, expected_recipients
):
    client.post("/auth/password-resets", json={"email": email})

    assert [mail["to"] for mail in deliver_mail()] == expected_recipients


@pytest.mark.parametrize(("password", "expected_status"), [(" pässword+&= ", 200), (PASSWORD, 401)])
def test_reset_replaces_password(
    request_link, submit_link_form, submit_credentials, password, expected_status
):
    submit_link_form(request_link(), " pässword+&= ")

    assert submit_credentials("agent@example.com", password).status_code == expected_status


def test_reset_revokes_sessions(request_link, submit_link_form, agent_api):
    submit_link_form(request_link())

    assert agent_api.get("/me").status_code == 401


def test_opening_link_does_not_use_it(request_link, client):
    link = request_link()

    client.get(link)

    assert client.get(link).status_code == 200


def test_link_works_once_under_concurrent_use(request_link, submit_link_form):
    link = request_link()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(submit_link_form, [link, link])

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_reset_revokes_other_links(request_link, submit_link_form, client):
    first_link, second_link = request_link(), request_link()

    submit_link_form(second_link)

    assert client.get(first_link).status_code == 404


def test_link_expires_after_one_hour(request_link, submit_link_form, clock):
    link = request_link()

    clock.shift(timedelta(hours=1))

    assert "This link no longer works" in submit_link_form(link).text


def test_short_password_is_refused(request_link, submit_link_form):
    assert "Use 10 to 200 characters" in submit_link_form(request_link(), "short").text


def test_token_is_not_stored_in_plain_text(request_link, database):
    token = request_link().split("token=")[1]

    with database.begin() as session:
        assert token not in session.scalar(text("SELECT password_reset::text FROM password_reset"))


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_periodic_task_deletes_expired_links(
    request_link, clock, worker, database, elapsed_minutes, expected_count
):
    request_link()
    clock.shift(timedelta(minutes=elapsed_minutes))

    worker.run_periodic_jobs()

    with database.begin() as session:
        assert len(session.scalars(select(PasswordReset)).all()) == expected_count


def test_request_without_mail_server_is_refused(client, replace_providers):
    replace_providers(mail_sender=None)

    response = client.post("/auth/password-resets", json={"email": "agent@example.com"})

    assert response.json()["code"] == "mail_not_configured"
