import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

import evenside.api  # noqa: F401 (registers every model on Base)
from evenside.config import DatabaseSettings, load_settings
from evenside.database import Base, create_engine

MIGRATION_LOCK_ID = 1


def run_migrations(db_connection: Connection) -> None:
    # Processes that start together migrate one after another.
    db_connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=db_connection, target_metadata=Base.metadata)
    context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
    engine = create_engine(database_url, query_timeout_seconds=None)
    try:
        async with engine.begin() as db_connection:
            await db_connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(main())
