import pytest

# 23 hours before the clock of `post_webhook_file`.
DELAYED_MESSAGE_TIMESTAMP = "1799416800"
DELAYED_MESSAGE_TIME = "2027-01-08T14:00:00Z"


@pytest.fixture
def delayed_message(post_webhook_file, api, get_conversation, get_message, list_messages):
    """Arrives 23 hours late, after the member has read an older message."""
    post_webhook_file("text_delayed_25_hours")
    read_request = {"message_id": get_message()["id"]}
    api.post(f"/conversations/{get_conversation()['id']}/read", json=read_request)
    post_webhook_file(
        "text_delayed_25_hours", id="wamid.delayed", timestamp=DELAYED_MESSAGE_TIMESTAMP
    )
    return list_messages()[-1]


def test_delayed_message_is_unread(delayed_message, get_conversation):
    assert get_conversation()["unread_count"] == 1


def test_delayed_message_has_provider_time(delayed_message):
    assert delayed_message["provider_sent_at"] == DELAYED_MESSAGE_TIME


def test_delayed_message_starts_reply_window_at_provider_time(delayed_message, get_conversation):
    assert get_conversation()["last_customer_message_at"] == DELAYED_MESSAGE_TIME


def test_message_older_than_window_gets_no_free_text(post_webhook_file, worker, whatsapp):
    post_webhook_file("text_delayed_25_hours")

    worker.run_jobs()

    assert whatsapp.accepted_messages == []
