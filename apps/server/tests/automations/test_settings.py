import pytest


def test_every_automation_is_off_by_default(admin_api):
    automations = admin_api.get("/automations").json()

    assert {value for name, value in automations.items() if name.endswith("_enabled")} == {False}


def test_saved_settings_are_returned(admin_api, update_automations):
    update_automations(reminder_minutes=30, time_zone="Europe/Lisbon")

    automations = admin_api.get("/automations").json()

    assert (automations["reminder_minutes"], automations["time_zone"]) == (30, "Europe/Lisbon")


@pytest.mark.parametrize(
    "changes", [{"time_zone": "Europe/Bristol"}, {"business_hours": []}, {"reminder_minutes": 0}]
)
def test_invalid_setting_is_named(update_automations, changes):
    assert update_automations(**changes).json()["details"]["fields"].keys() == changes.keys()
