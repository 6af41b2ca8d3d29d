"""Settings, read from the environment."""

import sys

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DATABASE_SCHEMES = ("postgres", "postgresql", "postgresql+psycopg")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(repr=False)
    signing_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(default=0, ge=0)
    push_relay_url: HttpUrl | None = None
    ios_bundle_id: str = "app.yelpaze"

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: str) -> str:
        """Use the one spelling of the scheme that both libpq and SQLAlchemy accept."""
        scheme, _, remainder = database_url.partition("://")
        if scheme not in DATABASE_SCHEMES:
            raise ValueError("must start with postgresql://")
        normalized_url = f"postgresql://{remainder}"
        try:
            make_url(normalized_url)
        except ArgumentError:
            # The parser's message can quote part of the password.
            raise ValueError("must be postgresql://user:password@host:port/database") from None
        return normalized_url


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
