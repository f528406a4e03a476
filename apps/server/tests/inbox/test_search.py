import pytest

from baton.modules.inbox import search


@pytest.fixture(params=["scan", "index"])
def store_searchable_conversation(request, monkeypatch, store_conversation):
    """Runs a test with the conversation inside the initial scan, and again beyond it."""
    monkeypatch.setattr(search, "INITIAL_SCAN_SIZE", {"scan": 200, "index": 1}[request.param])
    store_conversation("Newest", "Hello")
    return lambda name, text="Hello", age_minutes=5, **fields: store_conversation(
        name, text, age_minutes=age_minutes, **fields
    )


@pytest.mark.parametrize(
    ("phone", "search_query"),
    [
        ("+12025550143", "+1 202"),
        ("+12025550143", "(202) 555-0143"),
        ("+12025550143", "0143"),
        ("+12025550143", "001 202 555"),
        ("+12025550143", "\u202a+1 (202) 555\u20110143\u202c"),
        ("+447700900123", "07700 900123"),
        ("+447700900123", "+44 (0)7700 900123"),
    ],
)
def test_finds_phone_fragment(
    store_searchable_conversation, list_contact_names, phone, search_query
):
    store_searchable_conversation("Ana", phone=phone)
    store_searchable_conversation("Ben", phone="+13035559143")

    assert list_contact_names(search_query=search_query) == ["Ana"]


@pytest.mark.parametrize(
    ("text", "search_query", "expected_match"),
    [
        ("Un CAFÉ noir", "cafe", "CAFÉ"),
        ("Un cafe\u0301 noir", "café", "cafe\u0301"),
        ("Große Straße 5", "strasse", "Straße"),
        ("请问有绿茶吗", "绿茶", "绿茶"),
        ("مَرْحَبًا بك", "مرحبا", "مَرْحَبًا"),
        ("🙌 first\n\nsecond", "first second", "first second"),
        ("Is it 50% off?", "50%", "50%"),
        ("Size XL please", "xl", "XL"),
    ],
)
def test_highlights_original_message_text(
    store_searchable_conversation, agent_api, text, search_query, expected_match
):
    store_searchable_conversation("Ana", text)

    [conversation] = agent_api.list_conversations(search_query=search_query)

    assert conversation["search_match"]["snippet"]["match"] == expected_match


@pytest.mark.parametrize("search_query", ["%", "hel_o", "hel%o", "hello\\"])
def test_like_metacharacters_are_literal(
    store_searchable_conversation, list_contact_names, search_query
):
    store_searchable_conversation("Ana", "Hello")

    assert list_contact_names(search_query=search_query) == []


def test_name_match_takes_precedence_over_message(store_searchable_conversation, agent_api):
    store_searchable_conversation("Ana José Lima", "This is José")

    [conversation] = agent_api.list_conversations(search_query="jose")

    assert conversation["search_match"] == {
        "field": "name",
        "snippet": {"prefix": "Ana ", "match": "José", "suffix": " Lima"},
        "message_id": None,
    }


def test_filters_apply_to_search(store_searchable_conversation, list_contact_names):
    store_searchable_conversation("Ana", "A refund please", status="closed")
    store_searchable_conversation("Ben", "A refund please", status="open")

    assert list_contact_names(search_query="refund", status="open") == ["Ben"]


def test_cursor_continues_search(store_searchable_conversation, list_contact_names, agent_api):
    store_searchable_conversation("Ana", "A refund please", age_minutes=1)
    store_searchable_conversation("Ben", "A refund please", age_minutes=2)
    store_searchable_conversation("Cai", "A refund please", age_minutes=3)

    page = agent_api.get("/conversations", params={"search_query": "refund", "limit": 1}).json()

    assert list_contact_names(search_query="refund", cursor=page["next_cursor"]) == ["Ben", "Cai"]


def test_two_letter_term_continues_after_scan_limit(
    monkeypatch, store_conversation, list_contact_names, agent_api
):
    monkeypatch.setattr(search, "INITIAL_SCAN_SIZE", 1)
    monkeypatch.setattr(search, "MAX_SCAN_SIZE", 2)
    store_conversation("Ana", "Size XL please")
    store_conversation("Ben")
    store_conversation("Cai")

    page = agent_api.get("/conversations", params={"search_query": "xl"}).json()

    later_names = list_contact_names(search_query="xl", cursor=page["next_cursor"])
    assert (page["items"], later_names) == ([], ["Ana"])


def test_term_with_too_many_index_matches_loses_no_result(
    monkeypatch, store_searchable_conversation, list_contact_names
):
    monkeypatch.setattr(search, "MAX_INDEX_MATCH_COUNT", 1)
    store_searchable_conversation("Ana", "A refund please", age_minutes=1)
    store_searchable_conversation("Ben", "A refund please", age_minutes=2)
    store_searchable_conversation("Cai", "A refund please", age_minutes=3)

    assert list_contact_names(search_query="refund") == ["Ana", "Ben", "Cai"]


def test_result_names_newest_matching_message(agent_api, receive_text):
    receive_text("A refund please")
    conversation_id = receive_text("Where is my refund?")
    message_id = agent_api.get_conversation(conversation_id)["last_customer_message_id"]
    receive_text("Hello?")

    [conversation] = agent_api.list_conversations(search_query="refund")

    assert conversation["search_match"]["message_id"] == message_id


def test_snippet_starts_shortly_before_match(store_conversation, agent_api):
    store_conversation("Ana", "I ordered a travel mug last week and would like a refund")

    [conversation] = agent_api.list_conversations(search_query="refund")

    assert conversation["search_match"]["snippet"]["prefix"] == "…and would like a "


def test_system_events_are_not_searched(human_conversation_id, list_contact_names):
    assert list_contact_names(search_query="took over") == []


def test_search_excludes_other_workspace(store_conversation, other_workspace_api):
    store_conversation("Ana")

    assert other_workspace_api.list_conversations(search_query="ana") == []
