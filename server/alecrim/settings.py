"""Server configuration, read from environment variables with the prefix ALECRIM_."""

from pathlib import Path

from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="ALECRIM_", hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    audio_directory: Path
    smtp_url: AnyUrl
    public_url: AnyHttpUrl
    mail_sender: str | None = None
    access_token_lifetime_seconds: int = Field(default=900, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
