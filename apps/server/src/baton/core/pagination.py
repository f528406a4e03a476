from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter

from baton.core.errors import InvalidRequestError
from baton.core.schemas import RequestModel

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=30, ge=1, le=100)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError(
            f"cursor={cursor!r} is not a next_cursor value", fields={"cursor": "value_error"}
        ) from error
