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
    session_settings = {
        "timezone": "UTC",
        "statement_timeout": f"{statement_timeout.total_seconds()}s",
        # Releases the locks of a process whose machine failed without closing the connection.
        "idle_in_transaction_session_timeout": "10min",
        # Compiling one of our queries takes longer than running it.
        "jit": "off",
    }
    return create_engine(
        database_url,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in session_settings.items()),
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


def migrate_database(database_url: str) -> None:
    """Apply every pending revision, ours and the job queue's."""
    config = Config(ALEMBIC_CONFIG_PATH)
    config.attributes["database_url"] = database_url
    command.upgrade(config, "heads")
