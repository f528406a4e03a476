from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from baton.models.member import Member
from dev.server.seed.history import generate_history
from dev.server.seed.sample_data import seed_database_once


@pytest.fixture
def sample_admin_api(app, database, sign_in_member):
    seed_database_once(app.state.context)
    with database.begin() as session:
        admin = session.scalars(select(Member).filter_by(email="admin@example.com")).one()
    return sign_in_member(admin)


def test_seeding_sends_no_message(sample_admin_api, worker, simulator):
    worker.run_jobs()

    assert simulator.get("/whatsapp/outbound-messages").json() == []


def test_handoff_and_failed_send_await_a_reply(sample_admin_api):
    conversations = sample_admin_api.list_conversations(awaiting_reply=True)

    assert {item["contact"]["name"] for item in conversations} == {"Priya Nair", "Amara Obi"}


def test_retry_delivers_the_failed_document(sample_admin_api, worker, simulator):
    [conversation] = sample_admin_api.list_conversations(search_query="Amara Obi")
    [message] = sample_admin_api.list_messages(conversation["id"], delivery="failed")

    sample_admin_api.post(f"/messages/{message['id']}/retry")
    worker.run_jobs()

    [sent_message] = simulator.get("/whatsapp/outbound-messages").json()
    assert sent_message["document"]["filename"] == "Return-label.pdf"


def test_history_is_deterministic():
    now = datetime(2026, 3, 12, 15, tzinfo=UTC)

    assert generate_history(now) == generate_history(now)
