from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.core.errors import ForbiddenError, NotFoundError
from baton.models.call import Call, CallFailure
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.modules.calls.errors import (
    CallbackPhoneMissingError,
    CallingNotConfiguredError,
    CallingUnavailableError,
    CallInProgressError,
    ContactPhoneMissingError,
)
from baton.modules.calls.listener import is_listener_connected
from baton.modules.calls.schemas import CallingStatus, CallResponse
from baton.modules.calls.state_machine import apply_ending, apply_start, lock_call
from baton.modules.conversations.locking import lock_conversation
from baton.providers.calls.interface import CallProvider
from baton.providers.registry import Providers


def require_call_provider(providers: Providers) -> CallProvider:
    if providers.call_provider is None:
        raise CallingNotConfiguredError("calling requires the ASTERISK_URL setting")
    return providers.call_provider


def find_active_call(session: Session, member: Member) -> Call | None:
    return session.scalar(select(Call).where(Call.member_id == member.id, Call.ended_at.is_(None)))


def get_calling_status(session: Session, providers: Providers, member: Member) -> CallingStatus:
    call = find_active_call(session, member)
    return CallingStatus(
        is_configured=providers.call_provider is not None,
        active_call=CallResponse.model_validate(call) if call else None,
    )


def start_call(
    session: Session, providers: Providers, member: Member, conversation_id: UUID
) -> CallResponse:
    """Place a call, or return the member's active call in this conversation."""
    conversation = lock_conversation(session, member.workspace_id, conversation_id)
    require_call_provider(providers)
    while (call := find_active_call(session, member)) is None:
        insert_call(session, conversation, member)
    if call.conversation_id != conversation_id:
        raise CallInProgressError(
            f"member_id={member.id} already has the active call_id={call.id}",
            call_id=call.id,
            conversation_id=call.conversation_id,
        )
    return CallResponse.model_validate(call)


def insert_call(session: Session, conversation: Conversation, member: Member) -> None:
    """Insert nothing if a concurrent request gave the member an active call."""
    if conversation.contact.phone is None:
        raise ContactPhoneMissingError(f"contact_id={conversation.contact_id} has no phone")
    if member.callback_phone is None:
        raise CallbackPhoneMissingError(f"member_id={member.id} has no callback_phone")
    # Without a listener the phone would ring, and the provider would drop the answered leg.
    if not is_listener_connected(session):
        raise CallingUnavailableError("no worker is connected to the call provider")
    call = session.scalar(
        insert(Call)
        .values(
            workspace_id=member.workspace_id,
            conversation_id=conversation.id,
            member_id=member.id,
            provider_call_id=f"baton-{uuid4()}",
            agent_phone=member.callback_phone,
            customer_phone=conversation.contact.phone,
        )
        .on_conflict_do_nothing()
        .returning(Call)
    )
    if call:
        apply_start(session, call)


def get_call(session: Session, member: Member, call_id: UUID) -> CallResponse:
    call = session.scalar(
        select(Call).where(Call.id == call_id, Call.workspace_id == member.workspace_id)
    )
    if call is None:
        raise NotFoundError(f"call_id={call_id} does not exist")
    return CallResponse.model_validate(call)


def end_call(session: Session, member: Member, call_id: UUID) -> CallResponse:
    if get_call(session, member, call_id).member_id != member.id:
        raise ForbiddenError(f"member_id={member.id} did not place call_id={call_id}")
    call = lock_call(session, call_id)
    apply_ending(session, call, CallFailure.CANCELLED)
    return CallResponse.model_validate(call)
