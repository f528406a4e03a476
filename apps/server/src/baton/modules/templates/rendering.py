"""Fills a template with a member's values, for the history and for the Cloud API."""

from typing import Any
from urllib.parse import quote

from sqlalchemy.orm import Session

from baton.core.text import collapse_whitespace
from baton.models.conversation import Conversation, ConversationSource
from baton.models.message import Message
from baton.modules.templates.errors import (
    TemplateTooLongError,
    TemplateUnavailableError,
    TemplateVariablesError,
)
from baton.modules.templates.queries import get_template
from baton.modules.templates.schemas import TemplateResponse, TemplateSection, TemplateSectionKind
from baton.modules.templates.sections import PLACEHOLDER_PATTERN

# The key in `Message.details` of the Cloud API's `template` object.
TEMPLATE_DETAILS_KEY = "template"
# A link's variable can be a path or a query, which may already be percent-encoded.
URL_SAFE_CHARACTERS = "/?=&#%"
BUTTON_SUB_TYPES = {
    TemplateSectionKind.URL_BUTTON: "url",
    TemplateSectionKind.COPY_CODE_BUTTON: "copy_code",
}


def render_template_message(
    session: Session, conversation: Conversation, message: Message, values_by_key: dict[str, str]
) -> None:
    """Set the `body` and `details` of `message` from the template that it names."""
    template = get_template(session, conversation.workspace_id, message.template_id)
    require_sendable(template, conversation)
    require_exact_variables(template, values_by_key)
    paragraphs, components = [], []
    for section in template.sections:
        values = normalize_section_values(section, values_by_key)
        if text := render_section(section, values):
            paragraphs.append(f"{section.button_label}: {text}" if section.button_label else text)
        if values:
            components.append(build_send_component(section, values))
    message.body = "\n\n".join(paragraphs)
    message.details = {
        TEMPLATE_DETAILS_KEY: {
            "name": template.name,
            "language": {"code": template.language},
            "components": components,
        }
    }


def require_sendable(template: TemplateResponse, conversation: Conversation) -> None:
    if conversation.source is not ConversationSource.WHATSAPP:
        raise TemplateUnavailableError(f"source={conversation.source} does not support templates")
    if not template.approved or template.unsupported_reason:
        raise TemplateUnavailableError(
            f"template_id={template.id} has approved={template.approved} and "
            f"unsupported_reason={template.unsupported_reason}"
        )


def require_exact_variables(template: TemplateResponse, values_by_key: dict[str, str]) -> None:
    expected_keys = {item.key for section in template.sections for item in section.variables}
    filled_keys = {key for key, value in values_by_key.items() if value.strip()}
    if invalid_keys := sorted(expected_keys ^ filled_keys):
        raise TemplateVariablesError(
            f"variables has empty, missing or unknown keys={invalid_keys}",
            variable_keys=invalid_keys,
        )


def normalize_section_values(
    section: TemplateSection, values_by_key: dict[str, str]
) -> dict[str, str]:
    """Return the section's values by variable name, in parameter order."""
    # WhatsApp refuses a parameter with a newline, a tab or more than 4 consecutive spaces.
    values = {item.name: collapse_whitespace(values_by_key[item.key]) for item in section.variables}
    if section.kind is TemplateSectionKind.URL_BUTTON:
        return {name: quote(value, safe=URL_SAFE_CHARACTERS) for name, value in values.items()}
    return values


def render_section(section: TemplateSection, values: dict[str, str]) -> str:
    text = PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], section.text)
    if section.max_length and len(text) > section.max_length:
        raise TemplateTooLongError(
            f"rendered {section.kind} has length={len(text)}, "
            f"which exceeds max_length={section.max_length}"
        )
    return text


def build_send_component(section: TemplateSection, values: dict[str, str]) -> dict[str, Any]:
    parameters = [build_parameter(section.kind, name, value) for name, value in values.items()]
    if section.button_index is None:
        return {"type": section.kind.value, "parameters": parameters}
    return {
        "type": "button",
        "sub_type": BUTTON_SUB_TYPES[section.kind],
        "index": str(section.button_index),
        "parameters": parameters,
    }


def build_parameter(kind: TemplateSectionKind, name: str, value: str) -> dict[str, str]:
    if kind is TemplateSectionKind.COPY_CODE_BUTTON:
        return {"type": "coupon_code", "coupon_code": value}
    if name.isdigit():
        return {"type": "text", "text": value}
    return {"type": "text", "parameter_name": name, "text": value}
