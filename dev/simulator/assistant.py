from typing import Literal

from fastapi import APIRouter, Request
from pydantic import BaseModel, Field

router = APIRouter(prefix="/assistant")


class AssistantBehavior(BaseModel):
    mode: Literal["knowledge", "text", "handoff", "error", "timeout"] = "knowledge"
    delay_seconds: float = Field(default=0, ge=0, le=60)


@router.get("")
async def get_assistant_behavior(request: Request) -> AssistantBehavior:
    behavior: AssistantBehavior = request.app.state.assistant_behavior
    return behavior


@router.put("")
async def set_assistant_behavior(
    behavior: AssistantBehavior, request: Request
) -> AssistantBehavior:
    request.app.state.assistant_behavior = behavior
    return behavior
