"""The checks that the Cloud API applies to a template send."""

import re
from typing import Any

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
INVALID_WHITESPACE_PATTERN = re.compile(r"[\n\t]| {5}")
PARAMETER_MISMATCH_CODE = 132000
TEMPLATE_NOT_FOUND_CODE = 132001
INVALID_PARAMETER_TEXT_CODE = 132018


def find_template_error_code(templates: list[dict[str, Any]], send: dict[str, Any]) -> int | None:
    """`send` is the `template` object of a send request."""
    approved_templates = {
        (item["name"], item["language"]): item for item in templates if item["status"] == "APPROVED"
    }
    template = approved_templates.get((send["name"], send["language"]["code"]))
    if template is None:
        return TEMPLATE_NOT_FOUND_CODE
    if list_sent_parameters(send) != list_expected_parameters(template):
        return PARAMETER_MISMATCH_CODE
    values = [item[item["type"]] for part in send["components"] for item in part["parameters"]]
    if any(not value or INVALID_WHITESPACE_PATTERN.search(value) for value in values):
        return INVALID_PARAMETER_TEXT_CODE
    return None


def list_expected_parameters(template: dict[str, Any]) -> set[tuple[str, str]]:
    """Return each parameter as its component type or button index, and its name or position."""
    texts = {part["type"].lower(): part.get("text", "") for part in template["components"]}
    for part in template["components"]:
        for index, button in enumerate(part.get("buttons", [])):
            texts[str(index)] = "{{1}}" if button["type"] == "COPY_CODE" else button.get("url", "")
    return {
        (key, name) for key, text in texts.items() for name in PLACEHOLDER_PATTERN.findall(text)
    }


def list_sent_parameters(send: dict[str, Any]) -> set[tuple[str, str]]:
    return {
        (part.get("index", part["type"]), parameter.get("parameter_name", str(position)))
        for part in send["components"]
        for position, parameter in enumerate(part["parameters"], start=1)
    }
