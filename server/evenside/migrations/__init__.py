"""Alembic migrations. They are inside the package, so that an installed server can apply them."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "evenside:migrations")
    command.upgrade(config, "head")
