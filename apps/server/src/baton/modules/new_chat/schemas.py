from pydantic import Field

from baton.core.phones import Phone
from baton.core.schemas import Name, RequestModel


class NewChatRequest(RequestModel):
    phone: Phone
    name: Name | None = Field(default=None, description="Ignored for an existing contact.")
