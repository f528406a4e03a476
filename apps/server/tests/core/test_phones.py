import pytest

from baton.core.phones import normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "+447700900456",
        "+44 (0)7700 900-456",
        "0044 7700 900456",
        "\u202a+44\u00a07700 900456\u202c",
    ],
)
def test_typed_phone_is_normalized(text):
    assert normalize_phone(text) == "+447700900456"


@pytest.mark.parametrize(
    ("text", "expected_cause"), [("07700 900456", "country code"), ("+44 77", "length")]
)
def test_invalid_phone_names_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        normalize_phone(text)
