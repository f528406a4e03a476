from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.core.schemas import ResponseModel
from baton.models.call import CallFailure, CallState


class CallResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    member_id: UUID
    state: CallState
    failure: CallFailure | None
    provider_call_id: str
    started_at: datetime
    connected_at: datetime | None
    ended_at: datetime | None
    duration_s: int | None = Field(description="From `connected_at` to `ended_at`.")


class CallingStatus(ResponseModel):
    is_configured: bool
    active_call: CallResponse | None
