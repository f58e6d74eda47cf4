from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import NullPool

from sprueline_catalog.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
NETWORK_TIMEOUT_MILLISECONDS = 5_000
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5


def build_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url).set(drivername="postgresql+psycopg")


def create_write_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        build_url(settings),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_read_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_url(settings),
        isolation_level="AUTOCOMMIT",
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold search text, which must not reach a log through an exception.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": NETWORK_TIMEOUT_MILLISECONDS,
            # The best index depends on the search words, so a prepared plan would be wrong.
            "prepare_threshold": None,
        },
    )
