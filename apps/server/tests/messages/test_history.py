def test_history_pages_follow_arrival_order(agent_api, receive_text):
    receive_text("first")
    receive_text("second", age_seconds=3600)
    path = f"/conversations/{receive_text('third')}/messages"

    first_page = agent_api.get(path, params={"limit": 2}).json()
    second_page = agent_api.get(path, params={"cursor": first_page["next_cursor"]}).json()

    bodies = [message["body"] for message in first_page["items"] + second_page["items"]]
    assert bodies == ["third", "second", "first"]
