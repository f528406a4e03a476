"""The Graph API routes that verify and subscribe a business account."""

from typing import Any

from fastapi import APIRouter, Depends

from dev.simulator.whatsapp import account
from dev.simulator.whatsapp.graph_api import (
    INVALID_PARAMETER_CODE,
    GraphApiError,
    require_access_token,
)
from dev.simulator.whatsapp.state import WhatsAppDependency


async def require_known_account(business_account_id: str) -> None:
    if business_account_id != account.BUSINESS_ACCOUNT_ID:
        raise GraphApiError(INVALID_PARAMETER_CODE, f"id={business_account_id} does not exist")


router = APIRouter(
    prefix="/graph/{business_account_id}",
    dependencies=[Depends(require_access_token), Depends(require_known_account)],
)


@router.get("/phone_numbers")
async def list_phone_numbers(whatsapp: WhatsAppDependency) -> dict[str, Any]:
    profile = {
        "display_phone_number": account.FORMATTED_PHONE_NUMBER,
        "verified_name": account.VERIFIED_NAME,
    }
    return {"data": [{"id": number_id, **profile} for number_id in whatsapp.phone_number_ids]}


@router.post("/subscribed_apps")
async def subscribe_app(business_account_id: str, whatsapp: WhatsAppDependency) -> dict[str, bool]:
    whatsapp.subscribed_account_ids.add(business_account_id)
    return {"success": True}
