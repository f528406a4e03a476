from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from baton.core.errors import InvalidRequestError
from baton.core.schemas import RequestModel

ColumnTs = TypeVarTuple("ColumnTs")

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


def select_newest_page(
    statement: Select[*ColumnTs],
    timestamp: SQLColumnExpression[datetime],
    row_id: SQLColumnExpression[UUID],
    query: PageQuery,
) -> Select[*ColumnTs]:
    """Select one row more than `query.limit`, which shows whether a next page exists."""
    if query.cursor:
        statement = statement.where(tuple_(timestamp, row_id) < decode_cursor(query.cursor))
    return statement.order_by(timestamp.desc(), row_id.desc()).limit(query.limit + 1)


def encode_next_cursor(sort_keys: Sequence[tuple[datetime, UUID]], limit: int) -> str | None:
    """Return None unless `sort_keys` continues past the first `limit` rows."""
    return encode_cursor(*sort_keys[limit - 1]) if len(sort_keys) > limit else None
