"""Settings, read from the environment."""

import sys

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern="^postgres(ql)?://", repr=False)
    signing_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(default=0, ge=0)
    push_relay_url: HttpUrl | None = None
    ios_bundle_id: str = "app.yelpaze"

    @field_validator("database_url")
    @classmethod
    def normalize_scheme(cls, database_url: str) -> str:
        """libpq accepts both spellings of the scheme; SQLAlchemy accepts only the longer."""
        return database_url.replace("postgres://", "postgresql://", 1)


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"Environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )
