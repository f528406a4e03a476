from unittest.mock import Mock

import pytest

SHIPPING_VALUES = {"header.1": "4821", "body.1": "Omar", "body.2": "Friday", "button.1.1": "AB12"}


@pytest.fixture
def dispatch_template(send_template, expired_conversation_id, worker, whatsapp):
    """Sends a template and returns the components that WhatsApp accepted."""

    def dispatch_template(name, variables, language="en_GB"):
        send_template(expired_conversation_id, name, variables, language).raise_for_status()
        worker.run_jobs()
        return whatsapp.accepted_messages[-1].body["template"]["components"]

    return dispatch_template


def test_template_is_stored_as_rendered_text(send_template, expired_conversation_id):
    message = send_template(expired_conversation_id, "order_shipped", SHIPPING_VALUES).json()

    assert message["body"].split("\n\n") == [
        "Order 4821 is on its way",
        "Hi Omar, your coffee should arrive on Friday. Enjoy!",
        "Fernhill Coffee",
        "Track parcel: https://example.com/track/AB12",
    ]


def test_each_value_is_sent_in_its_own_component(dispatch_template):
    assert dispatch_template("order_shipped", SHIPPING_VALUES) == [
        {"type": "header", "parameters": [{"type": "text", "text": "4821"}]},
        {
            "type": "body",
            "parameters": [{"type": "text", "text": "Omar"}, {"type": "text", "text": "Friday"}],
        },
        {
            "type": "button",
            "sub_type": "url",
            "index": "1",
            "parameters": [{"type": "text", "text": "AB12"}],
        },
    ]


def test_named_values_are_sent_with_parameter_names(dispatch_template):
    [body] = dispatch_template("refund_issued", {"body.amount": "£5", "body.first_name": "Omar"})

    assert body["parameters"] == [
        {"type": "text", "parameter_name": "first_name", "text": "Omar"},
        {"type": "text", "parameter_name": "amount", "text": "£5"},
    ]


def test_positional_values_are_sent_in_numeric_order(dispatch_template):
    [body] = dispatch_template("order_ready", {"body.2": "4821", "body.1": "Tomás"}, "pt_PT")

    assert [parameter["text"] for parameter in body["parameters"]] == ["Tomás", "4821"]


def test_offer_code_is_sent_as_coupon(dispatch_template):
    [button] = dispatch_template("thank_you_voucher", {"button.0.code": "BEANS10"})

    assert button["parameters"] == [{"type": "coupon_code", "coupon_code": "BEANS10"}]


def test_pasted_whitespace_is_collapsed(dispatch_template):
    [body] = dispatch_template("order_ready", {"body.1": "Omar\r\n\t     Aziz", "body.2": "4821"})

    assert body["parameters"][0]["text"] == "Omar Aziz"


def test_link_value_is_percent_encoded(dispatch_template):
    *_, button = dispatch_template("order_shipped", SHIPPING_VALUES | {"button.1.1": "AB 12é"})

    assert button["parameters"][0]["text"] == "AB%2012%C3%A9"


def test_placeholder_in_value_stays_text(send_template, expired_conversation_id):
    variables = {"body.1": r"{{2}} \1", "body.2": "4821"}

    message = send_template(expired_conversation_id, "order_ready", variables).json()

    assert message["body"].startswith(r"Hi {{2}} \1, your order 4821")


@pytest.mark.parametrize(
    ("variables", "expected_code"),
    [
        ({"body.1": "Omar"}, "template_parameters_invalid"),
        ({"body.1": "Omar", "body.2": " \n"}, "template_parameters_invalid"),
        ({"body.1": "Omar", "body.2": "4821", "body.3": "x"}, "template_parameters_invalid"),
        ({"body.1": "Omar", "body.2": "4" * 1024}, "template_too_long"),
        ({"body.1": "Omar", "body.2": "4" * 1025}, "invalid_request"),
    ],
)
def test_invalid_variables_are_refused(
    send_template, expired_conversation_id, variables, expected_code
):
    response = send_template(expired_conversation_id, "order_ready", variables)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_template_with_media_header_is_refused(send_template, expired_conversation_id):
    response = send_template(expired_conversation_id, "seasonal_roast")

    assert response.json()["code"] == "template_unavailable"


def test_template_in_web_chat_is_refused(send_template, web_conversation_id):
    response = send_template(web_conversation_id, "continue_conversation")

    assert response.json()["code"] == "template_unavailable"


def test_template_of_other_workspace_is_not_found(other_workspace_api, templates):
    conversation = other_workspace_api.post("/conversations", json={"phone": "+447700900123"})
    template_id = templates["continue_conversation", "en_GB"]["id"]

    response = other_workspace_api.send_message(
        conversation.json()["id"], "", type="template", template_id=template_id
    )

    assert response.status_code == 404


def test_template_does_not_reopen_window(agent_api, send_template, expired_conversation_id):
    send_template(expired_conversation_id, "continue_conversation").raise_for_status()

    response = agent_api.send_message(expired_conversation_id, "Hello")

    assert response.json()["code"] == "window_closed"


def test_template_is_sent_after_text_whose_provider_call_is_slow(
    app, agent_api, human_conversation_id, send_template, replace_providers, worker, whatsapp
):
    cloud_api = app.state.context.providers.whatsapp

    def send_after_other_jobs(credentials, message):
        worker.run_jobs()
        return cloud_api.send_message(credentials, message)

    replace_providers(whatsapp=Mock(wraps=cloud_api, send_message=send_after_other_jobs))
    agent_api.send_message(human_conversation_id, "First")
    send_template(human_conversation_id, "continue_conversation")
    agent_api.send_message(human_conversation_id, "Third")

    worker.run_jobs()

    first, second, third = (message.body for message in whatsapp.accepted_messages)
    assert (first["text"]["body"], second["type"], third["text"]["body"]) == (
        "First",
        "template",
        "Third",
    )
