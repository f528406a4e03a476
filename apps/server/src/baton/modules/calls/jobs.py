from uuid import UUID

from baton.core.jobs import Job


class CallCommandJob(Job):
    """A provider request. A call's requests run in order, so a hang-up never precedes a dial."""

    call_id: UUID

    def get_ordering_key(self) -> str:
        return f"call:{self.call_id}"


class DialAgentJob(CallCommandJob):
    kind = "dial_agent"


class DialCustomerJob(CallCommandJob):
    kind = "dial_customer"


class BridgeCallJob(CallCommandJob):
    kind = "bridge_call"


class HangUpCallJob(CallCommandJob):
    kind = "hang_up_call"


class ExpireCallJob(Job):
    """Fails a call whose `state_expires_at` has passed."""

    kind = "expire_call"

    call_id: UUID
