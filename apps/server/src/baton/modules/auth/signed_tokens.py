"""Bearer tokens. Each purpose has its own key, so that a token is valid for no other purpose."""

from typing import Any

import jwt

from baton.core.encryption import derive_key
from baton.core.errors import UnauthenticatedError
from baton.core.settings import Settings

TOKEN_ALGORITHM = "HS256"


def load_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, purpose), TOKEN_ALGORITHM)


def encode_token(settings: Settings, purpose: str, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, load_signing_key(settings, purpose), TOKEN_ALGORITHM)


def decode_token(settings: Settings, purpose: str, token: str) -> dict[str, Any]:
    key = load_signing_key(settings, purpose)
    try:
        return jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"{purpose} is missing, invalid or expired") from error
