from http import HTTPStatus

from baton.core.errors import ApiError


class MailNotConfiguredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "mail_not_configured"
