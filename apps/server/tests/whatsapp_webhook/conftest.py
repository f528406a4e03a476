import pytest
from sqlalchemy import select

from baton.models.contact import Contact
from baton.models.conversation import ConversationSource
from baton.models.message import DeliveryStatus, Message, MessageSender, MessageType
from baton.modules.conversations.creation import lock_or_create_conversation
from baton.modules.conversations.history import append_message


@pytest.fixture
def api(post_webhook_file, agent_api):
    """Signs in after the clock has moved, so that the token is valid on any date."""
    return agent_api


@pytest.fixture
def get_conversation(api):
    def get_conversation():
        [conversation] = api.list_conversations()
        return conversation

    return get_conversation


@pytest.fixture
def list_messages(api, get_conversation):
    return lambda sender="customer": api.list_messages(get_conversation()["id"], sender=sender)


@pytest.fixture
def get_message(list_messages):
    def get_message(sender="customer"):
        [message] = list_messages(sender)
        return message

    return get_message


@pytest.fixture
def list_contacts(database):
    def list_contacts():
        with database.begin() as session:
            return session.scalars(select(Contact).order_by(Contact.created_at)).all()

    return list_contacts


@pytest.fixture
def create_contact(database, team):
    def create_contact(phone, **columns):
        contact = Contact(workspace_id=team.workspace.id, phone=phone, **{"name": phone} | columns)
        with database.begin() as session:
            session.add(contact)
        return contact

    return create_contact


@pytest.fixture
def create_outbound_message(database, create_contact):
    """Stores an agent's message to the sender of text.json, without sending it."""

    def create_outbound_message(**columns):
        contact = create_contact("+12025550101")
        message = Message(
            sender=MessageSender.AGENT,
            type=MessageType.TEXT,
            body="Your bike is ready",
            delivery=DeliveryStatus.PENDING,
            **columns,
        )
        with database.begin() as session:
            conversation = lock_or_create_conversation(
                session, contact, ConversationSource.WHATSAPP
            )
            append_message(session, conversation, message)

    return create_outbound_message
