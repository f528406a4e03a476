from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, model_validator

from baton.core.text import sanitize_json


class RequestModel(BaseModel):
    """A request body or query. Strings are sanitized and trimmed; unknown fields are refused."""

    model_config = ConfigDict(str_strip_whitespace=True, extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def sanitize_strings(cls, value: Any) -> Any:
        return sanitize_json(value)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Name = Annotated[str, Field(min_length=1, max_length=100)]
