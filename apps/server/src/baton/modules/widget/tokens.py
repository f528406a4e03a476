"""Visitor tokens. Issuing one stores nothing: the contact is created by the first message."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from baton.core.clock import get_current_time
from baton.core.settings import Settings
from baton.modules.auth.signed_tokens import decode_token, encode_token

TOKEN_PURPOSE = "visitor-token"
TOKEN_LIFETIME = timedelta(days=90)
# The widget reconnects its socket for each new token, so a younger token is kept.
MIN_RENEWAL_AGE = timedelta(days=1)


@dataclass(frozen=True)
class Visitor:
    id: str
    workspace_id: UUID
    token_expires_at: datetime


def encode_visitor_token(settings: Settings, workspace_id: UUID, visitor_id: str) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIME
    claims = {"sub": visitor_id, "workspace_id": str(workspace_id), "exp": expires_at}
    return encode_token(settings, TOKEN_PURPOSE, claims)


def create_visitor_token(settings: Settings, workspace_id: UUID) -> str:
    return encode_visitor_token(settings, workspace_id, uuid4().hex)


def renew_visitor_token(settings: Settings, visitor: Visitor) -> str | None:
    """Return None while the visitor's token is younger than MIN_RENEWAL_AGE."""
    if visitor.token_expires_at > get_current_time() + TOKEN_LIFETIME - MIN_RENEWAL_AGE:
        return None
    return encode_visitor_token(settings, visitor.workspace_id, visitor.id)


def decode_visitor_token(settings: Settings, token: str) -> Visitor:
    claims = decode_token(settings, TOKEN_PURPOSE, token)
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return Visitor(claims["sub"], UUID(claims["workspace_id"]), expires_at)
