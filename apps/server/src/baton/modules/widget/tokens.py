"""Visitor tokens. Issuing one stores nothing: the contact is created by the first message."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt

from baton.core.encryption import derive_key
from baton.core.errors import UnauthenticatedError
from baton.core.settings import Settings
from baton.modules.auth.sessions import TOKEN_ALGORITHM


@dataclass(frozen=True)
class Visitor:
    id: str
    workspace_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, "visitor-token"), TOKEN_ALGORITHM)


def create_visitor_token(settings: Settings, workspace_id: UUID) -> str:
    # The token has no expiry, because a visitor has no other way back to the conversation.
    claims = {"sub": uuid4().hex, "workspace_id": str(workspace_id)}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_visitor_token(settings: Settings, token: str) -> Visitor:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("visitor token is missing or invalid") from error
    return Visitor(claims["sub"], UUID(claims["workspace_id"]))
