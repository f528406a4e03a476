"""The parts of the Cloud API's template listing that Baton reads."""

from pydantic import AliasPath, BaseModel, Field


class NamedExample(BaseModel):
    param_name: str
    example: str


class ComponentExample(BaseModel):
    header_text: list[str] = []
    body_text: list[list[str]] = []
    header_text_named_params: list[NamedExample] = []
    body_text_named_params: list[NamedExample] = []


class TemplateButton(BaseModel):
    type: str
    text: str = ""
    url: str = ""


class TemplateComponent(BaseModel):
    type: str
    format: str = "TEXT"
    text: str = ""
    buttons: list[TemplateButton] = []
    example: ComponentExample = ComponentExample()


class ListedTemplate(BaseModel):
    id: str
    name: str
    language: str
    status: str
    category: str
    components: list[TemplateComponent] = []


class TemplateListingPage(BaseModel):
    data: list[ListedTemplate]
    next_url: str | None = Field(default=None, validation_alias=AliasPath("paging", "next"))
    after_cursor: str = Field(default="", validation_alias=AliasPath("paging", "cursors", "after"))
