from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from baton.core.broker import CeleryJobPublisher, create_celery_app
from baton.core.database import Database
from baton.core.engine import create_database_engine
from baton.core.settings import Settings
from baton.providers.registry import Providers


@dataclass(frozen=True)
class AppContext:
    """The process-wide dependencies of endpoints, tasks and commands."""

    settings: Settings
    database: Database
    providers: Providers


def create_context(settings: Settings, providers: Providers) -> AppContext:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    database = Database(engine, CeleryJobPublisher(create_celery_app(settings)))
    return AppContext(settings, database, providers)


# These dependencies are async so that FastAPI calls them without a thread pool round trip.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_database(connection: HTTPConnection) -> Database:
    return (await get_context(connection)).database


ContextDependency = Annotated[AppContext, Depends(get_context)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
