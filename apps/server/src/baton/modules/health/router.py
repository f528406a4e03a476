from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, Request

from baton.core.context import ContextDependency
from baton.core.errors import ApiError, describe_errors
from baton.core.schemas import ResponseModel
from baton.modules.health.readiness import list_failed_checks

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


class NotReadyError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "not_ready"


@router.get("")
async def get_health() -> HealthResponse:
    return HealthResponse()


@router.get("/ready", responses=describe_errors(NotReadyError))
async def get_readiness(request: Request, context: ContextDependency) -> HealthResponse:
    if failed_checks := await list_failed_checks(context, request.app.state.socket_registry):
        raise NotReadyError(f"failed_checks={failed_checks}", failed_checks=failed_checks)
    return HealthResponse()
