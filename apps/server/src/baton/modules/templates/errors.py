from http import HTTPStatus

from baton.core.errors import ApiError


class TemplateSyncError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = "template_sync_failed"


class TemplateUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "template_unavailable"


class TemplateVariablesError(ApiError):
    """`details.variable_keys` lists the variables that are empty, missing or unknown."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "template_parameters_invalid"


class TemplateTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "template_too_long"


TEMPLATE_SEND_ERRORS = (TemplateUnavailableError, TemplateVariablesError, TemplateTooLongError)
