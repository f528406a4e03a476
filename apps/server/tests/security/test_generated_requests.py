import json

import pytest
import schemathesis
from hypothesis import given, strategies
from schemathesis import GenerationMode

from tests.security.operations import OPENAPI_DOCUMENT, parametrize_operations
from tests.security.properties import UNSTORABLE_TEXT, build_property_settings

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def has_json_or_query_input(operation):
    definition = OPENAPI_DOCUMENT["paths"][operation.path][operation.method.lower()]
    has_query = any(parameter["in"] == "query" for parameter in definition.get("parameters", []))
    return has_query or "application/json" in definition.get("requestBody", {}).get("content", {})


def append_to_strings(value, suffix):
    if isinstance(value, dict):
        return {key: append_to_strings(item, suffix) for key, item in value.items()}
    if isinstance(value, list):
        return [append_to_strings(item, suffix) for item in value]
    return value + suffix if isinstance(value, str) else value


def build_request_options(case, has_unstorable_text):
    body = case.body if isinstance(case.body, dict | list | str | int | float) else None
    query = case.query
    if has_unstorable_text:
        body, query = append_to_strings(body, UNSTORABLE_TEXT), append_to_strings(query, "\x00")
    return {"params": query, "content": json.dumps(body)}


@pytest.mark.parametrize("mode", [GenerationMode.POSITIVE, GenerationMode.NEGATIVE])
@parametrize_operations(has_json_or_query_input)
def test_generated_request_causes_no_server_error(
    request, client, admin_api, visitor_api, web_conversation_id, operation, mode
):
    api = {"VisitorToken": visitor_api}.get(operation.token_scheme, admin_api)
    headers = api.headers | {"Content-Type": "application/json"}
    path = operation.build_path(request.getfixturevalue)
    cases = SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode)

    @build_property_settings(max_examples=12)
    @given(cases, strategies.booleans())
    def check_response(case, has_unstorable_text):
        options = build_request_options(case, has_unstorable_text)
        assert client.request(operation.method, path, headers=headers, **options).status_code < 500

    check_response()
