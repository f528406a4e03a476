from collections.abc import Collection
from http import HTTPStatus
from pathlib import Path
from typing import Any
from urllib.parse import quote

import httpx2
from pydantic import AliasPath, BaseModel, Field, ValidationError

from baton.providers.whatsapp.error_codes import CAUSES_BY_ERROR_CODE, RETRYABLE_CAUSES
from baton.providers.whatsapp.interface import (
    BusinessPhoneNumber,
    OutboundMessage,
    WhatsAppCredentials,
    WhatsAppError,
    WhatsAppOutcomeUnknownError,
    WhatsAppRejectedError,
)
from baton.providers.whatsapp.media import MediaLocation, OutboundFile, UploadResponseBody
from baton.providers.whatsapp.media_transfer import (
    UPLOAD_TIMEOUT,
    require_trusted_url,
    treat_unknown_outcome_as_retryable,
    write_verified_body,
)
from baton.providers.whatsapp.templates import ListedTemplate, TemplateListingPage

TEMPLATE_PAGE_SIZE = 250
REQUEST_TIMEOUT = httpx2.Timeout(15, connect=5)
MAX_PHONE_NUMBER_COUNT = 250


class GraphErrorBody(BaseModel):
    code: int | None = Field(default=None, validation_alias=AliasPath("error", "code"))
    is_transient: bool = Field(default=False, validation_alias=AliasPath("error", "is_transient"))


class SendResponseBody(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))


class PhoneNumberListing(BaseModel):
    data: list[BusinessPhoneNumber]


class CloudApiClient:
    def __init__(
        self, http_client: httpx2.Client, api_url: str, media_hosts: Collection[str] = ()
    ) -> None:
        self._http_client = http_client
        self._api_url = api_url.rstrip("/")
        self._media_hosts = media_hosts

    def send_message(self, credentials: WhatsAppCredentials, message: OutboundMessage) -> str:
        response = self._send_request(
            credentials,
            "POST",
            f"/{credentials.phone_number_id}/messages",
            json=build_message_body(message),
        )
        try:
            return SendResponseBody.model_validate_json(response.content).message_id
        except ValidationError as error:
            raise WhatsAppOutcomeUnknownError("send response has no messages[0].id") from error

    def list_templates(self, credentials: WhatsAppCredentials) -> list[ListedTemplate]:
        path = f"/{credentials.business_account_id}/message_templates"
        params = {"limit": str(TEMPLATE_PAGE_SIZE)}
        templates: list[ListedTemplate] = []
        while True:
            response = self._send_request(credentials, "GET", path, params=params)
            try:
                page = TemplateListingPage.model_validate_json(response.content)
            except ValidationError as error:
                raise WhatsAppError(f"GET {path} returned an invalid listing") from error
            templates += page.data
            if page.next_url is None:
                return templates
            params["after"] = page.after_cursor

    def upload_media(self, credentials: WhatsAppCredentials, file: OutboundFile) -> str:
        with treat_unknown_outcome_as_retryable(), file.path.open("rb") as content:
            response = self._send_request(
                credentials,
                "POST",
                f"/{credentials.phone_number_id}/media",
                data={"messaging_product": "whatsapp", "type": file.mime},
                files={"file": (file.name, content, file.mime)},
                timeout=UPLOAD_TIMEOUT,
            )
            return UploadResponseBody.model_validate_json(response.content).id

    def download_media(
        self, credentials: WhatsAppCredentials, media_id: str, output_path: Path
    ) -> None:
        path = f"/{quote(media_id, safe='')}"
        params = {"phone_number_id": credentials.phone_number_id}
        with treat_unknown_outcome_as_retryable():
            response = self._send_request(credentials, "GET", path, params=params)
            location = MediaLocation.model_validate_json(response.content)
            require_trusted_url(location.url, self._api_url, self._media_hosts)
            headers = build_authorization_headers(credentials)
            with self._http_client.stream("GET", location.url, headers=headers) as download:
                write_verified_body(download, location.sha256, output_path)

    def mark_message_read(self, credentials: WhatsAppCredentials, external_id: str) -> None:
        body = {"messaging_product": "whatsapp", "status": "read", "message_id": external_id}
        self._send_request(
            credentials, "POST", f"/{credentials.phone_number_id}/messages", json=body
        )

    def find_phone_number(self, credentials: WhatsAppCredentials) -> BusinessPhoneNumber | None:
        path = f"/{credentials.business_account_id}/phone_numbers"
        params = {"fields": "display_phone_number,verified_name", "limit": MAX_PHONE_NUMBER_COUNT}
        response = self._send_request(credentials, "GET", path, params=params)
        try:
            numbers = PhoneNumberListing.model_validate_json(response.content).data
        except ValidationError as error:
            raise WhatsAppError(f"GET {path} returned an invalid listing") from error
        return {number.id: number for number in numbers}.get(credentials.phone_number_id)

    def subscribe_app(self, credentials: WhatsAppCredentials) -> None:
        path = f"/{credentials.business_account_id}/subscribed_apps"
        self._send_request(credentials, "POST", path)

    def _send_request(
        self, credentials: WhatsAppCredentials, method: str, path: str, **options: Any
    ) -> httpx2.Response:
        headers = build_authorization_headers(credentials)
        try:
            response = self._http_client.request(
                method, self._api_url + path, headers=headers, **options
            )
        except (httpx2.ConnectError, httpx2.ConnectTimeout, httpx2.PoolTimeout) as error:
            raise WhatsAppRejectedError(None, is_retryable=True) from error
        except httpx2.RequestError as error:
            raise WhatsAppOutcomeUnknownError(f"{method} {path} raised {error!r}") from error
        if not response.is_success:
            raise classify_error_response(response)
        return response


def build_authorization_headers(credentials: WhatsAppCredentials) -> dict[str, str]:
    return {"Authorization": f"Bearer {credentials.access_token}"}


def build_message_body(message: OutboundMessage) -> dict[str, Any]:
    body: dict[str, Any] = {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "biz_opaque_callback_data": message.callback_data,
        "type": message.type,
        message.type: message.content,
    }
    if message.recipient_phone:
        body["to"] = message.recipient_phone
    else:
        body["recipient"] = message.recipient_user_id
    if message.quoted_external_id:
        body["context"] = {"message_id": message.quoted_external_id}
    return body


def classify_error_response(response: httpx2.Response) -> WhatsAppError:
    """A documented code decides, whatever the HTTP status: rate limits use 400, for example."""
    try:
        body = GraphErrorBody.model_validate_json(response.content)
    except ValidationError:
        body = GraphErrorBody()
    if body.code in CAUSES_BY_ERROR_CODE:
        is_retryable = CAUSES_BY_ERROR_CODE[body.code] in RETRYABLE_CAUSES
        return WhatsAppRejectedError(body.code, is_retryable=is_retryable)
    if body.is_transient or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return WhatsAppRejectedError(body.code, is_retryable=True)
    if response.is_server_error:
        return WhatsAppOutcomeUnknownError(f"status_code={response.status_code}, code={body.code}")
    return WhatsAppRejectedError(body.code, is_retryable=False)
