"""The parts of a Cloud API webhook that Baton reads.

Array items are typed `Any` and validated one at a time, so that an invalid item does not discard
the others.
"""

from typing import Any

from pydantic import AliasPath, AwareDatetime, BaseModel, Field


class WebhookBody(BaseModel):
    entry: list[Any] = []


class WebhookEntry(BaseModel):
    changes: list[Any] = []


class WebhookChange(BaseModel):
    field: str
    value: dict[str, Any]


class MessagesValue(BaseModel):
    phone_number_id: str = Field(validation_alias=AliasPath("metadata", "phone_number_id"))
    contacts: list[Any] = []
    messages: list[Any] = []
    statuses: list[Any] = []


class WebhookContact(BaseModel):
    wa_id: str | None = None
    user_id: str | None = None
    name: str | None = Field(default=None, validation_alias=AliasPath("profile", "name"))
    username: str | None = Field(default=None, validation_alias=AliasPath("profile", "username"))


class WebhookMessage(BaseModel):
    id: str
    timestamp: AwareDatetime
    from_wa_id: str | None = Field(default=None, validation_alias="from")
    from_user_id: str | None = None
    text: str | None = Field(default=None, validation_alias=AliasPath("text", "body"))


class WebhookStatus(BaseModel):
    id: str
    status: str
    biz_opaque_callback_data: str | None = None
    error_code: int | None = Field(default=None, validation_alias=AliasPath("errors", 0, "code"))
