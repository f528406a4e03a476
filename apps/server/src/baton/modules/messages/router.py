from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from baton.core.context import DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentMember
from baton.modules.messages import history, queries, service
from baton.modules.messages.errors import (
    InvalidQuoteError,
    MessageIdConflictError,
    UnseenReplyError,
    WindowClosedError,
)
from baton.modules.messages.schemas import (
    FirstUnreadMessageResponse,
    HistoryQuery,
    MessagePage,
    MessageResponse,
    SendMessageRequest,
)
from baton.modules.templates.errors import TEMPLATE_SEND_ERRORS

router = APIRouter(tags=["messages"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    conversation_id: UUID,
    query: Annotated[HistoryQuery, Query()],
    member: CurrentMember,
    database: DatabaseDependency,
) -> MessagePage:
    with database.begin() as session:
        return history.list_messages(session, member, conversation_id, query)


@router.get("/conversations/{conversation_id}/first-unread-message")
def get_first_unread_message(
    conversation_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> FirstUnreadMessageResponse:
    with database.begin() as session:
        return history.get_first_unread_message(session, member, conversation_id)


@router.post(
    "/conversations/{conversation_id}/messages",
    responses=describe_errors(
        InvalidQuoteError,
        MessageIdConflictError,
        UnseenReplyError,
        WindowClosedError,
        *TEMPLATE_SEND_ERRORS,
    ),
)
def send_message(
    conversation_id: UUID,
    body: SendMessageRequest,
    member: CurrentMember,
    database: DatabaseDependency,
) -> MessageResponse:
    with database.begin() as session:
        return service.send_message(session, member, conversation_id, body)


@router.get("/messages/{message_id}")
def get_message(
    message_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> MessageResponse:
    with database.begin() as session:
        return queries.get_message(session, member.workspace_id, message_id)


@router.post("/messages/{message_id}/retry", responses=describe_errors(WindowClosedError))
def retry_message(
    message_id: UUID, member: CurrentMember, database: DatabaseDependency
) -> MessageResponse:
    with database.begin() as session:
        return service.retry_message(session, member, message_id)
