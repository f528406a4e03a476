import hmac
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest

from baton.core.context import ContextDependency
from baton.core.errors import UnauthenticatedError
from baton.modules.metrics.collector import DatabaseCollector

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
def get_metrics(
    context: ContextDependency, authorization: Annotated[str, Header()] = ""
) -> Response:
    token = context.settings.metrics_token
    if token is None or not hmac.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise UnauthenticatedError("bearer token must equal METRICS_TOKEN, which must be set")
    with context.database.begin() as session:
        return Response(generate_latest(DatabaseCollector(session)), media_type=CONTENT_TYPE_LATEST)
