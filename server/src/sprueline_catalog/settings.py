"""Settings, read from environment variables of the same names."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

MINIMUM_TOKEN_LENGTH = 16


def check_database_url(url: str) -> str:
    # Pydantic's PostgresDsn would refuse a Unix socket URL, which has no host.
    if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
        raise ValueError("expected a URL such as postgresql://user:password@host/database")
    make_url(url)
    return url


def split_origins(value: object) -> object:
    if isinstance(value, str):
        return [origin.strip() for origin in value.split(",") if origin.strip()]
    return value


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(check_database_url)]


class CatalogSettings(DatabaseSettings):
    image_directory: Path


class ApiSettings(CatalogSettings):
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_origins)] = []


class QueueSettings(CatalogSettings):
    redis_url: RedisDsn
    redis_key_prefix: str = "sprueline:"
    upload_directory: Path
    job_redelivery_seconds: int = Field(default=900, ge=1)


class AdminSettings(QueueSettings):
    admin_token: SecretStr = Field(min_length=MINIMUM_TOKEN_LENGTH)
