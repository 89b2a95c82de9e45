"""Server configuration, read from environment variables with the prefix ALECRIM_."""

from pathlib import Path
from typing import Self

from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr, model_validator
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

    maximum_audio_upload_bytes: int = Field(default=256 * 1024 * 1024, ge=1)
    transcription_concurrency: int = Field(default=2, ge=1)
    transcription_step_timeout_seconds: int = Field(default=600, ge=1)
    transcription_lease_seconds: int = Field(default=30, ge=1)
    vosk_library: Path | None = None
    vosk_model_en: Path | None = None
    vosk_model_pt_br: Path | None = None
    whisper_executable: Path | None = None
    whisper_model: Path | None = None
    whisper_thread_count: int = Field(default=2, ge=1)

    @model_validator(mode="after")
    def check_engine_settings(self) -> Self:
        if (self.vosk_model_en or self.vosk_model_pt_br) and not self.vosk_library:
            raise ValueError("vosk_model_en and vosk_model_pt_br require vosk_library")
        if bool(self.whisper_executable) != bool(self.whisper_model):
            raise ValueError("whisper_executable and whisper_model must be set together")
        return self
