"""Dev defaults. Each has an environment variable, so that tests use other ports and databases."""

import os
from pathlib import Path

from sqlalchemy import make_url

from baton.core.settings import Settings
from dev.simulator.whatsapp import account

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
API_HOST = os.environ.get("API_HOST", "0.0.0.0")
API_PORT = int(os.environ.get("API_PORT", "8000"))
SIMULATOR_PORT = int(os.environ.get("SIMULATOR_PORT", "8001"))
API_URL = f"http://127.0.0.1:{API_PORT}"
SIMULATOR_URL = f"http://127.0.0.1:{SIMULATOR_PORT}"


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL`, with its database replaced by `database_name` or `DATABASE_NAME`."""
    url = make_url(os.environ.get("DATABASE_URL", "postgresql:///baton_dev"))
    database_name = database_name or os.environ.get("DATABASE_NAME") or url.database
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_dev_settings(database_url: str, simulator_url: str = SIMULATOR_URL) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="dev-secret-key-that-protects-no-real-data",
        public_url=os.environ.get("PUBLIC_URL", API_URL),
        media_directory=REPOSITORY_DIRECTORY / ".data" / f"{make_url(database_url).database}-media",
        push_gateway_url=f"{simulator_url}/gorush",
        whatsapp_app_secret=account.APP_SECRET,
        whatsapp_verify_token=account.VERIFY_TOKEN,
        whatsapp_api_url=f"{simulator_url}/graph",
    )
