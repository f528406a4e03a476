from fastapi import APIRouter, Request
from pydantic import BaseModel

router = APIRouter(prefix="/pushes")


class RecordedPush(BaseModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


@router.get("")
async def list_pushes(request: Request) -> list[RecordedPush]:
    return list(request.app.state.pushes)


@router.post("")
async def record_push(push: RecordedPush, request: Request) -> None:
    request.app.state.pushes.append(push)
