from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baton.core.schemas import ResponseModel

MAX_VARIABLE_LENGTH = 1024

VariableValues = Annotated[
    dict[
        Annotated[str, Field(max_length=200)],
        Annotated[str, Field(max_length=MAX_VARIABLE_LENGTH)],
    ],
    Field(max_length=200, description="The value of each template variable, by its `key`."),
]


class TemplateSectionKind(StrEnum):
    HEADER = auto()
    BODY = auto()
    FOOTER = auto()
    # A button without a variable.
    STATIC_BUTTON = auto()
    URL_BUTTON = auto()
    COPY_CODE_BUTTON = auto()


class UnsupportedTemplateReason(StrEnum):
    AUTHENTICATION = auto()
    MEDIA_HEADER = auto()
    LOCATION_HEADER = auto()
    INTERACTIVE_COMPONENT = auto()


class TemplateVariable(ResponseModel):
    key: str = Field(description="Unique in the template, unlike `name`.")
    name: str = Field(description="The text between the braces: a number or an identifier.")
    example: str | None


class TemplateSection(ResponseModel):
    kind: TemplateSectionKind
    text: str = Field(description="Has a `{{name}}` placeholder for each variable.")
    variables: list[TemplateVariable]
    max_length: int | None = Field(default=None, description="Applies to the rendered text.")
    button_label: str | None = None
    button_index: int | None = None


class TemplateResponse(ResponseModel):
    id: UUID
    workspace_id: UUID
    name: str
    language: str
    category: str
    body: str
    variable_count: int
    approved: bool
    sections: list[TemplateSection]
    unsupported_reason: UnsupportedTemplateReason | None


class TemplatePage(ResponseModel):
    items: list[TemplateResponse]
    next_cursor: None = None
