from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from baton.core.client_address import get_client_address
from baton.core.context import AppContext, ContextDependency, DatabaseDependency
from baton.core.errors import NotFoundError, UnauthenticatedError, describe_errors
from baton.core.rate_limits import enforce_rate_limit
from baton.models.workspace import Workspace
from baton.modules.widget import limits
from baton.modules.widget.errors import OriginNotAllowedError
from baton.modules.widget.origins import require_allowed_origin
from baton.modules.widget.tokens import Visitor, decode_visitor_token

visitor_scheme = HTTPBearer(scheme_name="VisitorToken", auto_error=False)

VISITOR_ROUTE_ERRORS = describe_errors(UnauthenticatedError, OriginNotAllowedError, NotFoundError)


def get_request_origin(connection: HTTPConnection) -> str:
    # A browser omits the header from same-origin GET requests.
    return connection.headers.get("origin") or f"{connection.url.scheme}://{connection.url.netloc}"


def build_address_subject(connection: HTTPConnection, workspace_id: UUID) -> str:
    return f"{workspace_id}:{get_client_address(connection)}"


def load_embedding_workspace(
    session: Session, connection: HTTPConnection, workspace_id: UUID
) -> Workspace:
    workspace = session.get(Workspace, workspace_id)
    if workspace is None:
        raise NotFoundError(f"workspace_id={workspace_id} does not exist")
    require_allowed_origin(session, workspace_id, get_request_origin(connection))
    return workspace


def get_embedding_workspace(
    workspace_id: UUID, connection: HTTPConnection, database: DatabaseDependency
) -> Workspace:
    with database.begin() as session:
        return load_embedding_workspace(session, connection, workspace_id)


EmbeddingWorkspace = Annotated[Workspace, Depends(get_embedding_workspace)]


def authenticate_visitor(context: AppContext, connection: HTTPConnection, token: str) -> Visitor:
    visitor = decode_visitor_token(context.settings, token)
    with context.database.begin() as session:
        load_embedding_workspace(session, connection, visitor.workspace_id)
    return visitor


def get_current_visitor(
    connection: HTTPConnection,
    context: ContextDependency,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(visitor_scheme)],
) -> Visitor:
    token = authorization.credentials if authorization else ""
    return authenticate_visitor(context, connection, token)


CurrentVisitor = Annotated[Visitor, Depends(get_current_visitor)]


def enforce_message_limits(
    visitor: CurrentVisitor, connection: HTTPConnection, database: DatabaseDependency
) -> None:
    address_subject = build_address_subject(connection, visitor.workspace_id)
    enforce_rate_limit(database, limits.MESSAGE_RATE_LIMIT, visitor.id)
    enforce_rate_limit(database, limits.ADDRESS_MESSAGE_RATE_LIMIT, address_subject)


def enforce_upload_limits(
    visitor: CurrentVisitor, connection: HTTPConnection, database: DatabaseDependency
) -> None:
    address_subject = build_address_subject(connection, visitor.workspace_id)
    enforce_rate_limit(database, limits.UPLOAD_RATE_LIMIT, visitor.id)
    enforce_rate_limit(database, limits.ADDRESS_UPLOAD_RATE_LIMIT, address_subject)
