import time
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from baton.models.base import Base
from dev.simulator.whatsapp.account import PHONE_NUMBER_ID
from dev.simulator.whatsapp.webhooks import build_message_webhook, build_webhook
from tests.fixtures.webhook_files import WEBHOOK_DIRECTORY, read_webhook_item

ALL_FILES = sorted(path.stem for path in WEBHOOK_DIRECTORY.glob("*.json"))
CUSTOMER_MESSAGE_PREFIXES = (
    *("text", "image", "video", "audio", "document", "sticker", "location", "contacts"),
    *("interactive", "button", "order", "unsupported", "unknown_future_type"),
)
CUSTOMER_MESSAGE_FILES = [
    file_name for file_name in ALL_FILES if file_name.startswith(CUSTOMER_MESSAGE_PREFIXES)
]


def list_rows(session, table):
    # Each template webhook causes a new listing, whose time is stored in `listed_at`.
    columns = [column for column in table.columns if column.name != "listed_at"]
    return sorted(map(tuple, session.execute(select(*columns))), key=repr)


@pytest.fixture
def dump_database(database, worker):
    def dump_database():
        worker.run_jobs()
        with database.begin() as session:
            return {table.name: list_rows(session, table) for table in Base.metadata.sorted_tables}

    return dump_database


@pytest.mark.parametrize("file_name", CUSTOMER_MESSAGE_FILES)
def test_message_starts_unread_conversation(post_webhook_file, get_conversation, file_name):
    post_webhook_file(file_name)

    expected_fields = {
        "status": "open",
        "mode": "bot",
        "assignee_member_id": None,
        "unread_count": 1,
    }
    assert expected_fields.items() <= get_conversation().items()


@pytest.mark.parametrize("file_name", CUSTOMER_MESSAGE_FILES)
def test_provider_timestamp_starts_reply_window(post_webhook_file, get_conversation, file_name):
    post_webhook_file(file_name)

    window_start = datetime.fromisoformat(get_conversation()["last_customer_message_at"])
    assert window_start.timestamp() == int(read_webhook_item(file_name)["timestamp"])


@pytest.mark.parametrize("file_name", CUSTOMER_MESSAGE_FILES)
def test_message_is_stored_with_provider_id(post_webhook_file, get_message, file_name):
    post_webhook_file(file_name)

    assert get_message()["external_id"] == read_webhook_item(file_name)["id"]


@pytest.mark.parametrize("file_name", ALL_FILES)
def test_duplicate_webhook_changes_nothing(
    post_webhook_file, create_outbound_message, dump_database, file_name
):
    create_outbound_message(external_id=read_webhook_item("status_sent")["id"])
    post_webhook_file("text")
    post_webhook_file(file_name)
    expected_rows = dump_database()

    post_webhook_file(file_name)

    assert dump_database() == expected_rows


@pytest.mark.parametrize(
    "file_name",
    [
        "unknown_phone_number_id",
        "value_level_error",
        "unknown_future_field",
        "status_before_known_message",
        "system_user_changed_number",
    ],
)
def test_webhook_for_unknown_entity_stores_nothing(post_webhook_file, dump_database, file_name):
    expected_rows = dump_database()

    post_webhook_file(file_name)

    assert dump_database() == expected_rows


@pytest.mark.parametrize(
    ("file_name", "expected_event"),
    [
        ("unknown_phone_number_id", "webhook_workspace_not_found"),
        ("value_level_error", "webhook_reported_error"),
    ],
)
def test_unprocessed_webhook_is_logged(post_webhook_file, file_name, expected_event):
    with capture_logs() as logs:
        post_webhook_file(file_name)

    assert expected_event in [log["event"] for log in logs]


def test_batch_gives_each_sender_their_messages(post_webhook_file, api):
    post_webhook_file("batch_multiple_entries")

    assert {
        conversation["contact"]["name"]: api.list_message_bodies(conversation["id"])
        for conversation in api.list_conversations()
    } == {
        "Priya Nair": ["Hi", "I need a new chain"],
        "Ben Ashdown": ["Is my bike ready?"],
        "Carla Dunn": ["Thanks, see you at five"],
    }


def test_invalid_item_does_not_discard_others(whatsapp, get_message):
    messages = [None, {"type": "text"}, read_webhook_item("text")]

    whatsapp.post_webhook(build_webhook(PHONE_NUMBER_ID, contacts=None, messages=messages))

    assert get_message()["body"] == "Hello, are you open on Sunday?"


@pytest.mark.parametrize(
    "fields",
    [{"context": None}, {"referral": []}, {"errors": "none"}, {"timestamp": ""}, {"from": ""}],
)
def test_invalid_optional_field_keeps_message(post_webhook_file, get_message, fields):
    post_webhook_file("text", **fields)

    assert get_message()["body"] == "Hello, are you open on Sunday?"


def test_five_concurrent_photos_from_new_sender_share_conversation(
    whatsapp, get_conversation, list_contacts
):
    content = {"type": "image", "image": {"id": "300000000000001", "mime_type": "image/jpeg"}}
    bodies = [
        build_message_webhook(PHONE_NUMBER_ID, "447700900123", "Priya", int(time.time()), content)
        for _ in range(5)
    ]

    with ThreadPoolExecutor(5) as executor:
        list(executor.map(whatsapp.post_webhook, bodies))

    assert (len(list_contacts()), get_conversation()["unread_count"]) == (1, 5)


def test_text_is_stored_after_unsupported_message(post_webhook_file, list_messages):
    post_webhook_file("unsupported_poll")

    post_webhook_file("text")

    assert [message["type"] for message in list_messages()] == ["unsupported", "text"]


def test_reply_is_sent_after_unsupported_message(
    post_webhook_file, api, get_conversation, worker, list_sent_texts
):
    post_webhook_file("unsupported_poll")
    post_webhook_file("text")

    api.send_message(get_conversation()["id"], "Yes, from ten")
    worker.run_jobs()

    assert list_sent_texts() == ["Yes, from ten"]
