from contextlib import contextmanager

from sqlalchemy import text

from sprueline_catalog.database import build_url, create_write_engine
from sprueline_catalog.settings import DatabaseSettings


@contextmanager
def refuse_connections(settings):
    """Make the test database drop its connections and refuse new ones."""
    name = build_url(settings).database
    server = create_write_engine(DatabaseSettings()).execution_options(isolation_level="AUTOCOMMIT")
    with server.connect() as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
            ),
            {"name": name},
        )
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))
