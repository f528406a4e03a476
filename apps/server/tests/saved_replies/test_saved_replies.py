import pytest

from baton.modules.saved_replies import service


def create_saved_reply(api, shortcut="hours", body="We are open until six."):
    return api.post("/saved-replies", json={"shortcut": shortcut, "body": body})


def list_saved_replies(api):
    return [(item["shortcut"], item["body"]) for item in api.get("/saved-replies").json()["items"]]


@pytest.fixture
def saved_reply_path(agent_api):
    return f"/saved-replies/{create_saved_reply(agent_api).json()['id']}"


def test_teammates_share_saved_replies_in_shortcut_order(agent_api, admin_api):
    create_saved_reply(agent_api, "thanks", "Thank you")
    create_saved_reply(agent_api, "hello", "Hi {name}")

    assert list_saved_replies(admin_api) == [("hello", "Hi {name}"), ("thanks", "Thank you")]


@pytest.mark.parametrize(
    ("shortcut", "expected_shortcut"),
    [(" /Hours ", "hours"), ("ENVI\u0301O", "envío"), ("营业时间", "营业时间")],
)
def test_shortcut_is_normalized(agent_api, shortcut, expected_shortcut):
    assert create_saved_reply(agent_api, shortcut).json()["shortcut"] == expected_shortcut


@pytest.mark.parametrize("shortcut", ["", "/", "opening hours", "a/b", "a" * 31])
def test_invalid_shortcut_is_refused(agent_api, shortcut):
    assert create_saved_reply(agent_api, shortcut).status_code == 422


def test_duplicate_shortcut_is_refused(agent_api):
    create_saved_reply(agent_api, "hours")

    assert create_saved_reply(agent_api, "/HOURS").json()["code"] == "duplicate_shortcut"


def test_saved_reply_count_is_limited(agent_api, monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_REPLY_COUNT", 1)
    create_saved_reply(agent_api, "hours")

    assert create_saved_reply(agent_api, "thanks").json()["code"] == "saved_reply_limit"


def test_update_can_keep_shortcut(agent_api, saved_reply_path):
    agent_api.put(saved_reply_path, json={"shortcut": "hours", "body": "Until five"})

    assert list_saved_replies(agent_api) == [("hours", "Until five")]


def test_delete_removes_saved_reply(agent_api, saved_reply_path):
    agent_api.delete(saved_reply_path)

    assert list_saved_replies(agent_api) == []


def test_other_workspace_lists_no_saved_reply(agent_api, other_workspace_api):
    create_saved_reply(agent_api)

    assert list_saved_replies(other_workspace_api) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_other_workspace_cannot_change_saved_reply(other_workspace_api, saved_reply_path, method):
    body = {"shortcut": "hours", "body": "Until five"}

    assert other_workspace_api.send_request(method, saved_reply_path, json=body).status_code == 404


def test_change_is_sent_to_teammates(agent_api, admin_api):
    with admin_api.connect_socket() as socket:
        create_saved_reply(agent_api)

        assert socket.receive_json() == {"type": "saved_replies.updated"}
