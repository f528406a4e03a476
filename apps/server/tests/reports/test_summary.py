from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete

from baton.core.clock import get_current_time
from baton.models.conversation_period import ConversationPeriod


def get_summary(api, **query):
    return api.get("/reports/summary", params={"period_days": 7} | query).raise_for_status().json()


def count_team_periods(summary):
    return {
        datetime.fromisoformat(interval["starts_at"]): interval["team_count"]
        for interval in summary["intervals"]
    }


@pytest.fixture
def create_closed_period(database, team, receive_text):
    conversation_id = receive_text()
    with database.begin() as session:
        session.execute(delete(ConversationPeriod))

    def create_closed_period(member=team.agent, reply_seconds=1, close_seconds=1, opened_at=None):
        opened_at = opened_at or get_current_time() - timedelta(days=1)
        period = ConversationPeriod(
            workspace_id=team.workspace.id,
            conversation_id=conversation_id,
            opened_at=opened_at,
            first_agent_needed_at=opened_at + timedelta(seconds=5),
            first_agent_reply_at=opened_at + timedelta(seconds=5 + reply_seconds),
            first_agent_reply_member_id=member.id,
            closed_at=opened_at + timedelta(seconds=close_seconds),
            closed_by_member_id=member.id,
        )
        with database.begin() as session:
            session.add(period)

    return create_closed_period


def test_workspace_without_conversations_has_no_share_or_median(
    other_workspace_api, create_closed_period
):
    create_closed_period()

    summary = get_summary(other_workspace_api)

    assert (summary["assistant_share"], summary["median_first_reply_seconds"]) == (None, None)


def test_assistant_share_excludes_handoffs(admin_api, receive_text, worker):
    receive_text("When are you open?", phone="+447700900001")
    receive_text("When are you open?", phone="+447700900002")
    receive_text("I want to talk to a person", phone="+447700900002")

    worker.run_jobs()

    assert get_summary(admin_api)["assistant_share"] == 0.5


def test_reopened_conversation_counts_again(admin_api, receive_text):
    admin_api.update_conversation(receive_text(), status="closed")

    receive_text("One more question")

    assert get_summary(admin_api)["conversation_count"] == 2


def test_message_that_opens_conversation_is_not_first_reply(admin_api, receive_text):
    conversation_id = receive_text()
    admin_api.update_conversation(conversation_id, status="closed")

    admin_api.send_message(conversation_id, "Your order is ready")

    assert get_summary(admin_api)["median_first_reply_seconds"] is None


def test_reply_to_customer_is_first_reply(admin_api, human_conversation_id):
    admin_api.send_message(human_conversation_id, "Until six")

    assert get_summary(admin_api)["median_first_reply_seconds"] > 0


def test_durations_are_medians(admin_api, create_closed_period):
    create_closed_period(reply_seconds=60, close_seconds=600)
    create_closed_period(reply_seconds=120, close_seconds=900)
    create_closed_period(reply_seconds=6000, close_seconds=9000)

    summary = get_summary(admin_api)

    assert (summary["median_first_reply_seconds"], summary["median_time_to_close_seconds"]) == (
        120,
        900,
    )


def test_member_rows_have_own_metrics(admin_api, team, create_closed_period):
    create_closed_period(team.second_agent, reply_seconds=60)
    create_closed_period(team.second_agent, reply_seconds=120)
    create_closed_period(team.agent, reply_seconds=30)

    rows = [
        (row["display_name"], row["closed_count"], row["median_first_reply_seconds"])
        for row in get_summary(admin_api)["members"]
    ]

    assert rows == [("Sofia Rossi", 2, 90), ("Jonas Lind", 1, 30), ("Maya Okafor", 0, None)]


def test_days_follow_local_midnight_across_clock_change(
    team, sign_in_member, create_closed_period, clock
):
    clock.move_to(datetime.fromisoformat("2027-03-29T12:00Z"))
    create_closed_period(opened_at=datetime.fromisoformat("2027-03-26T23:30Z"))
    create_closed_period(opened_at=datetime.fromisoformat("2027-03-27T23:30Z"))
    create_closed_period(opened_at=datetime.fromisoformat("2027-03-28T23:30Z"))

    summary = get_summary(sign_in_member(team.admin), period_days=3, time_zone="Europe/London")

    assert count_team_periods(summary) == {
        datetime.fromisoformat("2027-03-27T00:00Z"): 1,
        datetime.fromisoformat("2027-03-28T00:00Z"): 0,
        datetime.fromisoformat("2027-03-29T00:00+01:00"): 1,
    }


def test_today_is_counted_by_local_hour(team, sign_in_member, create_closed_period, clock):
    clock.move_to(datetime.fromisoformat("2027-03-29T18:00+05:30"))
    create_closed_period(opened_at=datetime.fromisoformat("2027-03-29T09:05+05:30"))
    create_closed_period(opened_at=datetime.fromisoformat("2027-03-29T09:55+05:30"))

    summary = get_summary(sign_in_member(team.admin), period_days=1, time_zone="Asia/Kolkata")

    assert count_team_periods(summary)[datetime.fromisoformat("2027-03-29T09:00+05:30")] == 2


@pytest.mark.parametrize(
    ("date", "expected_hour_count"), [("2027-03-28", 23), ("2027-03-29", 24), ("2027-10-31", 25)]
)
def test_today_has_one_interval_per_hour(team, sign_in_member, clock, date, expected_hour_count):
    clock.move_to(datetime.fromisoformat(f"{date}T12:00Z"))

    summary = get_summary(sign_in_member(team.admin), period_days=1, time_zone="Europe/London")

    assert len(summary["intervals"]) == expected_hour_count
