from datetime import timedelta

from fastapi import APIRouter

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.templates import queries, synchronization
from baton.modules.templates.errors import TemplateSyncError
from baton.modules.templates.schemas import TemplatePage
from baton.providers.whatsapp.interface import WhatsAppError

# WhatsApp allows a new account 200 management requests per hour, and each page is one request.
SYNC_RATE_LIMIT = RateLimit("template_sync", max_request_count=10, interval=timedelta(minutes=10))

router = APIRouter(prefix="/templates", tags=["templates"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("")
def list_templates(member: CurrentMember, database: DatabaseDependency) -> TemplatePage:
    with database.begin() as session:
        return queries.list_approved_templates(session, member.workspace_id)


@router.post("/sync", responses=describe_errors(RateLimitedError, TemplateSyncError))
def sync_templates(member: CurrentMember, context: ContextDependency) -> TemplatePage:
    enforce_rate_limit(context.database, SYNC_RATE_LIMIT, str(member.workspace_id))
    try:
        synchronization.sync_templates(context, member.workspace_id)
    except WhatsAppError as error:
        raise TemplateSyncError(str(error)) from error
    return list_templates(member, context.database)
