"""Every transition of a call. Repeated and late inputs leave the state unchanged.

dialing_agent → agent_answered → dialing_customer → connected → completed; a call that ends before
`connected` is `failed`. Callers pass a call that `lock_call` returned.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.events import EventReference, publish_event
from baton.core.jobs import enqueue_job
from baton.models.call import Call, CallFailure, CallState
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.message_codes import SystemEventKind
from baton.modules.calls.jobs import (
    BridgeCallJob,
    DialAgentJob,
    DialCustomerJob,
    ExpireCallJob,
    HangUpCallJob,
)
from baton.modules.calls.outcome_text import describe_outcome
from baton.modules.conversations.history import append_system_event
from baton.modules.conversations.locking import lock_conversation
from baton.providers.calls.interface import RING_TIMEOUT_SECONDS, CallLeg, LegStatus

# The provider reports an unanswered leg itself. This timeout applies when that event is lost.
STATE_TIMEOUT = timedelta(seconds=RING_TIMEOUT_SECONDS + 1)
TIMEOUT_FAILURES = {
    CallState.DIALING_AGENT: CallFailure.AGENT_NO_ANSWER,
    CallState.AGENT_ANSWERED: CallFailure.PROVIDER_ERROR,
    CallState.DIALING_CUSTOMER: CallFailure.CUSTOMER_NO_ANSWER,
}
LEG_FAILURES = {
    (CallLeg.AGENT, LegStatus.ENDED): CallFailure.AGENT_NO_ANSWER,
    (CallLeg.AGENT, LegStatus.BUSY): CallFailure.AGENT_BUSY,
    (CallLeg.AGENT, LegStatus.UNREACHABLE): CallFailure.AGENT_UNREACHABLE,
    (CallLeg.CUSTOMER, LegStatus.ENDED): CallFailure.CUSTOMER_NO_ANSWER,
    (CallLeg.CUSTOMER, LegStatus.BUSY): CallFailure.CUSTOMER_BUSY,
    (CallLeg.CUSTOMER, LegStatus.UNREACHABLE): CallFailure.CUSTOMER_UNREACHABLE,
}


def lock_call(session: Session, call_id: UUID) -> Call:
    """Lock the call's conversation. `call_id` is trusted: it is not scoped to a workspace."""
    call = session.get_one(Call, call_id)
    lock_conversation(session, call.workspace_id, call.conversation_id)
    session.refresh(call)
    return call


def list_dialed_legs(call: Call) -> list[CallLeg]:
    dial_times = {CallLeg.AGENT: call.agent_dialed_at, CallLeg.CUSTOMER: call.customer_dialed_at}
    return [leg for leg, dialed_at in dial_times.items() if dialed_at]


def apply_start(session: Session, call: Call) -> None:
    set_state(session, call, CallState.DIALING_AGENT)
    enqueue_job(session, DialAgentJob(call_id=call.id))


def apply_leg_status(session: Session, call: Call, leg: CallLeg, status: LegStatus) -> None:
    if status is LegStatus.RINGING or leg not in list_dialed_legs(call):
        return
    if status is LegStatus.ANSWERED:
        apply_answer(session, call, leg)
    elif leg is CallLeg.AGENT and call.state is not CallState.DIALING_AGENT:
        apply_ending(session, call, CallFailure.CANCELLED)
    else:
        apply_ending(session, call, LEG_FAILURES[leg, status])


def apply_answer(session: Session, call: Call, leg: CallLeg) -> None:
    if call.ended_at:
        # A dial request that timed out can take effect after the first hang-up.
        enqueue_job(session, HangUpCallJob(call_id=call.id))
    elif leg is CallLeg.CUSTOMER:
        enqueue_job(session, BridgeCallJob(call_id=call.id))
    elif call.state is CallState.DIALING_AGENT:
        set_state(session, call, CallState.AGENT_ANSWERED)
        enqueue_job(session, DialCustomerJob(call_id=call.id))


def apply_customer_dialed(session: Session, call: Call) -> None:
    if call.state is CallState.AGENT_ANSWERED:
        set_state(session, call, CallState.DIALING_CUSTOMER)


def apply_bridged(session: Session, call: Call) -> None:
    if call.state is CallState.DIALING_CUSTOMER:
        call.connected_at = get_current_time()
        set_state(session, call, CallState.CONNECTED)


def apply_timeout(session: Session, call: Call) -> None:
    if call.state_expires_at and call.state_expires_at <= get_current_time():
        apply_ending(session, call, TIMEOUT_FAILURES[call.state])


def apply_ending(session: Session, call: Call, failure: CallFailure) -> None:
    """End the call. `failure` is stored only if the call never connected."""
    if call.ended_at:
        return
    call.ended_at = get_current_time()
    if call.connected_at:
        call.duration_s = round((call.ended_at - call.connected_at).total_seconds())
        set_state(session, call, CallState.COMPLETED)
    else:
        call.failure = failure
        set_state(session, call, CallState.FAILED)
    enqueue_job(session, HangUpCallJob(call_id=call.id))
    conversation = session.get_one(Conversation, call.conversation_id)
    member = session.get_one(Member, call.member_id)
    body = describe_outcome(call, member.display_name)
    append_system_event(session, conversation, SystemEventKind.CALL, body, member)


def set_state(session: Session, call: Call, state: CallState) -> None:
    call.state = state
    call.state_expires_at = None
    if state in TIMEOUT_FAILURES:
        call.state_expires_at = get_current_time() + STATE_TIMEOUT
        enqueue_job(session, ExpireCallJob(call_id=call.id), run_at=call.state_expires_at)
    reference = EventReference(type="call.state", workspace_id=call.workspace_id, entity_id=call.id)
    publish_event(session, reference)
