from typing import Literal

from baton.core.schemas import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"
