import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import partial

import asyncpg
from sqlalchemy import DateTime, MetaData, event, exc
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

logger = logging.getLogger(__name__)

# Short enough for a 503 to reach the app before its own 10 s request timeout.
DATABASE_TIMEOUT_SECONDS = 4
POOL_SIZE = 10

# asyncpg raises its own exceptions, not SQLAlchemy's, while it opens a connection.
DATABASE_ERRORS = (OSError, exc.DBAPIError, exc.TimeoutError, asyncpg.PostgresError, asyncpg.InterfaceError)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


def discard_closed_connection(db_connection: AdaptedConnection, *_arguments: object) -> None:
    """Replace a pooled connection that PostgreSQL has closed, without the three round trips of `pool_pre_ping`."""
    if db_connection.driver_connection.is_closed():
        raise exc.DisconnectionError


def create_engine(database_url: str, query_timeout_seconds: float | None = DATABASE_TIMEOUT_SECONDS) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq's syntax (postgres://, ?sslmode=) works unchanged.
    connect = partial(
        asyncpg.connect, database_url, timeout=DATABASE_TIMEOUT_SECONDS, command_timeout=query_timeout_seconds
    )

    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)

    return engine


def log_database_error(operation: str, error: Exception) -> None:
    # The error's text is left out, because PostgreSQL quotes column values in it.
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    logger.error("%s failed on the database: %s", operation, type(cause).__name__)


@contextmanager
def suppress_database_errors(operation: str) -> Iterator[None]:
    """Log and suppress a database error of the block."""
    try:
        yield
    except DATABASE_ERRORS as error:
        log_database_error(operation, error)
