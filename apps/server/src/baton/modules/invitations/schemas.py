from datetime import datetime
from uuid import UUID

from pydantic import field_validator

from baton.core.schemas import Email, Name, RequestModel, ResponseModel
from baton.models.member import MemberRole
from baton.modules.link_pages.forms import PasswordForm


class InvitationRequest(RequestModel):
    email: Email
    role: MemberRole = MemberRole.AGENT

    @field_validator("email")
    @classmethod
    def refuse_encoded_word(cls, email: str) -> str:
        # A mail header decodes an RFC 2047 encoded word, which would change the address.
        if "=?" in email:
            raise ValueError("email must not contain '=?'")
        return email


class InvitationResponse(ResponseModel):
    id: UUID
    email: str
    role: MemberRole
    has_failed_delivery: bool
    expires_at: datetime


class IssuedInvitation(InvitationResponse):
    """`link` is set only when mail is not configured, for the admin to share."""

    link: str | None = None


class InvitationPage(ResponseModel):
    items: list[InvitationResponse]
    next_cursor: None = None


class AcceptanceForm(PasswordForm):
    display_name: Name
