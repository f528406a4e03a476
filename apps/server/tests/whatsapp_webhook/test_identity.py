import pytest

from dev.simulator.whatsapp.account import PHONE_NUMBER_ID
from dev.simulator.whatsapp.webhooks import build_webhook, generate_message_id
from tests.fixtures.webhook_files import read_webhook_item

MAYA_USER_ID = "US.90000000000000000001"
MAYA_NEW_USER_ID = "US.90000000000000000013"
SAM_USER_ID = "US.90000000000000000007"
SENDERS_BY_FILE_NAME = {
    "text": ("Maya Okafor", "+12025550101"),
    "text_missing_profile_name": ("+12025550104", "+12025550104"),
    "text_bsuid_only": ("Sam", None),
    "text_mexico_521": ("Lucía Barragán", "+525555550109"),
    "contacts_shared": ("Maya Okafor", "+12025550101"),
    "contacts_phone_request_reply": ("Noor", "+447700900112"),
}


@pytest.fixture
def post_text_from(whatsapp):
    def post_text_from(wa_id, user_id):
        fields = {"id": generate_message_id(), "from": wa_id, "from_user_id": user_id}
        body = build_webhook(PHONE_NUMBER_ID, messages=[read_webhook_item("text") | fields])
        whatsapp.post_webhook(body).raise_for_status()

    return post_text_from


@pytest.mark.parametrize(("file_name", "expected_sender"), SENDERS_BY_FILE_NAME.items())
def test_sender_becomes_contact(post_webhook_file, list_contacts, file_name, expected_sender):
    post_webhook_file(file_name)

    [contact] = list_contacts()
    assert (contact.name, contact.phone) == expected_sender


@pytest.mark.parametrize("file_name", SENDERS_BY_FILE_NAME)
def test_contact_has_user_id_of_sender(post_webhook_file, list_contacts, file_name):
    post_webhook_file(file_name)

    [contact] = list_contacts()
    assert contact.whatsapp_user_id == read_webhook_item(file_name)["from_user_id"]


def test_profile_name_does_not_replace_edited_name(
    post_webhook_file, create_contact, list_contacts
):
    create_contact("+12025550101", name="Maya (wholesale)", is_name_edited=True)

    post_webhook_file("text")

    assert [contact.name for contact in list_contacts()] == ["Maya (wholesale)"]


def test_reply_to_contact_without_phone_uses_user_id(
    post_webhook_file, api, get_conversation, worker, whatsapp
):
    post_webhook_file("text_bsuid_only")

    api.send_message(get_conversation()["id"], "We do")
    worker.run_jobs()

    [message] = whatsapp.accepted_messages
    assert (message.body["recipient"], "to" in message.body) == (SAM_USER_ID, False)


def test_phone_is_added_when_whatsapp_reveals_it(post_webhook_file, list_contacts):
    post_webhook_file("text_bsuid_only")

    post_webhook_file("text_bsuid_with_phone")

    [contact] = list_contacts()
    assert (contact.whatsapp_username, contact.phone) == ("sam.rides_77", "+12025550107")


@pytest.mark.parametrize(
    ("file_name", "phone", "expected_wa_id"),
    [
        ("text_brazil_without_ninth_digit", "+5511985550108", "551185550108"),
        ("text_mexico_521", "+525555550109", "5215555550109"),
    ],
)
def test_equivalent_phone_form_matches_contact(
    post_webhook_file, create_contact, list_contacts, file_name, phone, expected_wa_id
):
    create_contact(phone)

    post_webhook_file(file_name)

    [contact] = list_contacts()
    assert (contact.phone, contact.whatsapp_id) == (phone, expected_wa_id)


def test_argentine_mobile_does_not_match_landline(post_webhook_file, create_contact, list_contacts):
    create_contact("+541155550110")

    post_webhook_file("text_argentina_549")

    assert [contact.phone for contact in list_contacts()] == ["+541155550110", "+5491155550110"]


def test_brazilian_landline_does_not_match_mobile(post_text_from, create_contact, list_contacts):
    create_contact("+5511935550108")

    post_text_from("551135550108", "BR.1")

    assert [contact.phone for contact in list_contacts()] == ["+5511935550108", "+551135550108"]


def test_number_change_updates_contact(post_webhook_file, list_contacts):
    post_webhook_file("text")

    post_webhook_file("system_user_changed_number")

    [contact] = list_contacts()
    assert (contact.phone, contact.whatsapp_user_id) == ("+12025550113", MAYA_NEW_USER_ID)


def test_number_change_adds_system_event(post_webhook_file, get_message):
    post_webhook_file("text")

    post_webhook_file("system_user_changed_number")

    assert get_message("system")["body"] == "The customer changed their number to +12025550113"


def test_number_change_does_not_count_as_unread(post_webhook_file, get_conversation):
    post_webhook_file("text")

    post_webhook_file("system_user_changed_number")

    assert get_conversation()["unread_count"] == 1


@pytest.mark.parametrize("user_id", [MAYA_USER_ID, None])
def test_delayed_message_from_previous_number_keeps_new_number(
    post_webhook_file, post_text_from, get_conversation, user_id
):
    post_webhook_file("text")
    post_webhook_file("system_user_changed_number")

    post_text_from("12025550101", user_id)

    conversation = get_conversation()
    assert (conversation["unread_count"], conversation["contact"]["phone"]) == (2, "+12025550113")


def test_new_owner_of_previous_number_is_new_contact(
    post_webhook_file, post_text_from, list_contacts
):
    post_webhook_file("text")
    post_webhook_file("system_user_changed_number")

    post_text_from("12025550101", "US.777")

    assert [contact.phone for contact in list_contacts()] == ["+12025550113", "+12025550101"]


def test_change_to_hidden_number_removes_previous_phone(post_webhook_file, list_contacts):
    post_webhook_file("text")
    change = {"user_id": MAYA_NEW_USER_ID, "previous_user_id": MAYA_USER_ID}

    post_webhook_file("system_user_changed_number", system=change)

    [contact] = list_contacts()
    assert (contact.phone, contact.whatsapp_user_id) == (None, MAYA_NEW_USER_ID)


def test_number_change_after_message_from_new_number_redirects_replies(
    post_webhook_file, post_text_from, list_contacts
):
    post_webhook_file("text")
    post_text_from("12025550113", MAYA_NEW_USER_ID)

    post_webhook_file("system_user_changed_number")

    assert [contact.whatsapp_id for contact in list_contacts()] == ["12025550113", "12025550113"]


def test_revealed_phone_of_another_contact_does_not_lose_message(
    post_webhook_file, create_contact, get_conversation
):
    create_contact("+12025550107")
    post_webhook_file("text_bsuid_only")

    post_webhook_file("text_bsuid_with_phone")

    assert get_conversation()["unread_count"] == 2


def test_reassigned_number_leaves_previous_owner(post_webhook_file, create_contact, list_contacts):
    create_contact("+12025550107", whatsapp_id="12025550107", whatsapp_user_id="US.777")
    post_webhook_file("text_bsuid_only")

    post_webhook_file("text_bsuid_with_phone")

    assert [contact.phone for contact in list_contacts()] == [None, "+12025550107"]


def test_web_visitor_phone_never_matches(post_webhook_file, create_contact, list_contacts):
    create_contact("+12025550101", web_visitor_id="visitor")

    post_webhook_file("text")

    assert [contact.whatsapp_user_id for contact in list_contacts()] == [None, MAYA_USER_ID]
