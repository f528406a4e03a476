from typing import Annotated

from fastapi import APIRouter, Query

from baton.core.context import DatabaseDependency
from baton.core.pagination import PageQuery
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.inbox import service
from baton.modules.inbox.schemas import ConversationPage

router = APIRouter(tags=["inbox"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/conversations")
def list_conversations(
    query: Annotated[PageQuery, Query()], member: CurrentMember, database: DatabaseDependency
) -> ConversationPage:
    with database.begin() as session:
        return service.list_conversations(session, member, query)
