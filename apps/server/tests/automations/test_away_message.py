from datetime import datetime

import pytest


@pytest.fixture
def receive_text_at(admin_api, update_automations, receive_text, worker, clock):
    """Business hours are 9:00 to 17:00 on weekdays, in London. Summer time starts on 2027-03-28."""
    admin_api.patch("/workspace", json={"handoff_notice": ""})
    update_automations(away_message_enabled=True, away_message="Closed", time_zone="Europe/London")

    def receive_text_at(timestamp, text="I want to talk to a person"):
        clock.move_to(datetime.fromisoformat(timestamp))
        receive_text(text)
        worker.run_jobs()

    return receive_text_at


def test_away_message_is_sent_once_in_weekend_with_clock_change(receive_text_at, list_sent_texts):
    receive_text_at("2027-03-27T12:00Z")
    receive_text_at("2027-03-29T07:30Z")

    assert list_sent_texts() == ["Closed"]


def test_away_message_is_sent_again_in_next_closed_period(receive_text_at, list_sent_texts):
    receive_text_at("2027-03-27T12:00Z")
    receive_text_at("2027-03-29T16:30Z")

    assert list_sent_texts() == ["Closed", "Closed"]


def test_no_away_message_in_business_hours(receive_text_at, list_sent_texts):
    receive_text_at("2027-03-29T08:30Z")

    assert list_sent_texts() == []


def test_no_away_message_when_assistant_answers(receive_text_at, list_sent_texts):
    receive_text_at("2027-03-27T12:00Z", "Do you sell decaf beans?")

    assert list_sent_texts() == ["Yes. Our Colombian decaf comes in 250 g and 1 kg bags."]
