from alembic import context
from sqlalchemy import Connection

from sprueline_catalog.database import create_write_engine
from sprueline_catalog.settings import DatabaseSettings
from sprueline_catalog.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_write_engine(DatabaseSettings()).connect() as new_connection:
        run_migrations(new_connection)
