import pytest

from baton.models.conversation import ConversationSource
from baton.modules.assistant.formatting import format_reply


@pytest.mark.parametrize(
    ("markdown", "expected_text"),
    [
        ("**Free** *today*, ~~£5~~", "*Free* _today_, ~£5~"),
        ("## **Hours**\n* Monday\n* Friday", "*Hours*\n\n- Monday\n- Friday"),
        ("See [the menu](https://example.com/a_b)", "See the menu (https://example.com/a_b)"),
        ("| Day | From |\n|---|---|\n| Monday | 9 |", "Day – From\nMonday – 9"),
        ("Use `SAVE10`", "Use SAVE10"),
    ],
)
def test_markdown_becomes_whatsapp_markup(markdown, expected_text):
    assert format_reply(markdown, ConversationSource.WHATSAPP) == expected_text


def test_markdown_becomes_plain_text_for_the_web():
    assert format_reply("# Hours\n**9** to *5*", ConversationSource.WEB) == "Hours\n\n9 to 5"


@pytest.mark.parametrize(
    "text",
    [
        "The box is 30*40*10 cm.",
        "> 5 kg costs £8 & <name> signs",
        "https://example.com/a_b_c?x=1&copy=2",
        "First line\nSecond line\n\n3. Third\n4. Fourth",
        "25.",
    ],
)
def test_plain_text_is_unchanged(text):
    assert format_reply(text, ConversationSource.WEB) == text
