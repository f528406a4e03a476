from datetime import timedelta

import pytest

from baton.core.clock import get_current_time
from baton.modules.templates.synchronization import store_listing
from tests.fixtures.webhook_files import read_webhook_file


@pytest.fixture
def list_template_names(agent_api):
    return lambda: [template["name"] for template in agent_api.get("/templates").json()["items"]]


@pytest.fixture
def change_follow_up_status(whatsapp, worker):
    """Changes the status of `order_follow_up` on WhatsApp, which reports it by webhook."""

    def change_follow_up_status(status):
        whatsapp.templates[0]["status"] = status
        webhook_body = read_webhook_file(f"template_status_{status.lower()}")
        whatsapp.post_webhook(webhook_body).raise_for_status()
        worker.run_jobs()

    return change_follow_up_status


@pytest.fixture
def approved_follow_up(whatsapp):
    whatsapp.templates[0]["status"] = "APPROVED"


def test_sync_stores_approved_templates_of_every_page(agent_api, list_template_names):
    agent_api.post("/templates/sync")

    assert list_template_names() == [
        "continue_conversation",
        "continue_conversation",
        "order_ready",
        "order_ready",
        "order_shipped",
        "refund_issued",
        "seasonal_roast",
        "thank_you_voucher",
    ]


def test_periodic_job_synchronizes_templates(worker, list_template_names):
    worker.run_periodic_jobs()

    assert "order_ready" in list_template_names()


def test_repeated_sync_keeps_template_ids(agent_api, templates):
    items = agent_api.post("/templates/sync").json()["items"]

    assert items == list(templates.values())


def test_deleted_template_leaves_list(agent_api, whatsapp, templates, list_template_names):
    deleted_template = whatsapp.templates.pop()

    agent_api.post("/templates/sync")

    assert deleted_template["name"] not in list_template_names()


def test_failed_sync_returns_error_code(agent_api, whatsapp):
    whatsapp.access_token = "rotated"

    assert agent_api.post("/templates/sync").json()["code"] == "template_sync_failed"


def test_failed_sync_keeps_stored_templates(agent_api, whatsapp, templates, list_template_names):
    whatsapp.access_token = "rotated"

    agent_api.post("/templates/sync")

    assert len(list_template_names()) == len(templates)


def test_earlier_listing_does_not_overwrite_later_one(
    database, team, templates, list_template_names
):
    with database.begin() as session:
        store_listing(session, team.workspace.id, [], get_current_time() - timedelta(minutes=1))

    assert len(list_template_names()) == len(templates)


def test_other_workspace_lists_none_of_the_templates(other_workspace_api, templates):
    assert other_workspace_api.get("/templates").json()["items"] == []


def test_approved_webhook_adds_template(templates, change_follow_up_status, list_template_names):
    change_follow_up_status("APPROVED")

    assert "order_follow_up" in list_template_names()


def test_paused_webhook_removes_template(
    approved_follow_up, templates, change_follow_up_status, list_template_names
):
    change_follow_up_status("PAUSED")

    assert "order_follow_up" not in list_template_names()


def test_paused_template_is_refused(
    approved_follow_up, send_template, change_follow_up_status, expired_conversation_id
):
    change_follow_up_status("PAUSED")

    response = send_template(
        expired_conversation_id, "order_follow_up", {"body.1": "Omar", "body.2": "4821"}, "en_US"
    )

    assert (response.status_code, response.json()["code"]) == (409, "template_unavailable")


def test_message_keeps_its_text_after_template_is_paused(
    approved_follow_up, agent_api, send_template, change_follow_up_status, expired_conversation_id
):
    send_template(
        expired_conversation_id, "order_follow_up", {"body.1": "Omar", "body.2": "4821"}, "en_US"
    )

    change_follow_up_status("PAUSED")

    assert agent_api.list_message_bodies(expired_conversation_id, type="template") == [
        "Hi Omar, how was order 4821? We would love to know."
    ]
