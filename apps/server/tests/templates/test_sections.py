import pytest

from baton.modules.templates.sections import find_unsupported_reason
from baton.providers.whatsapp.templates import TemplateComponent


@pytest.mark.parametrize(
    ("category", "component", "expected_reason"),
    [
        ("UTILITY", {"type": "HEADER", "format": "TEXT", "text": "Hello"}, None),
        ("UTILITY", {"type": "HEADER", "format": "DOCUMENT"}, "media_header"),
        ("UTILITY", {"type": "HEADER", "format": "LOCATION"}, "location_header"),
        ("MARKETING", {"type": "CAROUSEL", "cards": []}, "interactive_component"),
        ("MARKETING", {"type": "BUTTONS", "buttons": [{"type": "FLOW"}]}, "interactive_component"),
        ("AUTHENTICATION", {"type": "BODY", "text": "{{1}} is your code."}, "authentication"),
    ],
)
def test_unsupported_reason_follows_from_components(category, component, expected_reason):
    assert find_unsupported_reason(category, [TemplateComponent(**component)]) == expected_reason


def test_header_and_body_variables_with_same_number_are_distinct(templates):
    header, body, *_ = templates["order_shipped", "en_GB"]["sections"]

    assert header["variables"][0] == {"key": "header.1", "name": "1", "example": "4821"}
    assert body["variables"][0] == {"key": "body.1", "name": "1", "example": "Omar"}


def test_named_variables_have_their_examples(templates):
    [body] = templates["refund_issued", "en_GB"]["sections"]

    assert body["variables"] == [
        {"key": "body.first_name", "name": "first_name", "example": "Priya"},
        {"key": "body.amount", "name": "amount", "example": "£18.00"},
    ]
