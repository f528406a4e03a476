import pytest


@pytest.fixture
def open_conversation(agent_api, worker):
    """Marks the newest customer message as read, and returns its WhatsApp id."""

    def open_conversation(conversation_id, api=agent_api):
        message = api.list_messages(conversation_id, sender="customer")[-1]
        api.post(f"/conversations/{conversation_id}/read", json={"message_id": message["id"]})
        worker.run_jobs()
        return message["external_id"]

    return open_conversation


def test_opening_in_human_mode_sends_receipt(open_conversation, human_conversation_id, whatsapp):
    external_id = open_conversation(human_conversation_id)

    assert whatsapp.read_message_ids == [external_id]


def test_opening_in_bot_mode_sends_no_receipt(open_conversation, receive_text, whatsapp):
    open_conversation(receive_text())

    assert whatsapp.read_message_ids == []


def test_taking_over_displayed_conversation_sends_receipt(
    open_conversation, receive_text, agent_api, worker, whatsapp
):
    conversation_id = receive_text()
    external_id = open_conversation(conversation_id)

    agent_api.post(f"/conversations/{conversation_id}/take-over")
    worker.run_jobs()

    assert whatsapp.read_message_ids == [external_id]


def test_taking_over_unopened_conversation_sends_no_receipt(
    human_conversation_id, worker, whatsapp
):
    worker.run_jobs()

    assert whatsapp.read_message_ids == []


def test_second_reader_sends_no_second_receipt(
    open_conversation, human_conversation_id, admin_api, whatsapp
):
    external_id = open_conversation(human_conversation_id)

    open_conversation(human_conversation_id, admin_api)

    assert whatsapp.read_message_ids == [external_id]


def test_receipt_is_not_outbound_message(open_conversation, human_conversation_id, simulator):
    open_conversation(human_conversation_id)

    assert simulator.get("/whatsapp/outbound-messages").json() == []
