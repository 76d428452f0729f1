"""`python -m dev.drop_database` drops the test database that DATABASE_URL names."""

import asyncio

from dev.databases import drop_test_database
from evenside.config import DatabaseSettings, load_settings

if __name__ == "__main__":
    try:
        asyncio.run(drop_test_database(load_settings(DatabaseSettings).database_url))
    except ValueError as error:
        raise SystemExit(f"Nothing was dropped: {error}") from error
