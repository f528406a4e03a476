from datetime import timedelta

import pytest

from baton.providers.calls.interface import CallProviderError


@pytest.fixture
def list_provider_requests(call_provider):
    return lambda: [name for name, _, _ in call_provider.method_calls]


@pytest.fixture
def connected_call(call, report_leg_status):
    report_leg_status("agent", "answered")
    report_leg_status("customer", "answered")
    return call


def test_agent_is_dialed_before_customer(connected_call, list_provider_requests):
    assert list_provider_requests() == ["dial_agent", "dial_customer", "bridge_call"]


@pytest.mark.parametrize(
    ("leg", "status"),
    [
        ("agent", "ringing"),
        ("agent", "busy"),
        ("agent", "unreachable"),
        ("agent", "ended"),
        ("customer", "answered"),
    ],
)
def test_customer_is_not_dialed_unless_agent_answered(
    report_leg_status, call_provider, leg, status
):
    report_leg_status(leg, status)

    call_provider.dial_customer.assert_not_called()


def test_customer_is_not_dialed_when_agent_answers_after_timeout(
    call, worker, clock, report_leg_status, call_provider
):
    worker.run_jobs()
    clock.shift(31)

    report_leg_status("agent", "answered")

    call_provider.dial_customer.assert_not_called()


def test_repeated_answers_cause_no_further_request(
    connected_call, report_leg_status, list_provider_requests
):
    report_leg_status("agent", "answered")
    report_leg_status("customer", "answered")

    assert list_provider_requests() == ["dial_agent", "dial_customer", "bridge_call"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_outcome"),
    [(25, ("dialing_agent", None)), (31, ("failed", "agent_no_answer"))],
)
def test_stored_timeout_fails_call_without_provider_event(
    get_call_outcome, worker, clock, elapsed_seconds, expected_outcome
):
    worker.run_jobs()

    clock.shift(elapsed_seconds)
    worker.run_jobs()

    assert get_call_outcome() == expected_outcome


def test_customer_has_own_timeout(report_leg_status, get_call_outcome, worker, clock):
    clock.shift(20)
    report_leg_status("agent", "answered")

    clock.shift(20)
    worker.run_jobs()

    assert get_call_outcome() == ("dialing_customer", None)


def test_connected_call_has_no_timeout(connected_call, get_call_outcome, worker, clock):
    clock.shift(timedelta(hours=1))

    worker.run_jobs()

    assert get_call_outcome() == ("connected", None)


def test_overdue_call_is_not_dialed_after_outage(call, worker, clock, call_provider):
    clock.shift(timedelta(minutes=10))

    worker.run_jobs()

    call_provider.dial_agent.assert_not_called()


def test_interrupted_dial_is_not_repeated(call, worker, clock, call_provider):
    call_provider.dial_agent.side_effect = SystemExit
    with pytest.raises(SystemExit):
        worker.run_jobs()

    clock.shift(25)
    worker.run_jobs()

    assert call_provider.dial_agent.call_count == 1


def test_failed_dial_is_hung_up_and_not_retried(
    call, worker, call_provider, list_provider_requests
):
    call_provider.dial_agent.side_effect = CallProviderError

    worker.run_jobs()

    assert list_provider_requests() == ["dial_agent", "end_call"]


def test_failed_bridge_fails_call(report_leg_status, call_provider, get_call_outcome):
    call_provider.bridge_call.side_effect = CallProviderError
    report_leg_status("agent", "answered")

    report_leg_status("customer", "answered")

    assert get_call_outcome() == ("failed", "provider_error")


def test_failed_hang_up_is_retried(report_leg_status, call_provider, worker, clock):
    call_provider.end_call.side_effect = [CallProviderError, None]
    report_leg_status("agent", "busy")

    clock.shift(1)
    worker.run_jobs()

    assert call_provider.end_call.call_count == 2


def test_completed_call_leaves_one_event_with_duration(
    agent_api, connected_call, report_leg_status, clock
):
    clock.move_to(agent_api.get(f"/calls/{connected_call['id']}").json()["connected_at"], False)
    clock.shift(125)

    report_leg_status("customer", "ended")
    report_leg_status("agent", "ended")

    assert agent_api.list_message_bodies(connected_call["conversation_id"], event_kind="call") == [
        "Jonas Lind called and talked for 2 min 5 s"
    ]


def test_failed_call_leaves_event_with_outcome(agent_api, call, report_leg_status):
    report_leg_status("agent", "answered")

    report_leg_status("customer", "busy")

    assert agent_api.list_message_bodies(call["conversation_id"], event_kind="call") == [
        "Jonas Lind called: the line was busy"
    ]
