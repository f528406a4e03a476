from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from baton.core.context import AppContext, ContextDependency
from baton.core.errors import ForbiddenError, NotFoundError, UnauthenticatedError, describe_errors
from baton.models.member import Member, MemberRole
from baton.modules.auth.identity import Identity
from baton.modules.auth.sessions import decode_session_token, load_identity

# The scheme name in the OpenAPI file states which role a route requires.
member_scheme = HTTPBearer(scheme_name="MemberToken", auto_error=False)
admin_scheme = HTTPBearer(scheme_name="AdminToken", auto_error=False)

AUTHENTICATED_ROUTE_ERRORS = describe_errors(UnauthenticatedError, ForbiddenError, NotFoundError)


def authenticate_token(context: AppContext, token: str) -> Identity:
    auth_session_id = decode_session_token(context.settings, token)
    with context.database.begin() as session:
        return load_identity(session, auth_session_id)


def get_identity(
    context: ContextDependency,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(member_scheme)],
) -> Identity:
    return authenticate_token(context, authorization.credentials if authorization else "")


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_current_member(identity: CurrentIdentity) -> Member:
    return identity.member


def get_current_admin(
    context: ContextDependency,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(admin_scheme)],
) -> Member:
    member = get_identity(context, authorization).member
    if member.role is not MemberRole.ADMIN:
        raise ForbiddenError(f"route requires role=admin, but the caller has role={member.role}")
    return member


CurrentMember = Annotated[Member, Depends(get_current_member)]
CurrentAdmin = Annotated[Member, Depends(get_current_admin)]
