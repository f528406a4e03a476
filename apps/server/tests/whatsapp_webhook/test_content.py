import pytest

from tests.fixtures.webhook_files import read_webhook_item


@pytest.mark.parametrize(
    ("file_name", "expected_type", "expected_body"),
    [
        ("text", "text", "Hello, are you open on Sunday?"),
        ("text_rtl_emoji", "text", read_webhook_item("text_rtl_emoji")["text"]["body"]),
        ("text_nul_character", "text", "Order 7731 has not arrived"),
        ("text_ad_referral", "text", "Is the winter service offer still on?"),
        ("image_with_caption", "image", "The box arrived like this"),
        ("video_forwarded", "video", ""),
        ("audio_voice_note", "audio", ""),
        ("document_with_filename", "document", "My receipt"),
        ("sticker_animated", "sticker", ""),
        ("interactive_button_reply", "text", "Confirm pickup"),
        ("interactive_list_reply", "text", "Tuesday morning\n09:00 to 12:00"),
        ("button_template_quick_reply", "text", "Yes, continue"),
        ("unsupported_poll", "unsupported", "This message cannot be shown"),
        ("unknown_future_type", "unsupported", "This message cannot be shown"),
    ],
)
def test_content_sets_type_and_body(
    post_webhook_file, get_message, file_name, expected_type, expected_body
):
    post_webhook_file(file_name)

    message = get_message()
    assert (message["type"], message["body"]) == (expected_type, expected_body)


@pytest.mark.parametrize(
    ("file_name", "expected_preview"),
    [
        ("image_with_caption", "Photo · The box arrived like this"),
        ("video_forwarded", "Video"),
        ("audio_voice_note", "Voice message"),
        ("location_named", "Location · Example Depot, 1 Example Street, London"),
        ("contacts_phone_request_reply", "Contact · +44 7700 900112"),
        ("order", "Order · 2 × TUBE-700C, 1 × PUMP-MINI"),
    ],
)
def test_content_sets_inbox_preview(
    post_webhook_file, get_conversation, file_name, expected_preview
):
    post_webhook_file(file_name)

    assert get_conversation()["last_preview"] == expected_preview


@pytest.mark.parametrize(
    ("file_name", "key", "expected_value"),
    [
        ("video_forwarded", "is_forwarded", True),
        ("text_ad_referral", "ad_headline", "Winter bike service"),
        ("button_template_quick_reply", "is_button_reply", True),
    ],
)
def test_details_name_origin(post_webhook_file, get_message, file_name, key, expected_value):
    post_webhook_file(file_name)

    assert get_message()["details"][key] == expected_value


def test_location_has_name_address_and_coordinates(post_webhook_file, get_message):
    post_webhook_file("location_named")

    assert get_message()["details"]["location"] == {
        "latitude": 51.5007,
        "longitude": -0.1302,
        "name": "Example Depot",
        "address": "1 Example Street, London",
    }


def test_shared_contacts_are_cards_of_one_message(post_webhook_file, get_message):
    post_webhook_file("contacts_shared")

    assert get_message()["details"]["contact_cards"] == [
        {"name": "Devin Arlow", "organization": None, "phones": ["+1 202-555-0111"], "emails": []},
        {"name": "Front Desk", "organization": None, "phones": [], "emails": ["desk@example.com"]},
    ]


def test_order_has_items_with_quantities_and_prices(post_webhook_file, get_message):
    post_webhook_file("order")

    assert get_message()["details"]["order_items"] == [
        {"product_id": "TUBE-700C", "quantity": 2, "unit_price": 6.5, "currency": "GBP"},
        {"product_id": "PUMP-MINI", "quantity": 1, "unit_price": 18, "currency": "GBP"},
    ]


def test_order_item_without_price_is_kept(post_webhook_file, get_message):
    order = {"product_items": [{"product_retailer_id": "FITTING", "quantity": 1}]}

    post_webhook_file("order", order=order)

    assert get_message()["details"]["order_items"] == [
        {"product_id": "FITTING", "quantity": 1, "unit_price": None, "currency": None}
    ]


def test_right_to_left_text_is_searchable(post_webhook_file, api):
    post_webhook_file("text")
    post_webhook_file("text_rtl_emoji")

    [conversation] = api.list_conversations(search_query="طلبي")
    assert conversation["contact"]["name"] == "ليلى 🌙"


def test_reply_refers_to_quoted_message(post_webhook_file, list_messages):
    post_webhook_file("text")

    post_webhook_file("text_quoted_reply")

    original, reply = list_messages()
    assert reply["quoted_message_id"] == original["id"]


def test_quote_of_unknown_message_is_unavailable(post_webhook_file, get_message):
    post_webhook_file("text_quoted_reply")

    message = get_message()
    assert (message["quoted_message_id"], message["is_quote_unavailable"]) == (None, True)


def test_forwarded_message_quotes_nothing(post_webhook_file, get_message):
    post_webhook_file("video_forwarded")

    message = get_message()
    assert (message["quoted_message_id"], message["is_quote_unavailable"]) == (None, False)


def test_missing_content_becomes_placeholder(post_webhook_file, get_message):
    post_webhook_file("interactive_button_reply", interactive=None)

    assert get_message()["type"] == "unsupported"


def test_file_that_whatsapp_refused_is_explained(post_webhook_file, get_message):
    post_webhook_file("unsupported_poll", errors=[{"code": 131052}])

    assert get_message()["body"] == "The customer’s file could not be received"


def test_content_replaces_placeholder_with_same_id(post_webhook_file, get_message):
    post_webhook_file("text", type="unsupported", errors=[{"code": 131060}])

    post_webhook_file("text")

    assert get_message()["type"] == "text"


def test_content_replaces_preview_of_placeholder(post_webhook_file, get_conversation):
    post_webhook_file("text", type="unsupported", errors=[{"code": 131060}])

    post_webhook_file("text")

    assert get_conversation()["last_preview"] == "Hello, are you open on Sunday?"


def test_delayed_placeholder_does_not_replace_content(post_webhook_file, get_message):
    post_webhook_file("text")

    post_webhook_file("text", type="unsupported", errors=[{"code": 131060}])

    assert get_message()["body"] == "Hello, are you open on Sunday?"
