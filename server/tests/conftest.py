"""One migrated database per test run, emptied after each test that uses it."""

import os
import socket
from datetime import UTC, datetime

import pytest

from dev_database import drop_database, recreate_database
from fake_push_gateway import FakePushGateway
from tests.api_requests import create_client, sign_in_reader
from tests.factories import SIGNING_KEY, TOKEN_KEY, create_editor_account
from yelpaze.app import STATEMENT_TIMEOUT, create_app
from yelpaze.config import Settings
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.models import Base
from yelpaze.services.tokens import issue_editor_token


@pytest.fixture(scope="session")
def database_url():
    url = recreate_database(f"yelpaze_test_{os.getpid()}")
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url, STATEMENT_TIMEOUT)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine):
    yield shared_engine
    with shared_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.exec_driver_sql("DELETE FROM procrastinate_periodic_defers")
        connection.exec_driver_sql("DELETE FROM procrastinate_jobs")


@pytest.fixture
def session_factory(engine):
    return create_session_factory(engine)


@pytest.fixture
def db_session(session_factory):
    with session_factory() as db_session:
        yield db_session


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, signing_key=SIGNING_KEY)


@pytest.fixture
def environment(monkeypatch, database_url):
    """Set the required environment variables and unset the optional ones."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SIGNING_KEY", SIGNING_KEY)


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections: it is bound, but nothing listens on it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
def app(settings, push_gateway, engine):
    return create_app(settings, push_gateway, engine)


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def create_reader_client(app):
    return lambda: sign_in_reader(app)


@pytest.fixture
def reader_client(create_reader_client):
    return create_reader_client()


@pytest.fixture
def editor_account(db_session):
    return create_editor_account(db_session)


@pytest.fixture
def editor_client(app, editor_account):
    return create_client(app, issue_editor_token(editor_account, TOKEN_KEY, datetime.now(UTC)))
