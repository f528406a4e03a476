from datetime import timedelta

import pytest


@pytest.fixture
def advance_time(worker, clock):
    def advance_time(**duration):
        worker.run_jobs()
        clock.shift(timedelta(**duration))
        worker.run_periodic_jobs()

    return advance_time


def test_default_settings_run_no_automation(
    human_conversation_id, advance_time, list_automation_events
):
    advance_time(hours=23)

    assert list_automation_events(human_conversation_id) == []


def test_no_reminder_before_delay(
    update_automations, human_conversation_id, advance_time, list_automation_events
):
    update_automations(reminder_enabled=True, reminder_minutes=15)

    advance_time(minutes=14)

    assert list_automation_events(human_conversation_id) == []


def test_assignee_then_admins_are_reminded_once(
    update_automations, human_conversation_id, advance_time, list_pushes
):
    update_automations(reminder_enabled=True, reminder_minutes=15)

    advance_time(minutes=16)
    advance_time(minutes=16)
    advance_time(minutes=16)

    assert [push["token"] for push in list_pushes()] == ["agent@example.com", "admin@example.com"]


def test_new_wait_gets_new_reminder(
    update_automations,
    agent_api,
    human_conversation_id,
    receive_text,
    advance_time,
    list_automation_events,
):
    update_automations(reminder_enabled=True, reminder_minutes=15)
    advance_time(minutes=16)
    agent_api.send_message(human_conversation_id, "Until six")
    receive_text("And on Sunday?")

    advance_time(minutes=16)

    assert list_automation_events(human_conversation_id) == ["Reminder sent to Jonas Lind"] * 2


def test_reply_cancels_reminder_and_warning(
    update_automations, agent_api, human_conversation_id, advance_time, list_automation_events
):
    update_automations(reminder_enabled=True, window_warning_enabled=True)
    agent_api.send_message(human_conversation_id, "Until six")

    advance_time(hours=23)

    assert list_automation_events(human_conversation_id) == []


@pytest.mark.parametrize(("hours", "expected_count"), [(21, 0), (22.1, 1), (25, 0)])
def test_window_warning_runs_once_in_last_two_hours(
    update_automations,
    human_conversation_id,
    advance_time,
    list_automation_events,
    hours,
    expected_count,
):
    update_automations(window_warning_enabled=True)

    advance_time(hours=hours)
    advance_time(minutes=30)

    assert len(list_automation_events(human_conversation_id)) == expected_count


@pytest.mark.parametrize(
    ("text", "idle_hours", "expected_status"),
    [
        ("When are you open?", 3, "open"),
        ("When are you open?", 5, "closed"),
        ("I want to talk to a person", 5, "open"),
    ],
)
def test_only_idle_answered_conversation_is_closed(
    update_automations, agent_api, receive_text, advance_time, text, idle_hours, expected_status
):
    update_automations(idle_close_enabled=True, idle_close_hours=4)
    conversation_id = receive_text(text)

    advance_time(hours=idle_hours)

    assert agent_api.get_conversation(conversation_id)["status"] == expected_status
