from uuid import uuid4

import pytest


def list_bodies(page):
    return [message["body"] for message in page["items"]]


@pytest.fixture
def conversation_id(receive_text):
    """A conversation whose messages are "1" to "7"."""
    return [receive_text(str(number)) for number in range(1, 8)][-1]


@pytest.fixture
def get_page(agent_api, conversation_id):
    path = f"/conversations/{conversation_id}/messages"
    return lambda **query: agent_api.get(path, params=query).json()


@pytest.fixture
def get_page_around(agent_api, conversation_id, get_page):
    def get_page_around(body, limit):
        [message] = agent_api.list_messages(conversation_id, body=body)
        return get_page(around_message_id=message["id"], limit=limit)

    return get_page_around


def test_history_pages_follow_arrival_order(agent_api, receive_text):
    receive_text("first")
    receive_text("second", age_seconds=3600)
    path = f"/conversations/{receive_text('third')}/messages"

    first_page = agent_api.get(path, params={"limit": 2}).json()
    second_page = agent_api.get(path, params={"cursor": first_page["next_cursor"]}).json()

    assert list_bodies(first_page) + list_bodies(second_page) == ["third", "second", "first"]


@pytest.mark.parametrize(
    ("body", "limit", "expected_bodies"),
    [("4", 3, ["5", "4", "3"]), ("4", 1, ["4"]), ("1", 3, ["2", "1"]), ("7", 3, ["7", "6"])],
)
def test_page_surrounds_message(get_page_around, body, limit, expected_bodies):
    assert list_bodies(get_page_around(body, limit)) == expected_bodies


def test_older_page_continues_from_page_around_message(get_page, get_page_around):
    cursor = get_page_around("4", limit=3)["next_cursor"]

    assert list_bodies(get_page(cursor=cursor)) == ["2", "1"]


def test_newer_page_continues_from_page_around_message(get_page, get_page_around):
    newer_cursor = get_page_around("2", limit=3)["newer_cursor"]

    assert list_bodies(get_page(newer_cursor=newer_cursor, limit=2)) == ["5", "4"]


def test_page_with_latest_message_has_no_newer_cursor(get_page_around):
    assert get_page_around("6", limit=3)["newer_cursor"] is None


def test_page_around_message_of_other_conversation_is_not_found(agent_api, get_page, receive_text):
    [other_message] = agent_api.list_messages(receive_text(phone="+447700900200"))

    assert get_page(around_message_id=other_message["id"])["code"] == "not_found"


def test_two_start_positions_are_refused(get_page):
    cursor = get_page(limit=1)["next_cursor"]

    assert get_page(cursor=cursor, around_message_id=str(uuid4()))["code"] == "invalid_request"
