from typing import Self

from pydantic import FilePath, model_validator

from evenside.config import EnvironmentSettings


class StoreSettings(EnvironmentSettings):
    """Each store is optional, but needs all of its settings or none."""

    app_store_bundle_id: str = ""
    app_store_app_id: int | None = None
    app_store_issuer_id: str = ""
    app_store_key_id: str = ""
    app_store_private_key_file: FilePath | None = None
    app_store_root_certificate_file: FilePath | None = None

    play_store_package_name: str = ""
    play_store_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_stores(self) -> Self:
        for prefix in ("app_store_", "play_store_"):
            values = {name.upper(): value for name, value in self if name.startswith(prefix)}
            missing_names = [name for name, value in values.items() if not value]
            if missing_names and any(values.values()):
                raise ValueError(f"{', '.join(missing_names)} must be set with the other {prefix.upper()}* settings")

        return self
