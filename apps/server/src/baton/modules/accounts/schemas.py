from baton.core.schemas import Email, RequestModel, ResponseModel
from baton.modules.auth.passwords import Password
from baton.modules.members.schemas import ProfileResponse
from baton.modules.workspaces.schemas import WorkspaceSummary


class LoginRequest(RequestModel):
    email: Email
    password: Password


class AccountResponse(ResponseModel):
    member: ProfileResponse
    workspace: WorkspaceSummary


class LoginResponse(AccountResponse):
    token: str
