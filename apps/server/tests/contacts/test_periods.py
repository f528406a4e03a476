def list_periods(api, contact_path, **query):
    page = api.get(f"{contact_path}/conversation-periods", params=query).raise_for_status().json()
    return [(period["first_message_preview"], period["status"]) for period in page["items"]]


def test_each_period_shows_its_first_customer_message(agent_api, get_contact_path, receive_text):
    conversation_id = receive_text("Do you sell decaf?")
    receive_text("Whole beans")
    agent_api.update_conversation(conversation_id, status="closed")
    agent_api.send_message(conversation_id, "How was your order?")
    receive_text("The lid is cracked")

    assert list_periods(agent_api, get_contact_path(conversation_id)) == [
        ("The lid is cracked", "in_progress"),
        ("Do you sell decaf?", "closed"),
    ]


def test_period_without_customer_message_shows_first_reply(
    agent_api, get_contact_path, receive_text
):
    conversation_id = receive_text()
    agent_api.update_conversation(conversation_id, status="closed")
    agent_api.send_message(conversation_id, "How was your order?")

    assert list_periods(agent_api, get_contact_path(conversation_id), limit=1) == [
        ("How was your order?", "in_progress")
    ]


def test_cursor_continues_with_older_periods(agent_api, get_contact_path, receive_text):
    conversation_id = receive_text("Do you sell decaf?")
    agent_api.update_conversation(conversation_id, status="closed")
    contact_path = get_contact_path(receive_text("The lid is cracked"))

    page = agent_api.get(f"{contact_path}/conversation-periods", params={"limit": 1}).json()

    assert list_periods(agent_api, contact_path, cursor=page["next_cursor"]) == [
        ("Do you sell decaf?", "closed")
    ]
