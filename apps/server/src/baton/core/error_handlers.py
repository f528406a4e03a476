"""Converts every failure to the `{code, message, details}` response body."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from baton.core.errors import ApiError, ErrorResponse, InvalidRequestError
from baton.core.text import sanitize_text

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(mode="json"), error.status)


def build_status_response(
    status: HTTPStatus, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=f"http_{status.value}", message=message, details={})
    return JSONResponse(body.model_dump(), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = {sanitize_text(str(item["loc"][-1])): item for item in error.errors()}
        message = "; ".join(f"{field}: {item['msg']}" for field, item in problems.items())
        fields = {field: item["type"] for field, item in problems.items()}
        return build_error_response(InvalidRequestError(sanitize_text(message), fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_status_response(HTTPStatus(error.status_code), error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_operation_failed", exc_info=error)
        return build_status_response(HTTPStatus.SERVICE_UNAVAILABLE, "database operation failed")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_status_response(HTTPStatus.INTERNAL_SERVER_ERROR, "unhandled server error")
