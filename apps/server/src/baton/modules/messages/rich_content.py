"""The structured content that `MessageDetails` holds for WhatsApp's message types."""

from baton.core.schemas import ResponseModel


class SharedLocation(ResponseModel):
    latitude: float
    longitude: float
    name: str | None
    address: str | None


class ContactCard(ResponseModel):
    name: str | None
    organization: str | None
    phones: list[str]
    emails: list[str]


class OrderItem(ResponseModel):
    product_id: str
    quantity: int
    # A catalog item can have no price.
    unit_price: float | None
    currency: str | None
