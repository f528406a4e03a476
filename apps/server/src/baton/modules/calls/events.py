from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from baton.core.events import EventDefinition, EventReference
from baton.core.schemas import ResponseModel
from baton.models.call import Call
from baton.modules.calls.schemas import CallResponse


class CallStateEvent(ResponseModel):
    """Sent to the member who placed the call."""

    type: Literal["call.state"] = "call.state"
    call: CallResponse


def load_call_events(
    session: Session, reference: EventReference, _member_ids: set[UUID]
) -> dict[UUID, CallStateEvent]:
    call = CallResponse.model_validate(session.get_one(Call, reference.entity_id))
    return {call.member_id: CallStateEvent(call=call)}


EVENTS = [EventDefinition("call.state", CallStateEvent, load_call_events)]
