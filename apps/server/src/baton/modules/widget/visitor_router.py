from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.core.pagination import PageQuery
from baton.core.rate_limits import RateLimitedError, enforce_rate_limit
from baton.modules.widget import queries, service
from baton.modules.widget.dependencies import (
    VISITOR_ROUTE_ERRORS,
    CurrentVisitor,
    EmbeddingWorkspace,
    build_address_subject,
    enforce_message_limits,
)
from baton.modules.widget.limits import VISITOR_RATE_LIMIT
from baton.modules.widget.schemas import (
    VisitorContactUpdate,
    VisitorMessage,
    VisitorMessagePage,
    VisitorReceiptRequest,
    VisitorTextRequest,
    VisitorTokenResponse,
    WidgetConfig,
)
from baton.modules.widget.tokens import create_visitor_token, renew_visitor_token

router = APIRouter(prefix="/widget", tags=["widget"], responses=VISITOR_ROUTE_ERRORS)


@router.get("/workspaces/{workspace_id}")
def get_widget_config(workspace: EmbeddingWorkspace) -> WidgetConfig:
    return WidgetConfig.model_validate(workspace)


@router.post("/workspaces/{workspace_id}/visitors", responses=describe_errors(RateLimitedError))
def create_visitor(
    workspace: EmbeddingWorkspace, request: Request, context: ContextDependency
) -> VisitorTokenResponse:
    address_subject = build_address_subject(request, workspace.id)
    enforce_rate_limit(context.database, VISITOR_RATE_LIMIT, address_subject)
    return VisitorTokenResponse(token=create_visitor_token(context.settings, workspace.id))


@router.get("/messages")
def list_visitor_messages(
    query: Annotated[PageQuery, Query()], visitor: CurrentVisitor, context: ContextDependency
) -> VisitorMessagePage:
    with context.database.begin() as session:
        page = queries.list_messages(session, visitor, query)
    page.renewed_token = renew_visitor_token(context.settings, visitor)
    return page


@router.post(
    "/messages",
    dependencies=[Depends(enforce_message_limits)],
    responses=describe_errors(RateLimitedError),
)
def send_visitor_text(
    body: VisitorTextRequest, visitor: CurrentVisitor, database: DatabaseDependency
) -> VisitorMessage:
    with database.begin() as session:
        return service.receive_text(session, visitor, body)


@router.post("/receipts", status_code=HTTPStatus.NO_CONTENT)
def send_visitor_receipt(
    body: VisitorReceiptRequest, visitor: CurrentVisitor, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        service.record_receipt(session, visitor, body)


@router.patch(
    "/contact",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(enforce_message_limits)],
    responses=describe_errors(RateLimitedError),
)
def update_visitor_contact(
    body: VisitorContactUpdate, visitor: CurrentVisitor, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        service.update_contact(session, visitor, body)
