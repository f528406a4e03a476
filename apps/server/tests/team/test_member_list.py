def test_members_list_counts_conversations_that_are_not_closed(agent_api, store_conversation, team):
    store_conversation("Ana", status="open", assignee=team.agent)
    store_conversation("Ben", status="in_progress", assignee=team.agent)
    store_conversation("Cai", status="closed", assignee=team.admin)

    members = agent_api.get("/members").json()["items"]

    assert {member["display_name"]: member["open_conversation_count"] for member in members} == {
        "Jonas Lind": 2,
        "Maya Okafor": 0,
        "Sofia Rossi": 0,
    }
