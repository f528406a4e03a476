from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Protocol

from baton.providers.whatsapp.media import OutboundFile
from baton.providers.whatsapp.templates import ListedTemplate


@dataclass(frozen=True)
class WhatsAppCredentials:
    phone_number_id: str
    business_account_id: str
    access_token: str = field(repr=False)


@dataclass(frozen=True)
class OutboundMessage:
    # Returned in status webhooks, which can arrive before the send response.
    callback_data: str
    # E.164. When it is None, the message is addressed to `recipient_user_id`.
    recipient_phone: str | None
    recipient_user_id: str | None
    type: str
    # The Cloud API object that `type` names.
    content: dict[str, Any]
    quoted_external_id: str | None = None


@dataclass(frozen=True)
class BusinessPhoneNumber:
    id: str
    display_phone_number: str | None = None
    verified_name: str | None = None


class WhatsAppError(Exception):
    """A Cloud API call failed."""


class WhatsAppRejectedError(WhatsAppError):
    """The request had no effect. `code` is None when the API returned no error code."""

    def __init__(self, code: int | None, *, is_retryable: bool) -> None:
        super().__init__(f"Cloud API request failed with code={code}, is_retryable={is_retryable}")
        self.code = code
        self.is_retryable = is_retryable


class WhatsAppOutcomeUnknownError(WhatsAppError):
    """The request may have taken effect, so repeating a send could deliver it twice."""


class WhatsAppClient(Protocol):
    def send_message(self, credentials: WhatsAppCredentials, message: OutboundMessage) -> str:
        """Send `message` and return its WhatsApp message id."""
        ...

    def list_templates(self, credentials: WhatsAppCredentials) -> list[ListedTemplate]:
        """Return every template of the business account, whatever its status."""
        ...

    def upload_media(self, credentials: WhatsAppCredentials, file: OutboundFile) -> str:
        """Upload `file` and return its WhatsApp media id."""
        ...

    def download_media(
        self, credentials: WhatsAppCredentials, media_id: str, output_path: Path
    ) -> None:
        """Stream a file to `output_path` and verify its checksum."""
        ...

    def mark_message_read(self, credentials: WhatsAppCredentials, external_id: str) -> None:
        """Mark a customer's message, and all earlier ones, as read."""
        ...

    def find_phone_number(self, credentials: WhatsAppCredentials) -> BusinessPhoneNumber | None:
        """Return None when the business account has no number with `phone_number_id`."""
        ...

    def subscribe_app(self, credentials: WhatsAppCredentials) -> None:
        """Have the business account send webhooks to the app that issued the access token."""
        ...
