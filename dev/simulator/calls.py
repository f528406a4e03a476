"""A fake phone network. A leg's status follows from the selected outcome and the leg's age."""

import time
from dataclasses import dataclass, field
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request
from pydantic import BaseModel

from baton.providers.calls.interface import RING_TIMEOUT_SECONDS, CallLeg, LegStatus

# Long enough for a person to see each state in the app.
STEP_SECONDS = 1.5

router = APIRouter(prefix="/calls")


class CallBehavior(BaseModel):
    outcome: Literal["connected", "agent_no_answer", "customer_busy"] = "connected"


class DialRequest(BaseModel):
    provider_call_id: str
    leg: CallLeg
    phone: str


class LegReport(DialRequest):
    status: LegStatus


@dataclass
class FakeLeg:
    request: DialRequest
    ringing_ends_at: float
    status_after_ringing: LegStatus


@dataclass
class FakePhoneNetwork:
    behavior: CallBehavior = field(default_factory=CallBehavior)
    legs: list[FakeLeg] = field(default_factory=list)
    ended_legs: set[tuple[str, CallLeg]] = field(default_factory=set)

    def dial_leg(self, request: DialRequest) -> None:
        match (self.behavior.outcome, request.leg):
            case ("agent_no_answer", CallLeg.AGENT):
                leg = FakeLeg(request, time.time() + RING_TIMEOUT_SECONDS, LegStatus.ENDED)
            case ("customer_busy", CallLeg.CUSTOMER):
                leg = FakeLeg(request, time.time() + STEP_SECONDS, LegStatus.BUSY)
            case _:
                leg = FakeLeg(request, time.time() + STEP_SECONDS, LegStatus.ANSWERED)
        self.legs.append(leg)

    def get_status(self, leg: FakeLeg) -> LegStatus:
        if (leg.request.provider_call_id, leg.request.leg) in self.ended_legs:
            return LegStatus.ENDED
        return LegStatus.RINGING if time.time() < leg.ringing_ends_at else leg.status_after_ringing


async def get_phone_network(request: Request) -> FakePhoneNetwork:
    network: FakePhoneNetwork = request.app.state.phone_network
    return network


NetworkDependency = Annotated[FakePhoneNetwork, Depends(get_phone_network)]


@router.get("")
async def get_call_behavior(network: NetworkDependency) -> CallBehavior:
    return network.behavior


@router.put("")
async def set_call_behavior(behavior: CallBehavior, network: NetworkDependency) -> CallBehavior:
    network.behavior = behavior
    return behavior


@router.post("/legs")
async def dial_leg(request: DialRequest, network: NetworkDependency) -> None:
    network.dial_leg(request)


@router.get("/legs")
async def list_legs(network: NetworkDependency) -> list[LegReport]:
    return [
        LegReport(**leg.request.model_dump(), status=network.get_status(leg))
        for leg in network.legs
    ]


@router.delete("/legs/{provider_call_id}/{leg}")
async def hang_up_leg(provider_call_id: str, leg: CallLeg, network: NetworkDependency) -> None:
    network.ended_legs.add((provider_call_id, leg))
