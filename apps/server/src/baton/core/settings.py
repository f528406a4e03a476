from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from baton.core.phones import Phone

REQUIRED_ASTERISK_FIELDS = ("asterisk_password", "asterisk_endpoint_template", "asterisk_caller_id")


class Settings(BaseSettings):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)
    broker_url: str | None = Field(default=None, pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    media_directory: Path
    metrics_token: SecretStr | None = None

    assistant_model: str = ""
    assistant_api_key: SecretStr | None = None
    assistant_reasoning_effort: str | None = None
    assistant_url: str | None = Field(default=None, pattern=r"^https?://")

    push_gateway_url: str | None = Field(default=None, pattern=r"^https?://")
    push_gateway_token: SecretStr | None = None
    push_ios_bundle_id: str = "app.baton.inbox"

    smtp_host: str | None = None
    # The default depends on `smtp_security`: 587, 465 or 25.
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from_address: EmailStr | None = None

    whatsapp_app_secret: SecretStr | None = None
    whatsapp_verify_token: SecretStr | None = None
    whatsapp_api_url: str = "https://graph.facebook.com/v26.0"
    whatsapp_media_hosts: list[str] = ["lookaside.fbsbx.com"]

    asterisk_username: str = Field(default="baton", pattern=r"^[^:]+$")
    asterisk_password: SecretStr = SecretStr("")
    asterisk_application: str = "baton"
    asterisk_endpoint_template: str = Field(default="", pattern=r"^$|\{number\}")
    asterisk_caller_id: Phone = Field(default="", validate_default=False)
    asterisk_url: str | None = Field(default=None, pattern=r"^https?://.+/ari/?$")

    @field_validator("assistant_url")
    @classmethod
    def require_assistant_model(cls, url: str | None, info: ValidationInfo) -> str | None:
        if url and not info.data.get("assistant_model"):
            raise ValueError("also requires ASSISTANT_MODEL")
        return url

    @field_validator("asterisk_url")
    @classmethod
    def require_asterisk_fields(cls, url: str | None, info: ValidationInfo) -> str | None:
        names = [name.upper() for name in REQUIRED_ASTERISK_FIELDS if not info.data.get(name)]
        if url and names:
            raise ValueError(f"also requires {', '.join(names)}")
        return url

    @field_validator("smtp_from_address")
    @classmethod
    def require_smtp_from_address(cls, address: str | None, info: ValidationInfo) -> str | None:
        if address is None and info.data.get("smtp_host"):
            raise ValueError("required when SMTP_HOST is set")
        return address

    def build_public_url(self, path: str) -> str:
        return self.public_url.rstrip("/") + path
