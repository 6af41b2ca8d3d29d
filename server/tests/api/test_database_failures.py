from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from tests.api_requests import create_client, get_error, get_story, mark_important
from tests.factories import TOKEN_KEY, create_story
from tests.queries import count_rows, list_job_names
from yelpaze.app import create_app
from yelpaze.database import create_database_engine
from yelpaze.models import Notification
from yelpaze.services.tokens import issue_editor_token, issue_reader_token


@pytest.fixture
def short_timeout_engine(database_url):
    engine = create_database_engine(database_url, timedelta(seconds=0.5))
    yield engine
    engine.dispose()


@pytest.fixture
def short_timeout_client(settings, push_gateway, short_timeout_engine, editor_account):
    token = issue_editor_token(editor_account, TOKEN_KEY, datetime.now(UTC))
    return create_client(create_app(settings, push_gateway, short_timeout_engine), token)


def test_health_reports_ok(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/feed"])
def test_unreachable_database_is_503(settings, closed_port, path):
    settings.database_url = f"postgresql://127.0.0.1:{closed_port}/yelpaze"
    client = create_client(create_app(settings, None), issue_reader_token(uuid4(), TOKEN_KEY))

    assert get_error(client.get(path)) == (503, "database_unavailable")


def test_statement_timeout_is_503(db_session, short_timeout_client):
    db_session.execute(text("LOCK TABLE stories"))

    assert get_error(short_timeout_client.get("/radar")) == (503, "database_unavailable")


def test_terminated_pooled_connection_is_replaced(
    db_session, short_timeout_engine, short_timeout_client
):
    with short_timeout_engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))

    db_session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert short_timeout_client.get("/health").status_code == 200


@pytest.mark.parametrize("table", ["notifications", "procrastinate_jobs"])
def test_notification_and_job_roll_back_together(
    db_session, short_timeout_client, editor_client, table
):
    story = create_story(db_session)
    db_session.execute(text(f"LOCK TABLE {table} IN EXCLUSIVE MODE"))

    response = mark_important(short_timeout_client, story)

    assert get_error(response) == (503, "database_unavailable")
    assert (count_rows(db_session, Notification), list_job_names(db_session)) == (0, [])
    assert get_story(editor_client, story)["important"] is False
