from pydantic import Field, SecretStr

from evenside.config import DatabaseUrl, Origin, Origins, Settings


class DevSettings(Settings):
    database_url: DatabaseUrl = "postgresql:///evenside"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    site_url: Origin = "http://localhost:5174"
    cors_origins: Origins = ("http://localhost:5173",)
    host: str = Field(default="127.0.0.1", validation_alias="DEV_HOST")
