from fastapi import APIRouter, Request

from baton.providers.mail.interface import Mail

router = APIRouter(prefix="/mail")


@router.get("")
async def list_mail(request: Request) -> list[Mail]:
    return list(request.app.state.mail)


@router.post("")
async def record_mail(mail: Mail, request: Request) -> None:
    request.app.state.mail.append(mail)
