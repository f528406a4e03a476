import pytest


@pytest.fixture
def whatsapp_contact_path(get_contact_path, receive_text):
    return get_contact_path(receive_text(name="Priya Nair", phone="+447700900123"))


@pytest.fixture
def web_contact_path(get_contact_path, store_conversation):
    return get_contact_path(store_conversation("Hana Kim"))


def test_update_changes_only_given_fields(agent_api, whatsapp_contact_path):
    original_contact = agent_api.get(whatsapp_contact_path).json()

    agent_api.patch(whatsapp_contact_path, json={"notes": "Wholesale"})

    assert agent_api.get(whatsapp_contact_path).json() == original_contact | {"notes": "Wholesale"}


def test_edited_name_is_searchable(agent_api, whatsapp_contact_path, list_contact_names):
    agent_api.patch(whatsapp_contact_path, json={"name": "Priya Menon"})

    assert list_contact_names(search_query="menon") == ["Priya Menon"]


def test_profile_name_does_not_overwrite_edited_name(
    agent_api, whatsapp_contact_path, receive_text
):
    agent_api.patch(whatsapp_contact_path, json={"name": "Priya Menon"})

    receive_text(name="Pri", phone="+447700900123")

    assert agent_api.get(whatsapp_contact_path).json()["name"] == "Priya Menon"


@pytest.mark.parametrize(
    ("phone", "expected_phone"), [("0044 (7700) 900-555", "+447700900555"), (None, None)]
)
def test_web_contact_phone_is_editable(agent_api, web_contact_path, phone, expected_phone):
    agent_api.patch(web_contact_path, json={"phone": "+12025550143"})

    assert (
        agent_api.patch(web_contact_path, json={"phone": phone}).json()["phone"] == expected_phone
    )


def test_web_contact_stays_separate_from_whatsapp_contact_with_same_phone(
    agent_api, whatsapp_contact_path, web_contact_path, list_contact_names
):
    agent_api.patch(web_contact_path, json={"phone": "+447700900123"})

    assert list_contact_names(search_query="900123") == ["Hana Kim", "Priya Nair"]


def test_whatsapp_contact_phone_is_read_only(agent_api, whatsapp_contact_path):
    response = agent_api.patch(whatsapp_contact_path, json={"phone": "+12025550143"})

    assert response.json()["details"]["fields"] == {"phone": "frozen_field"}


@pytest.mark.parametrize("update", [{"name": "  "}, {"notes": "x" * 5001}, {"phone": "555 0143"}])
def test_invalid_value_names_its_field(agent_api, web_contact_path, update):
    response = agent_api.patch(web_contact_path, json=update)

    assert response.json()["details"]["fields"].keys() == update.keys()


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("PATCH", ""), ("GET", "/conversation-periods")]
)
def test_other_workspace_gets_404(other_workspace_api, web_contact_path, method, path):
    response = other_workspace_api.send_request(method, web_contact_path + path, json={})

    assert response.status_code == 404
