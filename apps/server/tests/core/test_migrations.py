from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from baton.models.base import Base


def test_migrated_schema_matches_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
