import json
from dataclasses import replace

import pytest
import structlog
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr, TypeAdapter, ValidationError

from baton.core.logs import configure_logging, describe_exception


@pytest.fixture
def get_metric(app, client):
    settings = app.state.context.settings.model_copy(update={"metrics_token": SecretStr("scraper")})
    app.state.context = replace(app.state.context, settings=settings)

    def get_metric(name, **labels):
        text = client.get("/metrics", headers={"Authorization": "Bearer scraper"}).text
        samples = [
            sample for family in text_string_to_metric_families(text) for sample in family.samples
        ]
        [value] = [
            sample.value for sample in samples if (sample.name, sample.labels) == (name, labels)
        ]
        return value

    return get_metric


@pytest.fixture
def restore_logging():
    yield
    structlog.reset_defaults()


def test_migrated_server_is_ready(client):
    assert client.get("/health/ready").status_code == 200


def test_unwritable_media_directory_is_named_in_readiness(client, settings):
    settings.media_directory.write_text("a file, not a directory")

    response = client.get("/health/ready")

    assert (response.status_code, response.json()["details"]) == (
        503,
        {"failed_checks": ["media_directory"]},
    )


def test_metrics_are_refused_without_configured_token(client):
    assert client.get("/metrics").status_code == 401


def test_member_token_does_not_open_metrics(get_metric, admin_api):
    assert admin_api.get("/metrics").status_code == 401


def test_queue_age_is_wait_of_oldest_job(get_metric, receive_text, clock):
    receive_text()

    clock.shift(3600)

    assert get_metric("baton_queue_age_seconds", queue="assistant") >= 3600


def test_delivery_failure_is_counted_by_reason(get_metric, receive_text, whatsapp, worker):
    whatsapp.send_error_codes = [131026]
    receive_text()

    worker.run_jobs()

    assert get_metric("baton_delivery_failures_total", reason="recipient_unreachable") == 1


def test_assistant_call_is_added_to_latency_histogram(get_metric, receive_text, worker):
    receive_text()

    worker.run_jobs()

    assert get_metric("baton_assistant_latency_seconds_count") == 1


def test_request_log_has_id_of_response(client, capsys, restore_logging):
    configure_logging("info")

    response = client.get("/health")

    assert json.loads(capsys.readouterr().err)["request_id"] == response.headers["X-Request-ID"]


def test_request_log_has_route_without_query_or_token(agent_api, capsys, restore_logging):
    configure_logging("info")

    agent_api.list_conversations(search_query="cracked lid")

    entry = json.loads(capsys.readouterr().err)
    assert entry["route"] == "/conversations"
    assert entry.keys() == {
        "event",
        "level",
        "timestamp",
        "request_id",
        "method",
        "route",
        "status",
        "duration_ms",
    }


def test_exception_log_omits_input_quoted_by_library():
    with pytest.raises(ValidationError, match="cracked lid") as raised:
        TypeAdapter(int).validate_python("cracked lid")

    assert "cracked lid" not in json.dumps(describe_exception(raised.value))
