from pydantic import Field

from baton.core.schemas import RequestModel
from baton.models.member import PushPlatform


class PushTokenRequest(RequestModel):
    # Printable ASCII, so that the value fits in an index entry.
    token: str = Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform
