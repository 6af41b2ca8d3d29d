"""One migrated database per test run, emptied after each test that uses it."""

import os

import pytest
from fake_push_gateway import FakePushGateway

from dev_database import drop_database, recreate_database
from tests.factories import EDITOR_PASSWORD, EDITOR_USERNAME, SIGNING_KEY
from yelpaze.app import STATEMENT_TIMEOUT, create_app
from yelpaze.config import Settings
from yelpaze.database import create_database_engine, create_session_factory
from yelpaze.models import Base
from yelpaze.services.editors import create_editor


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
    return lambda: sign_in(app.test_client(), "/session/anonymous")


@pytest.fixture
def reader_client(create_reader_client):
    return create_reader_client()


@pytest.fixture
def editor_client(app, db_session):
    create_editor(db_session, EDITOR_USERNAME, EDITOR_PASSWORD)
    db_session.commit()
    credentials = {"username": EDITOR_USERNAME, "password": EDITOR_PASSWORD}
    return sign_in(app.test_client(), "/session/editor", credentials)


def sign_in(client, path, body=None):
    token = client.post(path, json=body).json["token"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client
