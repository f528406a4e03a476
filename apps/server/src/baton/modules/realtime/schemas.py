from typing import Literal

from baton.core.schemas import RequestModel, ResponseModel


class HeartbeatCommand(RequestModel):
    """Sent every 25 s while the app is in the foreground."""

    type: Literal["heartbeat"]


class HeartbeatEvent(ResponseModel):
    """The answer to a `HeartbeatCommand`."""

    type: Literal["heartbeat"] = "heartbeat"
