"""Creates the databases of development, tests, replay and benchmarks on one PostgreSQL server."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

from yelpaze.database import migrate_database

DEFAULT_SERVER_URL = "postgresql://localhost"


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return _render_url(server_url.set(database=database_name))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    url = make_url(database_url)
    with _connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(_quote_name(url)))
    migrate_database(_render_url(url))


def drop_database(database_url: str) -> None:
    url = make_url(database_url)
    with _connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(_quote_name(url))
        connection.execute(statement)


def recreate_database(database_name: str) -> str:
    """Replace `database_name` with an empty, migrated database, and return its URL."""
    database_url = build_database_url(database_name)
    drop_database(database_url)
    prepare_database(database_url)
    return database_url


def _connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = _render_url(url.set(database="postgres"))
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {url.host}:{url.port or 5432} ({reason}). "
            "Start it, or set DATABASE_URL to its address."
        )


def _render_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def _quote_name(url: URL) -> sql.Identifier:
    if not url.database:
        sys.exit("DATABASE_URL must end with a database name, such as /yelpaze_dev.")
    return sql.Identifier(url.database)
