from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

GIBIBYTE = 1024**3

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    """The settings of the API, each read from the upper-case environment variable."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    smtp_url: SmtpUrl = Field(repr=False)
    email_from: str

    media_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
    media_quota_bytes: int = Field(default=20 * GIBIBYTE, gt=0)

    spotify_client_id: str | None = None

    scheduler_enabled: bool = True
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        return str(AnyHttpUrl(public_url)).rstrip("/")

    @model_validator(mode="after")
    def require_one_media_store(self) -> Self:
        if (self.media_directory is None) == (self.s3_bucket is None):
            raise ValueError("set exactly one of MEDIA_DIRECTORY and S3_BUCKET")
        return self
