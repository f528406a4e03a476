from http import HTTPStatus

from fastapi import APIRouter

from baton.core.context import DatabaseDependency
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentIdentity
from baton.modules.push import tokens
from baton.modules.push.schemas import PushTokenRequest

router = APIRouter(tags=["push"], responses=AUTHENTICATED_ROUTE_ERRORS)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    body: PushTokenRequest, identity: CurrentIdentity, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        tokens.register_push_token(session, identity, body)
