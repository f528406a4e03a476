from http import HTTPStatus
from typing import Any, ClassVar

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """An expected failure. Clients branch on `code` and choose their own wording."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidRequestError(ApiError):
    """`details.fields` maps each invalid field's name to an error type."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` argument of a route from the errors that it raises."""
    codes_by_status: dict[int, list[str]] = {}
    for error_class in error_classes:
        codes_by_status.setdefault(error_class.status.value, []).append(error_class.code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status, codes in codes_by_status.items()
    }
