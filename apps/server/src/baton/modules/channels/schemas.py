from datetime import datetime
from typing import Annotated

from pydantic import Field

from baton.core.schemas import RequestModel, ResponseModel
from baton.models.workspace import ChannelFailure

GraphId = Annotated[str, Field(pattern=r"^[0-9]+$", max_length=32)]


class WhatsAppConnectionRequest(RequestModel):
    phone_number_id: GraphId
    business_account_id: GraphId
    # Visible ASCII only, because it is sent in a header.
    access_token: str = Field(pattern=r"^[!-~]+$", max_length=2048, repr=False)


class WhatsAppConnection(ResponseModel):
    phone_number_id: str
    business_account_id: str
    display_phone_number: str | None
    verified_name: str | None
    failure: ChannelFailure | None
    last_received_at: datetime | None = Field(description="Arrival of the last customer message.")


class WhatsAppChannelResponse(ResponseModel):
    connection: WhatsAppConnection | None
    webhook_url: str
    is_webhook_configured: bool = Field(
        description="Whether the server has WHATSAPP_APP_SECRET and WHATSAPP_VERIFY_TOKEN."
    )
