import os

import httpx2

from baton.core.context import AppContext, create_context
from baton.core.logs import configure_logging
from baton.providers.whatsapp.cloud_api import REQUEST_TIMEOUT
from dev.server.config import SIMULATOR_URL, create_dev_settings, get_database_url
from dev.server.providers import create_dev_providers

# Uvicorn's default closes a connection after 5 idle seconds; reusing it then fails the request.
CONNECTION_LIMITS = httpx2.Limits(keepalive_expiry=2)


def create_local_client(base_url: str) -> httpx2.Client:
    return httpx2.Client(
        base_url=base_url, timeout=REQUEST_TIMEOUT, limits=CONNECTION_LIMITS, trust_env=False
    )


def create_dev_context() -> AppContext:
    configure_logging(os.environ.get("LOG_LEVEL", "warning"))
    settings = create_dev_settings(get_database_url())
    return create_context(
        settings, create_dev_providers(settings, create_local_client(SIMULATOR_URL))
    )
