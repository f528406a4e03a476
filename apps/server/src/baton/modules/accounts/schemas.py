from baton.core.phones import Phone
from baton.core.schemas import Email, Name, RequestModel, ResponseModel
from baton.modules.auth.passwords import NewPassword, Password
from baton.modules.members.schemas import ProfileResponse
from baton.modules.workspaces.schemas import WorkspaceSummary


class LoginRequest(RequestModel):
    email: Email
    password: Password


class ProfileUpdate(RequestModel):
    """Omitted and null fields are unchanged, except that a null `callback_phone` removes it."""

    display_name: Name | None = None
    callback_phone: Phone | None = None
    available: bool | None = None
    notify_messages: bool | None = None
    notify_assignments: bool | None = None


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class AccountResponse(ResponseModel):
    member: ProfileResponse
    workspace: WorkspaceSummary


class LoginResponse(AccountResponse):
    token: str
