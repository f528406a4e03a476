from typing import Annotated

from fastapi import APIRouter, Query

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.reports import service
from baton.modules.reports.schemas import ReportQuery, ReportSummary

router = APIRouter(prefix="/reports", tags=["reports"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/summary")
def get_report_summary(
    query: Annotated[ReportQuery, Query()], admin: CurrentAdmin, database: DatabaseDependency
) -> ReportSummary:
    with database.begin() as session:
        return service.get_report_summary(session, admin.workspace_id, query)
