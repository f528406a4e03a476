"""The provider requests of a call. No request runs inside a transaction, and no dial repeats."""

from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.tasks import Task
from baton.models.call import Call, CallFailure, CallState
from baton.modules.calls.jobs import (
    BridgeCallJob,
    DialAgentJob,
    DialCustomerJob,
    ExpireCallJob,
    HangUpCallJob,
)
from baton.modules.calls.service import require_call_provider
from baton.modules.calls.state_machine import (
    apply_bridged,
    apply_customer_dialed,
    apply_ending,
    apply_timeout,
    lock_call,
)
from baton.providers.calls.interface import CallProviderError

logger = structlog.get_logger()


@contextmanager
def fail_call_on_provider_error(context: AppContext, call: Call) -> Iterator[None]:
    try:
        yield
    except CallProviderError as error:
        logger.warning("call_request_failed", call_id=call.id, error=str(error))
        with context.database.begin() as session:
            apply_ending(session, lock_call(session, call.id), CallFailure.PROVIDER_ERROR)


def dial_agent(context: AppContext, job: DialAgentJob) -> None:
    with context.database.begin() as session:
        call = lock_call(session, job.call_id)
        # After an outage, this job can run before the overdue `ExpireCallJob`.
        apply_timeout(session, call)
        if call.ended_at or call.agent_dialed_at:
            return
        call.agent_dialed_at = get_current_time()
    with fail_call_on_provider_error(context, call):
        require_call_provider(context.providers).dial_agent(call.provider_call_id, call.agent_phone)


def dial_customer(context: AppContext, job: DialCustomerJob) -> None:
    with context.database.begin() as session:
        call = lock_call(session, job.call_id)
        apply_timeout(session, call)
        should_dial = call.state is CallState.AGENT_ANSWERED and call.customer_dialed_at is None
        if should_dial:
            call.customer_dialed_at = get_current_time()
    if should_dial:
        with fail_call_on_provider_error(context, call):
            provider = require_call_provider(context.providers)
            provider.dial_customer(call.provider_call_id, call.customer_phone)
    with context.database.begin() as session:
        apply_customer_dialed(session, lock_call(session, job.call_id))


def bridge_call(context: AppContext, job: BridgeCallJob) -> None:
    with context.database.begin() as session:
        call = session.get_one(Call, job.call_id)
    if call.state is not CallState.DIALING_CUSTOMER:
        return
    with fail_call_on_provider_error(context, call):
        require_call_provider(context.providers).bridge_call(call.provider_call_id)
    with context.database.begin() as session:
        apply_bridged(session, lock_call(session, job.call_id))


def hang_up_call(context: AppContext, job: HangUpCallJob) -> None:
    with context.database.begin() as session:
        call = session.get_one(Call, job.call_id)
    require_call_provider(context.providers).end_call(call.provider_call_id)


def expire_call(context: AppContext, job: ExpireCallJob) -> None:
    with context.database.begin() as session:
        apply_timeout(session, lock_call(session, job.call_id))


TASKS = [
    Task(DialAgentJob, dial_agent),
    Task(DialCustomerJob, dial_customer),
    Task(BridgeCallJob, bridge_call),
    Task(HangUpCallJob, hang_up_call),
    Task(ExpireCallJob, expire_call),
]
