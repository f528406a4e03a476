import os

from alembic import context

from baton.core.discovery import import_models
from baton.core.engine import create_database_engine
from baton.models.base import Base

import_models()
engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
