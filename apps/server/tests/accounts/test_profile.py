import pytest


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("display_name", "  Jonas L. ", "Jonas L."),
        ("callback_phone", "+1 (202) 555-0143", "+12025550143"),
        ("callback_phone", "0044 7700 900123", "+447700900123"),
        ("callback_phone", None, None),
        ("available", False, False),
        ("notify_messages", False, False),
        ("notify_assignments", False, False),
    ],
)
def test_profile_field_is_stored(agent_api, field_name, value, expected_value):
    agent_api.patch("/me", json={field_name: value})

    assert agent_api.get("/me").json()["member"][field_name] == expected_value


def test_omitted_callback_phone_is_unchanged(agent_api):
    profile = agent_api.patch("/me", json={"available": False}).json()

    assert profile["callback_phone"] == "+447700900457"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("display_name", "  "), ("callback_phone", "07700 900123"), ("role", "admin")],
)
def test_invalid_profile_field_is_named(agent_api, field_name, value):
    response = agent_api.patch("/me", json={field_name: value})

    assert list(response.json()["details"]["fields"]) == [field_name]
