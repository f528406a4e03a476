from uuid import UUID

import pytest
from sqlalchemy import select

from baton.models.message import Message
from tests.fixtures.webhook_files import read_webhook_item


@pytest.mark.parametrize(
    ("file_name", "expected_delivery", "expected_failure"),
    [
        ("status_sent", "sent", None),
        ("status_delivered", "delivered", None),
        ("status_read", "read", None),
        ("status_played", "read", None),
        ("status_failed_window_expired", "failed", "window_closed"),
    ],
)
def test_status_sets_delivery(
    post_webhook_file,
    create_outbound_message,
    get_message,
    file_name,
    expected_delivery,
    expected_failure,
):
    create_outbound_message(external_id=read_webhook_item(file_name)["id"])

    post_webhook_file(file_name)

    message = get_message("agent")
    assert message["delivery"] == expected_delivery
    assert message["delivery_failure"] == expected_failure


def test_failed_status_stores_error_code(
    post_webhook_file, create_outbound_message, database, worker
):
    create_outbound_message(external_id=read_webhook_item("status_failed_window_expired")["id"])

    post_webhook_file("status_failed_window_expired")
    worker.run_jobs()

    with database.begin() as session:
        assert session.scalar(select(Message.provider_error_code)) == 131047


def test_failed_status_is_not_retried(post_webhook_file, create_outbound_message, worker, whatsapp):
    create_outbound_message(external_id=read_webhook_item("status_failed_window_expired")["id"])

    post_webhook_file("status_failed_window_expired")
    worker.run_jobs()

    assert whatsapp.accepted_messages == []


def test_status_finds_message_by_callback_data(
    post_webhook_file, create_outbound_message, get_message
):
    status = read_webhook_item("status_before_known_message")
    create_outbound_message(id=UUID(status["biz_opaque_callback_data"]))

    post_webhook_file("status_before_known_message")

    message = get_message("agent")
    assert (message["external_id"], message["delivery"]) == (status["id"], "delivered")
