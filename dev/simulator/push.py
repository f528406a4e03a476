"""A fake gorush gateway in synchronous mode. It records the pushes that it would relay."""

from dataclasses import dataclass, field
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Depends, Request
from pydantic import BaseModel, Field

IOS_PLATFORM_CODE = 1

router = APIRouter()


class RecordedPush(BaseModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


class NotificationData(BaseModel):
    body: dict[str, str]


class GatewayNotification(BaseModel):
    platform: Literal[1, 2]
    tokens: tuple[str]
    title: str
    message: str
    topic: str | None = None
    data: NotificationData


class GatewayRequest(BaseModel):
    notifications: list[GatewayNotification] = Field(min_length=1, max_length=100)


@dataclass
class FakePushGateway:
    pushes: list[RecordedPush] = field(default_factory=list)
    # The error text that APNs or FCM returns for each of these tokens.
    errors_by_token: dict[str, str] = field(default_factory=dict)

    def relay_notification(self, notification: GatewayNotification) -> str | None:
        """Record the notification, or return the error that prevents its delivery."""
        (token,) = notification.tokens
        if notification.platform == IOS_PLATFORM_CODE and not notification.topic:
            return "MissingTopic"
        if token in self.errors_by_token:
            return self.errors_by_token[token]
        push = RecordedPush(
            token=token,
            title=notification.title,
            body=notification.message,
            data=notification.data.body,
        )
        self.pushes.append(push)
        return None


async def get_gateway(request: Request) -> FakePushGateway:
    gateway: FakePushGateway = request.app.state.push_gateway
    return gateway


Gateway = Annotated[FakePushGateway, Depends(get_gateway)]


@router.get("/pushes")
async def list_pushes(gateway: Gateway) -> list[RecordedPush]:
    return gateway.pushes


@router.post("/gorush/api/push")
async def relay_pushes(body: GatewayRequest, gateway: Gateway) -> dict[str, Any]:
    errors = [gateway.relay_notification(notification) for notification in body.notifications]
    logs = [{"type": "failed-push", "error": error} for error in errors if error]
    return {"counts": len(body.notifications), "logs": logs, "success": "ok"}
