from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry, NullPool

from sprueline_catalog.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
NETWORK_TIMEOUT_MILLISECONDS = 5_000
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5
# The planner assumes that a word's matches are spread evenly over kits_rank_index, but they cluster
# by name length. At the default of 0.005, it scans that index where the trigram index is faster.
CPU_INDEX_TUPLE_COST = 0.5

Result = TypeVar("Result")


def build_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url).set(drivername="postgresql+psycopg")


def create_write_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        build_url(settings),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_read_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_url(settings),
        isolation_level="AUTOCOMMIT",
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        skip_autocommit_rollback=True,
        # Parameters hold search text, which must not reach a log through an exception.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": NETWORK_TIMEOUT_MILLISECONDS,
            # The best index depends on the search words, so a prepared plan would be wrong.
            "prepare_threshold": None,
        },
    )
    event.listen(engine.sync_engine, "connect", configure_planner)
    return engine


def configure_planner(connection: DBAPIConnection, _entry: ConnectionPoolEntry) -> None:
    cursor = connection.cursor()
    cursor.execute(f"SET cpu_index_tuple_cost = {CPU_INDEX_TUPLE_COST}")
    cursor.close()


async def run_read(
    engine: AsyncEngine, read: Callable[[AsyncConnection], Awaitable[Result]]
) -> Result:
    """Run `read`, and once more if the server had closed the pooled connection.

    This recovers as pool_pre_ping does, without its extra round trip in every request.
    """
    try:
        async with engine.connect() as connection:
            return await read(connection)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    async with engine.connect() as connection:
        return await read(connection)
