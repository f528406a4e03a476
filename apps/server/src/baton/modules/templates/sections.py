"""Converts the Cloud API's components to sections: one per text, each with its variables."""

import re

from baton.modules.templates.schemas import (
    TemplateSection,
    TemplateSectionKind,
    TemplateVariable,
    UnsupportedTemplateReason,
)
from baton.providers.whatsapp.templates import ComponentExample, TemplateButton, TemplateComponent

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}", re.ASCII)
MAX_RENDERED_LENGTHS = {TemplateSectionKind.HEADER: 60, TemplateSectionKind.BODY: 1024}
TEXT_COMPONENT_TYPES = ("HEADER", "BODY", "FOOTER")
SUPPORTED_COMPONENT_TYPES = {*TEXT_COMPONENT_TYPES, "BUTTONS"}
SUPPORTED_BUTTON_TYPES = {"QUICK_REPLY", "URL", "PHONE_NUMBER", "COPY_CODE"}


def find_unsupported_reason(
    category: str, components: list[TemplateComponent]
) -> UnsupportedTemplateReason | None:
    formats = {component.format for component in components}
    component_types = {component.type for component in components}
    button_types = {button.type for component in components for button in component.buttons}
    if category == "AUTHENTICATION":
        return UnsupportedTemplateReason.AUTHENTICATION
    if "LOCATION" in formats:
        return UnsupportedTemplateReason.LOCATION_HEADER
    if formats - {"TEXT"}:
        return UnsupportedTemplateReason.MEDIA_HEADER
    if component_types - SUPPORTED_COMPONENT_TYPES or button_types - SUPPORTED_BUTTON_TYPES:
        return UnsupportedTemplateReason.INTERACTIVE_COMPONENT
    return None


def build_sections(components: list[TemplateComponent]) -> list[TemplateSection]:
    """Return the sections in the order in which WhatsApp displays them."""
    text_sections = [
        build_text_section(component)
        for component_type in TEXT_COMPONENT_TYPES
        for component in components
        if component.type == component_type and component.text
    ]
    button_sections = [
        build_button_section(button, index)
        for component in components
        for index, button in enumerate(component.buttons)
    ]
    return text_sections + button_sections


def build_text_section(component: TemplateComponent) -> TemplateSection:
    kind = TemplateSectionKind(component.type.lower())
    return TemplateSection(
        kind=kind,
        text=component.text,
        variables=list_variables(kind, component.text, index_examples(component.example)),
        max_length=MAX_RENDERED_LENGTHS.get(kind),
    )


def build_button_section(button: TemplateButton, index: int) -> TemplateSection:
    if button.type == "COPY_CODE":
        kind, text = TemplateSectionKind.COPY_CODE_BUTTON, "{{code}}"
    elif PLACEHOLDER_PATTERN.search(button.url):
        kind, text = TemplateSectionKind.URL_BUTTON, button.url
    else:
        kind, text = TemplateSectionKind.STATIC_BUTTON, ""
    return TemplateSection(
        kind=kind,
        text=text,
        variables=list_variables(f"button.{index}", text, examples={}),
        button_label=button.text,
        button_index=index,
    )


def list_variables(key_prefix: str, text: str, examples: dict[str, str]) -> list[TemplateVariable]:
    names = list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(text)))
    # Positional parameters are sent in numeric order, which a translation's text need not follow.
    if all(name.isdigit() for name in names):
        names.sort(key=int)
    return [
        TemplateVariable(key=f"{key_prefix}.{name}", name=name, example=examples.get(name))
        for name in names
    ]


def index_examples(example: ComponentExample) -> dict[str, str]:
    """Return the example values that were submitted for review, by variable name."""
    if named_examples := example.header_text_named_params + example.body_text_named_params:
        return {item.param_name: item.example for item in named_examples}
    values = example.body_text[0] if example.body_text else example.header_text
    return {str(position): value for position, value in enumerate(values, start=1)}
