from http import HTTPStatus

from fastapi import APIRouter

from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import describe_errors
from baton.modules.accounts import service
from baton.modules.accounts.errors import InvalidCredentialsError, NoWorkspaceError
from baton.modules.accounts.schemas import AccountResponse, LoginRequest, LoginResponse
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentIdentity
from baton.modules.auth.sessions import revoke_sessions

router = APIRouter(tags=["accounts"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post("/auth/login", responses=describe_errors(InvalidCredentialsError, NoWorkspaceError))
def create_session(body: LoginRequest, context: ContextDependency) -> LoginResponse:
    user = service.verify_credentials(context.database, body.email, body.password)
    with context.database.begin() as session:
        return service.sign_in_user(session, context.settings, user.id)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def delete_session(identity: CurrentIdentity, database: DatabaseDependency) -> None:
    with database.begin() as session:
        revoke_sessions(session, identity.member, [identity.auth_session_id])


@router.get("/me")
def get_account(identity: CurrentIdentity) -> AccountResponse:
    return AccountResponse.model_validate(identity)
