from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text

from baton.models.message import Message
from baton.modules.conversations.locking import lock_conversation, lock_message
from dev.server.processes import wait_until

WAITING_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def message(database, store_conversation):
    store_conversation("Maria Lopez")
    with database.begin() as session:
        return session.scalars(select(Message)).one()


def lock_and_read_body(database, message_id):
    with database.begin() as session:
        return lock_message(session, message_id)[1].body


def count_waiting_transactions(database):
    with database.connect_in_autocommit() as connection:
        return connection.scalar(WAITING_COUNT_STATEMENT)


def test_lock_message_returns_the_change_of_the_previous_lock_holder(database, message):
    with ThreadPoolExecutor(1) as executor, database.begin() as session:
        lock_conversation(session, message.workspace_id, message.conversation_id)
        future = executor.submit(lock_and_read_body, database, message.id)
        wait_until(lambda: count_waiting_transactions(database), "lock_message waited")
        # This would deadlock if the waiting transaction had locked the message first.
        session.get_one(Message, message.id).body = "Edited"

    assert future.result() == "Edited"
