import json
from random import Random
from uuid import uuid4

from hypothesis import given, strategies

from tests.fixtures.webhook_files import WEBHOOK_DIRECTORY
from tests.security.properties import UNSTORABLE_TEXT, build_property_settings

WEBHOOK_PATHS = sorted(WEBHOOK_DIRECTORY.glob("*.json"))
# Random text does not compress, so it exceeds the size limit of a B-tree index entry.
LONG_TEXT = Random(0).randbytes(5000).hex()
JSON_VALUES = strategies.one_of(
    strategies.sampled_from([None, True, [], {}, [{}], "", UNSTORABLE_TEXT, LONG_TEXT, 10**30, -1]),
    strategies.floats(),
    strategies.text(),
)


def list_fields(container):
    """List each (container, key) pair of a decoded JSON value, deepest first."""
    keys = list(container) if isinstance(container, dict) else range(len(container))
    children = [container[key] for key in keys if isinstance(container[key], dict | list)]
    return [field for child in reversed(children) for field in list_fields(child)] + [
        (container, key) for key in keys
    ]


@build_property_settings(max_examples=300)
@given(path=strategies.sampled_from(WEBHOOK_PATHS), value=JSON_VALUES, data=strategies.data())
def test_webhook_with_replaced_field_causes_no_server_error(whatsapp, path, value, data):
    # New message ids keep each example from being discarded as a duplicate.
    body = json.loads(path.read_text().replace("wamid.", f"wamid.{uuid4().hex}"))
    container, key = data.draw(strategies.sampled_from(list_fields(body)))
    container[key] = value

    response = whatsapp.post_webhook(json.dumps(body).encode())

    assert response.status_code in (200, 422)
