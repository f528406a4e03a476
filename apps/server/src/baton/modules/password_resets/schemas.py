from baton.core.schemas import Email, RequestModel
from baton.modules.auth.passwords import NewPassword


class PasswordResetRequest(RequestModel):
    email: Email


class NewCredentials(RequestModel):
    email: Email
    password: NewPassword
