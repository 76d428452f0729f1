from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from evenside.database import Base


def get_schema_differences(db_connection):
    return compare_metadata(MigrationContext.configure(db_connection), Base.metadata)


async def test_migrations_match_the_models(engine):
    async with engine.connect() as db_connection:
        assert await db_connection.run_sync(get_schema_differences) == []
