def list_names(page):
    return [conversation["contact"]["name"] for conversation in page["items"]]


def test_pages_follow_newest_activity(agent_api, receive_text):
    receive_text(phone="+447700900001", name="Ana")
    receive_text(phone="+447700900002", name="Ben")
    receive_text(phone="+447700900003", name="Cai")
    receive_text(phone="+447700900001", name="Ana")

    first_page = agent_api.get("/conversations", params={"limit": 2}).json()
    second_page = agent_api.get(
        "/conversations", params={"cursor": first_page["next_cursor"]}
    ).json()

    assert (list_names(first_page), list_names(second_page)) == (["Ana", "Cai"], ["Ben"])


def test_list_excludes_other_workspace(other_workspace_api, receive_text):
    receive_text()

    assert other_workspace_api.list_conversations() == []


def test_malformed_cursor_returns_422(agent_api):
    assert agent_api.get("/conversations", params={"cursor": "é"}).status_code == 422
