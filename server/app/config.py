"""Settings, read from environment variables and validated at start-up."""

from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    NameEmail,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

_PLACEHOLDER_WORDS = ("change", "example", "placeholder", "secret", "development")
_MIN_DISTINCT_SECRET_CHARACTERS = 10


def _check_database_url(url: SecretStr) -> SecretStr:
    if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
        raise ValueError("DATABASE_URL must start with postgresql://")
    return url


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


DatabaseUrl = Annotated[SecretStr, AfterValidator(_check_database_url)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
HttpsUrl = Annotated[str, Field(pattern=r"^https://")]


class _EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(_EnvironmentSettings):
    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    database_pool_size: PositiveInt = 10
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    run_periodic_jobs: bool = True
    code_requests_per_ip_per_hour: PositiveInt = 60
    code_failures_per_ip_per_hour: PositiveInt = 100
    join_failures_per_ip_per_hour: PositiveInt = 60


class ProductionSettings(Settings):
    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        if len(set(value)) < _MIN_DISTINCT_SECRET_CHARACTERS or any(
            word in value for word in _PLACEHOLDER_WORDS
        ):
            raise ValueError("SECRET_KEY is a placeholder; generate one: openssl rand -hex 32")
        return secret_key


class SmtpSettings(_EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: Annotated[int, Field(ge=1, le=65535)] = 587
    security: Literal["starttls", "tls"] = "starttls"
    ca_file: FilePath | None = None
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class IdentitySettings(_EnvironmentSettings):
    """A provider without client ids is disabled."""

    apple_client_ids: CommaSeparated = []
    apple_issuer: HttpsUrl = "https://appleid.apple.com"
    google_client_ids: CommaSeparated = []
    google_issuer: HttpsUrl = "https://accounts.google.com"
