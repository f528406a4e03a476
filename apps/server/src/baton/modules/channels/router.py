from datetime import timedelta

from fastapi import APIRouter

from baton.core.context import ContextDependency
from baton.core.errors import describe_errors
from baton.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from baton.modules.auth.dependencies import AUTHENTICATED_ROUTE_ERRORS, CurrentAdmin
from baton.modules.channels import errors, queries, service
from baton.modules.channels.schemas import WhatsAppChannelResponse, WhatsAppConnectionRequest

# The Cloud API allows as few as 200 account requests per hour, which template listing also needs.
VERIFICATION_LIMIT = RateLimit("whatsapp_verification", 10, timedelta(minutes=10))

router = APIRouter(
    prefix="/channels/whatsapp", tags=["channels"], responses=AUTHENTICATED_ROUTE_ERRORS
)


@router.get("")
def get_whatsapp_channel(
    admin: CurrentAdmin, context: ContextDependency
) -> WhatsAppChannelResponse:
    with context.database.begin() as session:
        return queries.get_whatsapp_channel(session, context.settings, admin.workspace_id)


@router.put(
    "",
    responses=describe_errors(
        errors.AccessTokenRejectedError,
        errors.AccountRestrictedError,
        errors.BusinessAccountNotFoundError,
        errors.PhoneNumberInUseError,
        errors.PhoneNumberNotFoundError,
        errors.VerificationUnavailableError,
        RateLimitedError,
    ),
)
def connect_whatsapp(
    body: WhatsAppConnectionRequest, admin: CurrentAdmin, context: ContextDependency
) -> WhatsAppChannelResponse:
    enforce_rate_limit(context.database, VERIFICATION_LIMIT, str(admin.workspace_id))
    return service.connect_whatsapp(context, admin.workspace_id, body)


@router.post(
    "/check", responses=describe_errors(errors.VerificationUnavailableError, RateLimitedError)
)
def check_whatsapp_connection(
    admin: CurrentAdmin, context: ContextDependency
) -> WhatsAppChannelResponse:
    enforce_rate_limit(context.database, VERIFICATION_LIMIT, str(admin.workspace_id))
    return service.check_whatsapp_connection(context, admin.workspace_id)


@router.delete("")
def disconnect_whatsapp(admin: CurrentAdmin, context: ContextDependency) -> WhatsAppChannelResponse:
    with context.database.begin() as session:
        service.disconnect_whatsapp(session, admin.workspace_id)
        return queries.get_whatsapp_channel(session, context.settings, admin.workspace_id)
