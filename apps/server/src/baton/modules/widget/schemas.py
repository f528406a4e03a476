from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from baton.core.phones import Phone
from baton.core.schemas import Name, RequestModel, ResponseModel
from baton.models.message import MessageSender, MessageType
from baton.modules.media.schemas import MediaResponse
from baton.modules.messages.schemas import MAX_TEXT_LENGTH
from baton.modules.widget.limits import MAX_UPLOAD_SIZE_BYTES
from baton.modules.widget.origins import normalize_origin

ClientId = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9-]{1,64}$", description="The visitor's idempotency key.")
]


class WidgetConfig(ResponseModel):
    name: str
    assistant_enabled: bool
    max_text_length: int = MAX_TEXT_LENGTH
    max_upload_size_bytes: int = MAX_UPLOAD_SIZE_BYTES


class VisitorTokenResponse(ResponseModel):
    token: str


class VisitorQuote(ResponseModel):
    sender: MessageSender
    preview: str


class VisitorMessage(ResponseModel):
    id: UUID
    client_id: str | None = Field(description="Present on the visitor's own messages.")
    sender: MessageSender
    agent_first_name: str | None
    type: MessageType
    body: str
    media: MediaResponse | None
    quote: VisitorQuote | None
    created_at: datetime


class VisitorConversationState(ResponseModel):
    """Also the frame that `/widget/ws` sends whenever one of these values changes."""

    last_message_id: UUID | None = None
    unread_count: int = 0
    is_assistant_answering: bool = False
    is_callback_offered: bool = False


class VisitorMessagePage(ResponseModel):
    items: list[VisitorMessage]
    next_cursor: str | None
    state: VisitorConversationState
    renewed_token: str | None = Field(default=None, description="Replaces the request's token.")


class VisitorTextRequest(RequestModel):
    client_id: ClientId
    body: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class VisitorReceiptRequest(RequestModel):
    message_id: UUID = Field(description="The receipt also covers all earlier messages.")
    status: Literal["delivered", "read"]


class VisitorContactUpdate(RequestModel):
    """Omitted and null fields are unchanged."""

    name: Name | None = None
    phone: Phone | None = None


class AllowedOriginResponse(ResponseModel):
    id: UUID
    origin: str


class AllowedOriginRequest(RequestModel):
    origin: Annotated[str, Field(min_length=1, max_length=500), AfterValidator(normalize_origin)]


class WebChannelResponse(ResponseModel):
    script_tag: str
    allowed_origins: list[AllowedOriginResponse] = Field(description="Empty allows every origin.")
