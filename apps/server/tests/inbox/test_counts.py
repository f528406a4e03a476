def get_counts(api):
    counts = api.get("/inbox/counts").raise_for_status().json()
    return {
        "unread": counts["unread_conversation_count"],
        "waiting": counts["awaiting_reply_count"],
    }


def test_counts_unread_and_waiting_conversations(agent_api, store_conversation):
    store_conversation("Ana", mode="bot")
    store_conversation("Ben", mode="human")
    store_conversation("Cai", mode="human", status="closed")

    assert get_counts(agent_api) == {"unread": 2, "waiting": 1}


def test_reading_lowers_only_the_readers_count(admin_api, agent_api, store_conversation):
    conversation_id = store_conversation("Ana")
    message_id = agent_api.get_conversation(conversation_id)["last_customer_message_id"]

    agent_api.post(f"/conversations/{conversation_id}/read", json={"message_id": message_id})

    assert (get_counts(agent_api)["unread"], get_counts(admin_api)["unread"]) == (0, 1)


def test_counts_exclude_other_workspace(other_workspace_api, store_conversation):
    store_conversation("Ana", mode="human")

    assert get_counts(other_workspace_api) == {"unread": 0, "waiting": 0}
