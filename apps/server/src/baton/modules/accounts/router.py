from http import HTTPStatus

from fastapi import APIRouter

from baton.core.client_address import ClientAddress
from baton.core.context import ContextDependency, DatabaseDependency
from baton.core.errors import UnauthenticatedError, describe_errors
from baton.core.rate_limits import RateLimitedError
from baton.modules.accounts import service
from baton.modules.accounts.credentials import verify_credentials
from baton.modules.accounts.errors import InvalidCredentialsError, NoWorkspaceError
from baton.modules.accounts.schemas import (
    AccountResponse,
    LoginRequest,
    LoginResponse,
    PasswordChange,
    ProfileUpdate,
)
from baton.modules.auth.dependencies import (
    AUTHENTICATED_ROUTE_ERRORS,
    CurrentIdentity,
    CurrentMember,
)
from baton.modules.auth.sessions import revoke_sessions
from baton.modules.members.schemas import ProfileResponse

router = APIRouter(tags=["accounts"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.post(
    "/auth/login",
    responses=describe_errors(InvalidCredentialsError, NoWorkspaceError, RateLimitedError),
)
def create_session(
    body: LoginRequest, client_address: ClientAddress, context: ContextDependency
) -> LoginResponse:
    user = verify_credentials(context.database, body.email, body.password, client_address)
    with context.database.begin() as session:
        return service.sign_in_user(session, context.settings, user)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def delete_session(identity: CurrentIdentity, database: DatabaseDependency) -> None:
    with database.begin() as session:
        revoke_sessions(session, identity.member, [identity.auth_session_id])


@router.get("/me")
def get_account(identity: CurrentIdentity) -> AccountResponse:
    return AccountResponse.model_validate(identity)


@router.patch("/me")
def update_profile(
    body: ProfileUpdate, member: CurrentMember, database: DatabaseDependency
) -> ProfileResponse:
    with database.begin() as session:
        return service.update_profile(session, member, body)


@router.put(
    "/me/password",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(UnauthenticatedError, InvalidCredentialsError, RateLimitedError),
)
def change_password(
    body: PasswordChange,
    identity: CurrentIdentity,
    client_address: ClientAddress,
    database: DatabaseDependency,
) -> None:
    """Revokes the member's other sessions and clears their push token."""
    service.change_password(database, identity, body, client_address)
