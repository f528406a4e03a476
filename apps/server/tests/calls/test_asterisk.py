import pytest
from pydantic import ValidationError

from baton.core.settings import Settings
from baton.modules.calls.listener import CallListener, handle_leg_event
from baton.providers.calls.asterisk_events import parse_leg_event
from baton.providers.calls.interface import CallProviderError

EXPECTED_OUTCOMES = {
    "connected-customer-hangup": ("completed", None),
    "agent-no-answer": ("failed", "agent_no_answer"),
    "agent-rejects": ("failed", "agent_no_answer"),
    "agent-busy": ("failed", "agent_busy"),
    "agent-congestion": ("failed", "agent_unreachable"),
    "customer-busy": ("failed", "customer_busy"),
    "customer-no-answer": ("failed", "customer_no_answer"),
    "agent-hangup-while-customer-rings": ("failed", "cancelled"),
}


@pytest.fixture
def call_provider(create_asterisk_provider, replace_providers):
    provider = create_asterisk_provider()
    replace_providers(call_provider=provider)
    return provider


@pytest.fixture
def replay_trace(asterisk, call, database, worker):
    def replay_trace(name):
        asterisk.load_trace(name, call["provider_call_id"])
        worker.run_jobs()
        for event in filter(None, map(parse_leg_event, asterisk.list_frames())):
            handle_leg_event(database, event)
            worker.run_jobs()

    return replay_trace


@pytest.mark.parametrize(("trace_name", "expected_outcome"), EXPECTED_OUTCOMES.items())
def test_trace_ends_with_its_outcome(replay_trace, get_call_outcome, trace_name, expected_outcome):
    replay_trace(trace_name)

    assert get_call_outcome() == expected_outcome


@pytest.mark.parametrize("trace_name", EXPECTED_OUTCOMES)
def test_adapter_dials_and_bridges_only_as_recorded(replay_trace, asterisk, trace_name):
    replay_trace(trace_name)

    assert asterisk.list_received_requests("POST") == asterisk.list_recorded_requests("POST")


@pytest.mark.parametrize("trace_name", EXPECTED_OUTCOMES)
def test_every_ending_deletes_both_legs_and_bridge(replay_trace, asterisk, call, trace_name):
    replay_trace(trace_name)

    assert asterisk.list_received_requests("DELETE")[-3:] == [
        f"DELETE /ari/channels/{call['provider_call_id']}-agent",
        f"DELETE /ari/channels/{call['provider_call_id']}-customer",
        f"DELETE /ari/bridges/{call['provider_call_id']}-bridge",
    ]


def test_endpoints_are_agent_phone_then_contact_phone(replay_trace, asterisk):
    replay_trace("connected-customer-hangup")

    endpoints = [request.url.params.get("endpoint") for request in asterisk.requests]
    assert list(filter(None, endpoints)) == [
        "Local/+447700900457@outbound/n",
        "Local/+447700900123@outbound/n",
    ]


def test_events_after_cancel_keep_call_cancelled(
    agent_api, asterisk, call, worker, replay_trace, get_call_outcome
):
    asterisk.load_trace("cancel-while-dialing-agent", call["provider_call_id"])
    worker.run_jobs()
    agent_api.post(f"/calls/{call['id']}/end")

    replay_trace("cancel-while-dialing-agent")

    assert get_call_outcome() == ("failed", "cancelled")


def test_rejected_credentials_fail_call(
    call, create_asterisk_provider, replace_providers, replay_trace, get_call_outcome
):
    replace_providers(call_provider=create_asterisk_provider(password="wrong"))

    replay_trace("agent-no-answer")

    assert get_call_outcome() == ("failed", "provider_error")


def test_reconnect_completes_call_that_ended_during_gap(
    app, call_provider, replay_trace, get_call_outcome
):
    replay_trace("websocket-reconnect-during-call")

    CallListener(app.state.context, call_provider).listen_for_events()

    assert get_call_outcome() == ("completed", None)


def test_stream_yields_leg_events_from_socket(asterisk, call_provider):
    asterisk.load_trace("agent-busy", "baton-1")
    asterisk.socket_frames = asterisk.list_frames()

    with call_provider.open_event_stream() as events:
        event = next(filter(None, events))

    assert (event.provider_call_id, event.leg, event.status) == ("baton-1", "agent", "busy")


def test_replaced_application_ends_stream(asterisk, call_provider):
    asterisk.load_trace("second-websocket-same-app", "baton-1")
    asterisk.socket_frames = asterisk.list_frames()

    with (
        pytest.raises(CallProviderError, match="same ARI application"),
        call_provider.open_event_stream() as events,
    ):
        list(events)


def test_wrong_password_fails_stream_handshake(create_asterisk_provider):
    provider = create_asterisk_provider(password="wrong")

    with pytest.raises(CallProviderError, match="401"), provider.open_event_stream():
        pass


def test_phone_outside_e164_is_not_dialed(call_provider):
    with pytest.raises(CallProviderError, match="not dialable"):
        call_provider.dial_agent("baton-1", "100@internal")


def test_asterisk_url_requires_other_asterisk_settings(settings):
    fields = settings.model_dump(exclude_unset=True)

    with pytest.raises(ValidationError, match="also requires ASTERISK_PASSWORD"):
        Settings(**fields, asterisk_url="http://127.0.0.1:8088/ari")
