from contextlib import nullcontext

import pytest

from baton.modules.calls.listener import CallListener, is_listener_connected
from baton.providers.calls.interface import CallLeg, CallProviderError, LegEvent, LegStatus


@pytest.fixture
def run_listener(app, call_provider):
    def run_listener(events):
        call_provider.open_event_stream.return_value = nullcontext(events)
        CallListener(app.state.context, call_provider).listen_for_events()

    return run_listener


@pytest.fixture
def is_connected(database):
    def is_connected():
        with database.begin() as session:
            return is_listener_connected(session)

    return is_connected


def test_listener_applies_stream_events(
    call, worker, call_provider, run_listener, get_call_outcome
):
    worker.run_jobs()
    call_provider.get_leg_status.return_value = LegStatus.RINGING

    run_listener([None, LegEvent(call["provider_call_id"], CallLeg.AGENT, LegStatus.ANSWERED)])

    assert get_call_outcome() == ("agent_answered", None)


def test_listener_applies_answer_that_it_missed(
    call, worker, call_provider, run_listener, get_call_outcome
):
    worker.run_jobs()
    call_provider.get_leg_status.return_value = LegStatus.ANSWERED

    run_listener([])

    assert get_call_outcome() == ("agent_answered", None)


def test_second_listener_opens_no_stream(run_listener, call_provider):
    def run_second_listener():
        run_listener([])
        yield None

    run_listener(run_second_listener())

    assert call_provider.open_event_stream.call_count == 1


def test_next_listener_takes_over_after_first_stops(run_listener, call_provider):
    run_listener([])

    run_listener([])

    assert call_provider.open_event_stream.call_count == 2


def test_listener_is_connected_only_while_stream_is_open(run_listener, is_connected):
    observed_states = []

    def observe_then_disconnect():
        observed_states.append(is_connected())
        yield None
        raise CallProviderError

    run_listener(observe_then_disconnect())

    assert [*observed_states, is_connected()] == [True, False]
