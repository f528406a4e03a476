from uuid import UUID

from baton.core.schemas import ResponseModel


class ContactSummary(ResponseModel):
    id: UUID
    name: str
    phone: str | None
