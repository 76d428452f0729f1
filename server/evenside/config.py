"""Settings, read from environment variables of the same name in upper case."""

from datetime import timedelta
from ipaddress import ip_network
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    RedisDsn,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def normalize_origin(value: str) -> str:
    """Return `value` as a browser writes it in the Origin header."""
    url = AnyHttpUrl(value)
    if url.path != "/" or url.query or url.fragment or url.username or "*" in value:
        raise ValueError("must be an origin without a path or wildcard, such as https://example.com")

    return str(url).removesuffix("/")


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",") if item.strip()] if isinstance(value, str) else value


Origin = Annotated[str, AfterValidator(normalize_origin)]
Origins = Annotated[tuple[Origin, ...], NoDecode, BeforeValidator(split_commas)]
Networks = Annotated[tuple[IPvAnyNetwork, ...], NoDecode, BeforeValidator(split_commas)]
DatabaseUrl = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^postgres(ql)?://")]
Port = Annotated[int, Field(ge=0, le=65535)]
Seconds = Annotated[float, Field(gt=0, allow_inf_nan=False)]


class EnvironmentSettings(BaseSettings):
    # Inputs hold passwords, so validation errors must not repeat them.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    site_url: Origin
    cors_origins: Origins = ()
    redis_url: RedisDsn | None = Field(default=None, repr=False)

    host: str = "127.0.0.1"
    port: Port = 8000
    trusted_proxies: Networks = (ip_network("127.0.0.1"), ip_network("::1"))

    bcrypt_rounds: int = Field(default=10, ge=4, le=16)
    heartbeat_timeout_seconds: Seconds = 15
    join_token_lifetime_seconds: Seconds = 10 * 60
    online_session_lifetime_seconds: Seconds = 12 * 60 * 60
    lockout_seconds: Seconds = 10 * 60

    @property
    def allowed_origins(self) -> list[str]:
        return [self.site_url, *self.cors_origins]

    @property
    def heartbeat_timeout(self) -> timedelta:
        return timedelta(seconds=self.heartbeat_timeout_seconds)


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read `settings_type` from the environment, or exit with a line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"  {'.'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from error
