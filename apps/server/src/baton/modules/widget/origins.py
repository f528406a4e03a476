import re
from uuid import UUID

from pydantic import HttpUrl
from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.models.allowed_origin import AllowedOrigin
from baton.modules.widget.errors import OriginNotAllowedError

DEFAULT_PORTS = {"http": 80, "https": 443}
HOST_PATTERN = re.compile(r"localhost|\[[0-9a-f:]+\]|[a-z0-9_-]+(\.[a-z0-9_-]+)+")
LOOPBACK_ADDRESS_PATTERN = re.compile(r"(localhost|127\.0\.0\.1)([:/]|$)", re.IGNORECASE)


def normalize_origin(address: str) -> str:
    """Convert a website's address, with or without a scheme and path, to its `Origin` header."""
    if not re.match(r"\w+://", address):
        scheme = "http" if LOOPBACK_ADDRESS_PATTERN.match(address) else "https"
        address = f"{scheme}://{address}"
    url = HttpUrl(address)
    if url.username or not HOST_PATTERN.fullmatch(url.host or ""):
        raise ValueError("origin must have a domain name or IP address, and no wildcard or user")
    port_suffix = "" if url.port == DEFAULT_PORTS[url.scheme] else f":{url.port}"
    return f"{url.scheme}://{url.host}{port_suffix}"


def remove_www_label(origin: str) -> str:
    return origin.replace("://www.", "://", 1)


def list_allowed_origins(session: Session, workspace_id: UUID) -> list[AllowedOrigin]:
    statement = select(AllowedOrigin).filter_by(workspace_id=workspace_id)
    return list(session.scalars(statement.order_by(AllowedOrigin.origin)))


def require_allowed_origin(session: Session, workspace_id: UUID, origin: str) -> None:
    """Browsers hide `www.` in the address bar, so an origin matches with and without it."""
    origins = {remove_www_label(row.origin) for row in list_allowed_origins(session, workspace_id)}
    if origins and remove_www_label(origin) not in origins:
        raise OriginNotAllowedError(
            f"origin={origin!r} is not an allowed origin of workspace_id={workspace_id}"
        )
