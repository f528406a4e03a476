from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from baton.core.context import DatabaseDependency
from baton.core.pagination import PageQuery
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.contacts import periods, service
from baton.modules.contacts.schemas import ContactResponse, ContactUpdate, ConversationPeriodPage

router = APIRouter(
    prefix="/contacts/{contact_id}", tags=["contacts"], responses=AUTHENTICATED_ROUTE_ERRORS
)


@router.get("")
def get_contact(
    contact_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> ContactResponse:
    with database.begin() as session:
        return service.get_contact(session, member.workspace_id, contact_id)


@router.patch("")
def update_contact(
    contact_id: UUID, body: ContactUpdate, member: CurrentMember, database: DatabaseDependency
) -> ContactResponse:
    with database.begin() as session:
        return service.update_contact(session, member.workspace_id, contact_id, body)


@router.get("/conversation-periods")
def list_conversation_periods(
    contact_id: UUID,
    query: Annotated[PageQuery, Query()],
    member: CurrentMember,
    database: DatabaseDependency,
) -> ConversationPeriodPage:
    with database.begin() as session:
        return periods.list_conversation_periods(session, member.workspace_id, contact_id, query)
