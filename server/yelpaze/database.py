"""Connections to PostgreSQL, and its migrations."""

from datetime import timedelta
from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic_core import from_json, to_json
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session, sessionmaker

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str, statement_timeout: timedelta) -> Engine:
    return create_engine(
        database_url,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c statement_timeout={statement_timeout.total_seconds()}s",
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


def migrate_database(database_url: str) -> None:
    """Apply every pending revision, ours and the job queue's."""
    config = Config(ALEMBIC_CONFIG_PATH)
    config.attributes["database_url"] = database_url
    command.upgrade(config, "heads")
