import pytest

from tests.fixtures.webhook_files import read_webhook_item


@pytest.fixture
def conversation_ids(api, post_webhook_file):
    """The chats of a customer who wrote from both numbers: the new one, then the previous one."""
    change = read_webhook_item("system_user_changed_number")["system"]
    sender = {"from": change["wa_id"], "from_user_id": change["user_id"]}
    post_webhook_file("text")
    post_webhook_file("text", id="wamid.new-number", **sender)
    return [conversation["id"] for conversation in api.list_conversations()]


def test_number_change_names_previous_chat_in_new_chat(api, conversation_ids, post_webhook_file):
    post_webhook_file("system_user_changed_number")

    assert api.list_message_bodies(conversation_ids[0], type="event") == [
        "This customer has another chat, as Maya Okafor (+12025550101)"
    ]


def test_number_change_names_new_chat_in_previous_chat(api, conversation_ids, post_webhook_file):
    post_webhook_file("system_user_changed_number")

    assert api.list_message_bodies(conversation_ids[1], type="event") == [
        "The customer changed their number to +12025550113",
        "This customer has another chat, as +12025550113",
    ]


def test_repeated_number_change_adds_no_event(api, conversation_ids, post_webhook_file):
    post_webhook_file("system_user_changed_number")

    post_webhook_file("system_user_changed_number")

    assert len(api.list_messages(conversation_ids[0], type="event")) == 1
