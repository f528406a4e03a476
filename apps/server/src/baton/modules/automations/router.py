from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.core.time_zones import list_time_zone_names
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.automations import service
from baton.modules.automations.schemas import Automations, TimeZonePage

router = APIRouter(tags=["automations"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/automations")
def get_automations(admin: CurrentAdmin, database: DatabaseDependency) -> Automations:
    with database.begin() as session:
        return service.get_automations(session, admin.workspace_id)


@router.put("/automations")
def update_automations(
    body: Automations, admin: CurrentAdmin, database: DatabaseDependency
) -> Automations:
    with database.begin() as session:
        return service.update_automations(session, admin.workspace_id, body)


@router.get("/time-zones")
def list_time_zones(_admin: CurrentAdmin) -> TimeZonePage:
    return TimeZonePage(items=list_time_zone_names())
