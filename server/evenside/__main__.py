"""The production entry point: `python -m evenside` migrates the database and serves the API."""

from evenside.app import create_app
from evenside.config import Settings, load_settings
from evenside.database import DATABASE_ERRORS
from evenside.entitlements.config import StoreSettings
from evenside.entitlements.stores import create_purchase_verifiers
from evenside.mail.smtp import SmtpMailer, SmtpSettings
from evenside.migrations import upgrade_database
from evenside.runner import run_server


class ProductionSettings(StoreSettings, SmtpSettings, Settings):
    """All settings in one model, so that one start reports every missing variable."""


def main() -> None:
    settings = load_settings(ProductionSettings)
    try:
        upgrade_database(settings.database_url)
    except DATABASE_ERRORS as error:
        raise SystemExit(f"Cannot migrate the database that DATABASE_URL names: {error!r}") from error

    run_server(create_app(settings, SmtpMailer(settings), create_purchase_verifiers(settings)), settings)


if __name__ == "__main__":
    main()
