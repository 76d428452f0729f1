import pytest
from sqlalchemy import select

from dev.databases import drop_test_database
from evenside.config import Settings, load_settings
from evenside.database import create_engine


@pytest.fixture
def load_with(monkeypatch):
    def load_with(**variables):
        defaults = {"DATABASE_URL": "postgres:///unused", "SECRET_KEY": "k" * 32, "SITE_URL": "https://example.com"}
        for name, value in (defaults | variables).items():
            monkeypatch.setenv(name, value)

        return load_settings(Settings)

    return load_with


def test_normalizes_origins(load_with):
    settings = load_with(SITE_URL="https://Example.com:443/", CORS_ORIGINS=" http://localhost:5173/ , ")

    assert settings.allowed_origins == ["https://example.com", "http://localhost:5173"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short-key"),
        ("DATABASE_URL", "mysql://user:password@localhost/evenside"),
        ("SITE_URL", "https://example.com/join"),
        ("CORS_ORIGINS", "*"),
        ("TRUSTED_PROXIES", "*"),
        ("LOCKOUT_SECONDS", "-1"),
    ],
)
def test_exits_with_the_name_but_not_the_value_of_an_invalid_setting(load_with, name, value):
    with pytest.raises(SystemExit, match=name) as exit_info:
        load_with(**{name: value})

    assert value not in str(exit_info.value)


async def test_connects_with_a_pasted_database_url(load_with, database_url):
    pasted_url = f" {database_url.replace('postgresql://', 'postgres://')}&sslmode=prefer\n".replace("?&", "?")
    engine = create_engine(load_with(DATABASE_URL=pasted_url).database_url)

    async with engine.connect() as db_connection:
        assert await db_connection.scalar(select(1)) == 1

    await engine.dispose()


async def test_refuses_to_drop_a_database_without_the_test_prefix(database_url):
    with pytest.raises(ValueError, match="must start with evenside_test_"):
        await drop_test_database(database_url.replace("evenside_test_", "evenside_absent_"))
