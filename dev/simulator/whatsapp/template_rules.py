"""Checks and renders a template send. `request` is the `template` object of its body."""

import re
from typing import Any

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
INVALID_WHITESPACE_PATTERN = re.compile(r"[\n\t]| {5}")
PARAMETER_MISMATCH_CODE = 132000
TEMPLATE_NOT_FOUND_CODE = 132001
INVALID_PARAMETER_TEXT_CODE = 132018


def select_matching_templates(
    templates: list[dict[str, Any]], request: dict[str, Any]
) -> list[dict[str, Any]]:
    key = (request["name"], request["language"]["code"], "APPROVED")
    return [item for item in templates if (item["name"], item["language"], item["status"]) == key]


def find_template_error_code(
    templates: list[dict[str, Any]], request: dict[str, Any]
) -> int | None:
    matching_templates = select_matching_templates(templates, request)
    if not matching_templates:
        return TEMPLATE_NOT_FOUND_CODE
    values = index_sent_values(request)
    if values.keys() != list_expected_parameters(matching_templates[0]):
        return PARAMETER_MISMATCH_CODE
    if any(not value or INVALID_WHITESPACE_PATTERN.search(value) for value in values.values()):
        return INVALID_PARAMETER_TEXT_CODE
    return None


def index_component_texts(template: dict[str, Any]) -> dict[str, str]:
    return {part["type"].lower(): part.get("text", "") for part in template["components"]}


def render_template_text(templates: list[dict[str, Any]], request: dict[str, Any]) -> str:
    [template] = select_matching_templates(templates, request)
    texts = index_component_texts(template)
    for (key, name), value in index_sent_values(request).items():
        if key in texts:
            texts[key] = texts[key].replace("{{" + name + "}}", value)
    return "\n".join(filter(None, texts.values()))


def list_expected_parameters(template: dict[str, Any]) -> set[tuple[str, str]]:
    """Return each parameter as its component type or button index, and its name or position."""
    texts = index_component_texts(template)
    for part in template["components"]:
        for index, button in enumerate(part.get("buttons", [])):
            texts[str(index)] = "{{1}}" if button["type"] == "COPY_CODE" else button.get("url", "")
    return {
        (key, name) for key, text in texts.items() for name in PLACEHOLDER_PATTERN.findall(text)
    }


def index_sent_values(request: dict[str, Any]) -> dict[tuple[str, str], str]:
    values = {}
    for part in request["components"]:
        for position, parameter in enumerate(part["parameters"], start=1):
            name = parameter.get("parameter_name", str(position))
            values[part.get("index", part["type"]), name] = parameter[parameter["type"]]
    return values
