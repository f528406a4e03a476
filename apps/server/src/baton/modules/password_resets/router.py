from http import HTTPStatus

from fastapi import APIRouter

from baton.core.client_address import ClientAddress
from baton.core.context import ContextDependency
from baton.core.errors import describe_errors
from baton.core.rate_limits import RateLimitedError
from baton.modules.password_resets import pages, service
from baton.modules.password_resets.errors import MailNotConfiguredError
from baton.modules.password_resets.schemas import PasswordResetRequest

router = APIRouter(tags=["accounts"])
router.include_router(pages.router)


@router.post(
    "/auth/password-resets",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(MailNotConfiguredError, RateLimitedError),
)
def request_password_reset(
    body: PasswordResetRequest, client_address: ClientAddress, context: ContextDependency
) -> None:
    service.request_password_reset(context, body.email, client_address)
