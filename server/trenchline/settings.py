from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "trenchline"
    secret_key: SecretStr = Field(min_length=32)
    files_directory: Path
    public_url: str
    cors_origins: Annotated[list[str], NoDecode] = []
    access_token_lifetime_seconds: int = Field(default=900, gt=0)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Trenchline <trenchline@localhost>"

    tile_url_template: str | None = None
    tile_attribution: str = ""
    tile_max_zoom: int = Field(default=18, ge=0, le=22)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, list):
            return value
        return [origin.strip() for origin in value.split(",") if origin.strip()]

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
