from unittest.mock import Mock

import httpx2
import pytest

from baton.models.message_codes import DeliveryFailure
from baton.modules.whatsapp.error_codes import get_rejection_failure
from baton.providers.whatsapp.cloud_api import CloudApiClient
from baton.providers.whatsapp.error_codes import ERROR_CODES_BY_CAUSE
from baton.providers.whatsapp.interface import (
    OutboundMessage,
    WhatsAppCredentials,
    WhatsAppOutcomeUnknownError,
    WhatsAppRejectedError,
)


def build_error_response(status_code, code, **fields):
    return httpx2.Response(status_code, json={"error": {"code": code, **fields}})


def send_text(outcome):
    """`outcome` is the response to return or the exception to raise."""
    http_client = httpx2.Client(transport=httpx2.MockTransport(Mock(side_effect=[outcome])))
    message = OutboundMessage("message-id", "+447700900123", None, "text", {"body": "Hello"})
    client = CloudApiClient(http_client, "https://graph.test")
    client.send_message(WhatsAppCredentials("1", "2", "token"), message)


@pytest.mark.parametrize(
    ("outcome", "expected_failure"),
    [
        (build_error_response(400, 130429), "rate_limited"),
        (build_error_response(400, 131056), "rate_limited"),
        (build_error_response(503, 2), "provider_unavailable"),
        (build_error_response(500, 131000), "provider_unavailable"),
        (build_error_response(429, 999999), "unknown"),
        (build_error_response(500, 999999, is_transient=True), "unknown"),
        (httpx2.Response(429, text="Too Many Requests"), "provider_unavailable"),
        (httpx2.ConnectError("refused"), "provider_unavailable"),
        (httpx2.ConnectTimeout("timed out"), "provider_unavailable"),
    ],
)
def test_temporary_rejection_is_retryable(outcome, expected_failure):
    with pytest.raises(WhatsAppRejectedError) as raised:
        send_text(outcome)

    assert raised.value.is_retryable
    assert get_rejection_failure(raised.value) == expected_failure


@pytest.mark.parametrize(
    ("outcome", "expected_failure"),
    [
        (build_error_response(401, 0), "channel_disconnected"),
        (build_error_response(401, 190, is_transient=True), "channel_disconnected"),
        (build_error_response(500, 3), "channel_disconnected"),
        (build_error_response(403, 250), "channel_disconnected"),
        (build_error_response(500, 131045), "number_not_registered"),
        (build_error_response(400, 131047, error_data="details"), "window_closed"),
        (build_error_response(404, 132001), "template_unavailable"),
        (build_error_response(400, 100), "unknown"),
        (build_error_response(400, 999999), "unknown"),
        (httpx2.Response(403, text="<html>Forbidden</html>"), "unknown"),
    ],
)
def test_permanent_rejection_is_not_retryable(outcome, expected_failure):
    with pytest.raises(WhatsAppRejectedError) as raised:
        send_text(outcome)

    assert not raised.value.is_retryable
    assert get_rejection_failure(raised.value) == expected_failure


@pytest.mark.parametrize(
    "outcome",
    [
        build_error_response(500, 999999),
        httpx2.Response(502, text="Bad Gateway"),
        httpx2.Response(200, json={"messages": []}),
        httpx2.ReadTimeout("timed out"),
        httpx2.RemoteProtocolError("connection closed"),
    ],
)
def test_ambiguous_result_is_unknown_outcome(outcome):
    with pytest.raises(WhatsAppOutcomeUnknownError):
        send_text(outcome)


def test_every_cause_is_delivery_failure():
    assert set(ERROR_CODES_BY_CAUSE) <= set(DeliveryFailure)
