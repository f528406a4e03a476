"""The templates of the sample business, as the Cloud API lists them."""

from typing import Any

FIRST_TEMPLATE_ID = 600000000000001
FOOTER = {"type": "FOOTER", "text": "Fernhill Coffee"}


def build_body(text: str, *examples: str, **named_examples: str) -> dict[str, Any]:
    component: dict[str, Any] = {"type": "BODY", "text": text}
    if examples:
        component["example"] = {"body_text": [list(examples)]}
    if named_examples:
        items = [{"param_name": name, "example": value} for name, value in named_examples.items()]
        component["example"] = {"body_text_named_params": items}
    return component


def build_buttons(*buttons: dict[str, str]) -> dict[str, Any]:
    return {"type": "BUTTONS", "buttons": list(buttons)}


def build_template(
    name: str, language: str, *components: dict[str, Any], **overrides: str
) -> dict[str, Any]:
    template = {"name": name, "language": language, "components": list(components)}
    return template | {"status": "APPROVED", "category": "UTILITY"} | overrides


def build_sample_templates() -> list[dict[str, Any]]:
    templates = [
        build_template(
            "order_follow_up",
            "en_US",
            build_body("Hi {{1}}, how was order {{2}}? We would love to know.", "Omar", "4821"),
            status="PENDING",
        ),
        build_template(
            "order_ready",
            "en_GB",
            build_body(
                "Hi {{1}}, your order {{2}} is ready to collect. Reply here if you need anything.",
                "Omar",
                "4821",
            ),
        ),
        build_template(
            "order_ready",
            "pt_PT",
            build_body("A encomenda {{2}} está pronta, {{1}}. Até já!", "Tomás", "4821"),
        ),
        build_template(
            "continue_conversation",
            "en_GB",
            build_body("Sorry we missed your message. Do you still need our help?"),
            build_buttons(
                {"type": "QUICK_REPLY", "text": "Yes, please"},
                {"type": "QUICK_REPLY", "text": "No, thanks"},
            ),
        ),
        build_template(
            "continue_conversation",
            "pt_PT",
            build_body("Pedimos desculpa pela demora. Ainda precisa da nossa ajuda?"),
        ),
        build_template(
            "order_shipped",
            "en_GB",
            {
                "type": "HEADER",
                "format": "TEXT",
                "text": "Order {{1}} is on its way",
                "example": {"header_text": ["4821"]},
            },
            build_body("Hi {{1}}, your coffee should arrive on {{2}}. Enjoy!", "Omar", "Friday"),
            FOOTER,
            build_buttons(
                {"type": "PHONE_NUMBER", "text": "Call the shop", "phone_number": "+12025550100"},
                {"type": "URL", "text": "Track parcel", "url": "https://example.com/track/{{1}}"},
            ),
        ),
        build_template(
            "refund_issued",
            "en_GB",
            build_body(
                "Hi {{first_name}}, we have refunded {{amount}}. It takes up to 5 working days.",
                first_name="Priya",
                amount="£18.00",
            ),
            parameter_format="NAMED",
        ),
        build_template(
            "thank_you_voucher",
            "en_GB",
            build_body("Thank you for waiting. Here is 10% off your next bag of beans."),
            build_buttons({"type": "COPY_CODE", "text": "Copy offer code"}),
            category="MARKETING",
        ),
        build_template(
            "seasonal_roast",
            "en_GB",
            {"type": "HEADER", "format": "IMAGE"},
            build_body("Our winter roast is here, with notes of cocoa, orange and clove."),
            category="MARKETING",
        ),
    ]
    return [
        {"id": str(template_id), **template}
        for template_id, template in enumerate(templates, start=FIRST_TEMPLATE_ID)
    ]
