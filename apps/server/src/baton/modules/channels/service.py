"""Connects a workspace to WhatsApp. No transaction is open during a Cloud API call."""

from typing import TypeGuard
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from baton.core.context import AppContext
from baton.core.errors import ApiError, NotFoundError
from baton.core.jobs import enqueue_job
from baton.models.message_codes import DeliveryFailure
from baton.models.workspace import Workspace
from baton.modules.channels.errors import (
    AccessTokenRejectedError,
    AccountRestrictedError,
    BusinessAccountNotFoundError,
    PhoneNumberInUseError,
    PhoneNumberNotFoundError,
    VerificationUnavailableError,
)
from baton.modules.channels.queries import get_whatsapp_channel
from baton.modules.channels.schemas import WhatsAppChannelResponse, WhatsAppConnectionRequest
from baton.modules.templates.jobs import SyncTemplatesJob
from baton.modules.whatsapp.error_codes import get_delivery_failure
from baton.modules.whatsapp.health import (
    clear_channel_failure,
    record_accepted_request,
    record_channel_failure,
)
from baton.modules.workspaces.credentials import get_whatsapp_credentials, set_whatsapp_credentials
from baton.providers.whatsapp.interface import (
    BusinessPhoneNumber,
    WhatsAppCredentials,
    WhatsAppError,
    WhatsAppRejectedError,
)


def connect_whatsapp(
    context: AppContext, workspace_id: UUID, request: WhatsAppConnectionRequest
) -> WhatsAppChannelResponse:
    credentials = WhatsAppCredentials(**request.model_dump())
    phone_number = verify_and_subscribe(context, credentials)
    with context.database.begin() as session:
        workspace = session.get_one(Workspace, workspace_id)
        set_whatsapp_credentials(context.settings, workspace, credentials)
        set_phone_number_profile(workspace, phone_number)
        clear_channel_failure(session, workspace)
        try:
            session.flush()
        except IntegrityError as error:
            raise PhoneNumberInUseError(
                f"phone_number_id={credentials.phone_number_id} belongs to another workspace"
            ) from error
        enqueue_job(session, SyncTemplatesJob(workspace_id=workspace_id))
        return get_whatsapp_channel(session, context.settings, workspace_id)


def verify_and_subscribe(
    context: AppContext, credentials: WhatsAppCredentials
) -> BusinessPhoneNumber:
    try:
        phone_number = context.providers.whatsapp.find_phone_number(credentials)
        if phone_number is None:
            raise PhoneNumberNotFoundError(
                f"phone_number_id={credentials.phone_number_id} is not in "
                f"business_account_id={credentials.business_account_id}"
            )
        context.providers.whatsapp.subscribe_app(credentials)
    except WhatsAppError as error:
        raise convert_verification_error(error) from error
    return phone_number


def is_permanent_rejection(error: WhatsAppError) -> TypeGuard[WhatsAppRejectedError]:
    return isinstance(error, WhatsAppRejectedError) and not error.is_retryable


def convert_verification_error(error: WhatsAppError) -> ApiError:
    if not is_permanent_rejection(error):
        return VerificationUnavailableError(str(error))
    failure = get_delivery_failure(error.code)
    if failure is DeliveryFailure.CHANNEL_DISCONNECTED:
        return AccessTokenRejectedError(str(error))
    if failure is DeliveryFailure.ACCOUNT_RESTRICTED:
        return AccountRestrictedError(str(error))
    return BusinessAccountNotFoundError(str(error))


def check_whatsapp_connection(context: AppContext, workspace_id: UUID) -> WhatsAppChannelResponse:
    with context.database.begin() as session:
        workspace = session.get_one(Workspace, workspace_id)
    credentials = get_whatsapp_credentials(context.settings, workspace)
    if credentials is None:
        raise NotFoundError(f"workspace_id={workspace_id} has no WhatsApp connection")
    outcome = probe_credentials(context, credentials)
    with context.database.begin() as session:
        workspace = session.get_one(Workspace, workspace_id)
        if isinstance(outcome, DeliveryFailure):
            record_channel_failure(session, workspace_id, outcome)
        else:
            set_phone_number_profile(workspace, outcome)
            record_accepted_request(session, workspace)
        return get_whatsapp_channel(session, context.settings, workspace_id)


def probe_credentials(
    context: AppContext, credentials: WhatsAppCredentials
) -> BusinessPhoneNumber | DeliveryFailure:
    try:
        phone_number = context.providers.whatsapp.find_phone_number(credentials)
    except WhatsAppError as error:
        if is_permanent_rejection(error):
            return DeliveryFailure.CHANNEL_DISCONNECTED
        raise VerificationUnavailableError(str(error)) from error
    return phone_number or DeliveryFailure.NUMBER_NOT_REGISTERED


def set_phone_number_profile(workspace: Workspace, phone_number: BusinessPhoneNumber) -> None:
    workspace.whatsapp_display_phone_number = phone_number.display_phone_number
    workspace.whatsapp_verified_name = phone_number.verified_name


def disconnect_whatsapp(session: Session, workspace_id: UUID) -> None:
    workspace = session.get_one(Workspace, workspace_id)
    workspace.whatsapp_phone_number_id = workspace.whatsapp_business_account_id = None
    workspace.whatsapp_encrypted_access_token = None
    workspace.whatsapp_display_phone_number = workspace.whatsapp_verified_name = None
    clear_channel_failure(session, workspace)
    enqueue_job(session, SyncTemplatesJob(workspace_id=workspace_id))
