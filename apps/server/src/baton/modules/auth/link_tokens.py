"""The secrets in invitation and password reset links. Rows store only their hashes."""

from hashlib import sha256
from secrets import token_urlsafe

TOKEN_SIZE_BYTES = 32


class InvalidLinkError(Exception):
    """The link's token is unknown, used, replaced, revoked or expired."""


def create_link_token() -> str:
    return token_urlsafe(TOKEN_SIZE_BYTES)


def hash_link_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
