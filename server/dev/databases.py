"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

from dev.settings import DevSettings
from evenside.config import load_settings
from evenside.database import DATABASE_TIMEOUT_SECONDS

TEST_DATABASE_PREFIX = "evenside_test_"


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


async def execute_on_server(database_url: str, template: str) -> None:
    """Run the statement `template`, whose %I is the name of the database that `database_url` names."""
    db_connection = await asyncpg.connect(database_url, database="postgres", timeout=DATABASE_TIMEOUT_SECONDS)
    try:
        statement = await db_connection.fetchval(
            "SELECT format($1, $2::text)", template, get_database_name(database_url)
        )
        await db_connection.execute(statement)
    finally:
        await db_connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        db_connection = await asyncpg.connect(database_url, timeout=DATABASE_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(database_url, "CREATE DATABASE %I ENCODING 'UTF8' TEMPLATE template0")
    else:
        await db_connection.close()


async def drop_test_database(database_url: str) -> None:
    name = get_database_name(database_url)
    if not name.startswith(TEST_DATABASE_PREFIX):
        raise ValueError(f"the database name must start with {TEST_DATABASE_PREFIX}, got {name!r}")

    await execute_on_server(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")


@asynccontextmanager
async def create_test_database() -> AsyncIterator[str]:
    """Yield the URL of a temporary, empty database on the server that DATABASE_URL names."""
    server_url = urlsplit(load_settings(DevSettings).database_url)
    database_url = f"postgresql://{server_url.netloc}/{TEST_DATABASE_PREFIX}{uuid4().hex}?{server_url.query}"
    await create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        await drop_test_database(database_url)
