from fastapi import APIRouter, Request

from baton.core.context import ContextDependency
from baton.core.errors import describe_errors
from baton.modules.health.errors import NotReadyError
from baton.modules.health.readiness import list_failed_checks
from baton.modules.health.schemas import HealthResponse

router = APIRouter(prefix="/health", tags=["health"])


@router.get("")
async def get_health() -> HealthResponse:
    return HealthResponse()


@router.get("/ready", responses=describe_errors(NotReadyError))
async def get_readiness(request: Request, context: ContextDependency) -> HealthResponse:
    if failed_checks := await list_failed_checks(context, request.app.state.socket_registry):
        raise NotReadyError(f"failed_checks={failed_checks}", failed_checks=failed_checks)
    return HealthResponse()
