"""Install the search extensions and the PGMQ broker."""

from alembic import op
from pgmq.install import get_embedded_install_sql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    # PGMQ is installed as plain SQL, so the server needs no extension package.
    op.get_bind().exec_driver_sql(
        get_embedded_install_sql(), execution_options={"no_parameters": True}
    )
    # Unlogged: the outbox publishes again whatever a crash removes from these queues.
    op.execute("SELECT pgmq.create_unlogged('default'), pgmq.create_unlogged('assistant')")
