from dataclasses import replace

import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr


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


def test_metrics_are_refused_without_configured_token(client):
    assert client.get("/metrics").status_code == 401


def test_member_token_is_refused_for_metrics(get_metric, admin_api):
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
