from typing import Annotated

from fastapi import Form
from pydantic import ValidationError, ValidationInfo, field_validator

from baton.core.schemas import RequestModel
from baton.modules.auth.passwords import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    NewPassword,
    Password,
)

# Unvalidated, so that the endpoint can show the form again with an error beside the field.
FormText = Annotated[str, Form()]

ERROR_MESSAGES = {
    "display_name": "Enter your name, up to 100 characters",
    "password": f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
    "password_confirmation": "The two passwords don’t match",
}


class PasswordForm(RequestModel):
    password: NewPassword
    password_confirmation: Password

    @field_validator("password_confirmation")
    @classmethod
    def require_equal_passwords(cls, confirmation: str, info: ValidationInfo) -> str:
        if "password" in info.data and confirmation != info.data["password"]:
            raise ValueError("password_confirmation differs from password")
        return confirmation


def describe_form_errors(error: ValidationError) -> dict[str, str]:
    field_names = [str(item["loc"][0]) for item in error.errors()]
    return {field_name: ERROR_MESSAGES[field_name] for field_name in field_names}
