from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentIdentity
from baton.modules.inbox_counts import service
from baton.modules.inbox_counts.schemas import InboxCounts

router = APIRouter(tags=["inbox"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/inbox/counts")
def get_inbox_counts(identity: CurrentIdentity, database: DatabaseDependency) -> InboxCounts:
    with database.begin() as session:
        return service.get_inbox_counts(session, identity.member, identity.workspace)
