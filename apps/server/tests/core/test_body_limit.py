import pytest

from baton.app import DEFAULT_MAX_BODY_SIZE_BYTES

OVERSIZED_BODY = b" " * (DEFAULT_MAX_BODY_SIZE_BYTES + 1)


@pytest.mark.parametrize(
    "content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["content length", "chunked"]
)
def test_oversized_body_returns_json_error(client, content):
    response = client.post("/auth/login", content=content)

    assert (response.status_code, response.json()["code"]) == (413, "http_413")
