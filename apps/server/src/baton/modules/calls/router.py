from uuid import UUID

from fastapi import APIRouter

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.calls import service
from baton.modules.calls.errors import START_CALL_ERRORS
from baton.modules.calls.schemas import CallingStatus, CallResponse

router = APIRouter(tags=["calls"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/me/calling")
def get_calling_status(member: CurrentMember, context: ContextDependency) -> CallingStatus:
    with context.database.begin() as session:
        return service.get_calling_status(session, context.providers, member)


@router.post(
    "/conversations/{conversation_id}/calls", responses=describe_errors(*START_CALL_ERRORS)
)
def start_call(
    conversation_id: UUID, member: CurrentMember, context: ContextDependency
) -> CallResponse:
    with context.database.begin() as session:
        return service.start_call(session, context.providers, member, conversation_id)


@router.get("/calls/{call_id}")
def get_call(call_id: UUID, member: CurrentMember, database: DatabaseDependency) -> CallResponse:
    with database.begin() as session:
        return service.get_call(session, member, call_id)


@router.post("/calls/{call_id}/end")
def end_call(call_id: UUID, member: CurrentMember, database: DatabaseDependency) -> CallResponse:
    with database.begin() as session:
        return service.end_call(session, member, call_id)
