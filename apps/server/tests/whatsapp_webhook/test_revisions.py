from itertools import permutations

import pytest
from sqlalchemy import select

from baton.models.message_revision import MessageRevision
from tests.fixtures.webhook_files import read_webhook_item

TEXT_ID = read_webhook_item("text")["id"]
OUTBOUND_ID = read_webhook_item("reaction_added")["reaction"]["message_id"]
EDITED_BODY = "Hello, are you open on Saturday?"


@pytest.fixture
def outbound_message(create_outbound_message):
    create_outbound_message(external_id=OUTBOUND_ID)


def test_reaction_is_attached_to_target(post_webhook_file, outbound_message, get_message):
    post_webhook_file("reaction_added")

    assert get_message("agent")["reaction"] == "👍"


def test_reaction_leaves_closed_conversation_unchanged(
    post_webhook_file, outbound_message, api, get_conversation
):
    api.update_conversation(get_conversation()["id"], status="closed")
    expected_conversation = get_conversation()

    post_webhook_file("reaction_added")

    assert get_conversation() == expected_conversation


@pytest.mark.parametrize("file_names", list(permutations(["reaction_added", "reaction_removed"])))
def test_reaction_is_removed_in_any_order(
    post_webhook_file, outbound_message, get_message, file_names
):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    assert get_message("agent")["reaction"] is None


def test_reaction_before_send_response_appears_with_first_status(
    post_webhook_file, create_outbound_message, get_message
):
    create_outbound_message()
    post_webhook_file("reaction_added")

    post_webhook_file("status_read", biz_opaque_callback_data=get_message("agent")["id"])

    assert get_message("agent")["reaction"] == "👍"


@pytest.mark.parametrize("file_names", list(permutations(["text", "edit_text"])))
def test_edit_replaces_body_in_any_order(post_webhook_file, get_message, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    message = get_message()
    assert (message["body"], message["edited_at"]) == (EDITED_BODY, "2027-01-09T12:01:00Z")


@pytest.mark.parametrize("file_names", list(permutations(["text", "edit_text"])))
def test_edit_replaces_preview_in_any_order(post_webhook_file, get_conversation, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    assert get_conversation()["last_preview"] == EDITED_BODY


@pytest.mark.parametrize("file_names", list(permutations(["text", "edit_text"])))
def test_edit_does_not_count_as_unread(post_webhook_file, get_conversation, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    assert get_conversation()["unread_count"] == 1


def test_delayed_edit_does_not_replace_later_edit(post_webhook_file, get_message):
    edit = {
        "original_message_id": TEXT_ID,
        "message": {"type": "text", "text": {"body": "Monday?"}},
    }
    post_webhook_file("text")
    post_webhook_file("edit_text", id="wamid.second-edit", timestamp="1799496120", edit=edit)

    post_webhook_file("edit_text")

    assert get_message()["body"] == "Monday?"


def test_edit_replaces_caption(post_webhook_file, get_message):
    post_webhook_file("image_with_caption", id=TEXT_ID)
    content = {"type": "image", "image": {"caption": "The lid is cracked"}}

    post_webhook_file("edit_text", edit={"original_message_id": TEXT_ID, "message": content})

    message = get_message()
    assert (message["type"], message["body"]) == ("image", "The lid is cracked")


@pytest.mark.parametrize("file_names", list(permutations(["text", "edit_text", "revoke"])))
def test_deletion_erases_text_in_any_order(post_webhook_file, get_message, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])
    post_webhook_file(file_names[2])

    message = get_message()
    assert (message["body"], message["deleted_at"]) == ("", "2027-01-09T12:15:30Z")


@pytest.mark.parametrize("file_names", list(permutations(["text", "edit_text", "revoke"])))
def test_deletion_replaces_preview_in_any_order(post_webhook_file, get_conversation, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])
    post_webhook_file(file_names[2])

    assert get_conversation()["last_preview"] == "This message was deleted"


def test_deletion_erases_stored_edits(post_webhook_file, database):
    post_webhook_file("text")
    post_webhook_file("edit_text")

    post_webhook_file("revoke")

    with database.begin() as session:
        assert session.scalars(select(MessageRevision.text)).all() == ["", ""]


def test_deleted_text_is_not_searchable(post_webhook_file, api):
    post_webhook_file("text")

    post_webhook_file("revoke")

    assert api.list_conversations(search_query="Sunday") == []


def test_deletion_removes_media(post_webhook_file, get_message):
    post_webhook_file("image_with_caption", id=TEXT_ID)

    post_webhook_file("revoke")

    assert get_message()["media_id"] is None


@pytest.mark.parametrize("file_names", list(permutations(["text", "revoke"])))
def test_assistant_does_not_answer_deleted_message(post_webhook_file, worker, whatsapp, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    worker.run_jobs()

    assert whatsapp.accepted_messages == []


@pytest.mark.parametrize("file_names", list(permutations(["text", "revoke"])))
def test_deletion_of_only_question_ends_waiting(post_webhook_file, get_conversation, file_names):
    post_webhook_file(file_names[0])
    post_webhook_file(file_names[1])

    assert get_conversation()["awaiting_reply_since"] is None


def test_deletion_keeps_other_question_waiting(post_webhook_file, get_conversation):
    post_webhook_file("text")
    post_webhook_file("text", id="wamid.second")

    post_webhook_file("revoke")

    assert get_conversation()["awaiting_reply_since"] is not None


def test_customer_cannot_delete_business_message(post_webhook_file, outbound_message, get_message):
    post_webhook_file("revoke", revoke={"original_message_id": OUTBOUND_ID})

    assert get_message("agent")["deleted_at"] is None


def test_customer_cannot_delete_message_of_another_customer(post_webhook_file, get_message):
    post_webhook_file("location_named", id=TEXT_ID)

    post_webhook_file("revoke")

    assert get_message()["deleted_at"] is None
