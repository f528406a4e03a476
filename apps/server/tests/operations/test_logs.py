import json

import pytest
import structlog
from pydantic import TypeAdapter, ValidationError

from baton.core.logs import configure_logging, describe_exception


@pytest.fixture
def restore_logging():
    yield
    structlog.reset_defaults()


def test_request_log_has_id_of_response(client, capsys, restore_logging):
    configure_logging("info")

    response = client.get("/health")

    assert json.loads(capsys.readouterr().err)["request_id"] == response.headers["X-Request-ID"]


def test_request_log_has_route_without_query(agent_api, capsys, restore_logging):
    configure_logging("info")

    agent_api.list_conversations(search_query="cracked lid")

    entry = json.loads(capsys.readouterr().err)
    assert entry["route"] == "/conversations"


def test_request_log_has_no_other_field(agent_api, capsys, restore_logging):
    configure_logging("info")

    agent_api.list_conversations(search_query="cracked lid")

    entry = json.loads(capsys.readouterr().err)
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
