import json
import logging
from unittest.mock import ANY

import pytest
from sqlalchemy import insert

from tests.api_requests import get_error, get_profile_id, save_story
from tests.factories import create_story
from yelpaze.logs import create_log_formatter
from yelpaze.models import Profile
from yelpaze.services import saved_stories

CLIENT_ADDRESS = "192.0.2.1"


@pytest.fixture
def caplog(caplog, monkeypatch):
    caplog.set_level(logging.INFO, "yelpaze")
    monkeypatch.setattr(caplog.handler, "formatter", create_log_formatter())
    return caplog


@pytest.fixture
def failing_save(monkeypatch):
    """Make a save fail with a database error whose message quotes the profile id."""

    def insert_duplicate_profile(db_session, profile_id, *_arguments, **_options):
        db_session.execute(insert(Profile).values(id=profile_id))

    monkeypatch.setattr(saved_stories, "set_story_saved", insert_duplicate_profile)


def parse_log_lines(caplog):
    return [json.loads(line) for line in caplog.text.splitlines()]


def test_request_line_holds_route_template_and_nothing_personal(db_session, reader_client, caplog):
    save_story(reader_client, create_story(db_session))

    assert parse_log_lines(caplog) == [
        {
            "timestamp": ANY,
            "levelname": "INFO",
            "name": "yelpaze.api.request_log",
            "message": "Request handled",
            "method": "PUT",
            "route": "/saved/<uuid:story_id>",
            "status": 204,
            "duration_ms": ANY,
        }
    ]


def test_unknown_path_is_not_logged(client, caplog):
    client.get("/private-path")

    assert [(line["route"], line["status"]) for line in parse_log_lines(caplog)] == [(None, 404)]


def test_unexpected_exception_is_500_without_its_message(db_session, reader_client, failing_save):
    response = save_story(reader_client, create_story(db_session))

    assert get_error(response) == (500, "internal_error")
    assert response.json["message"] == "The server failed to handle the request"


def test_unexpected_exception_logs_nothing_personal(
    db_session, reader_client, failing_save, caplog
):
    story = create_story(db_session)
    reader_client.environ_base["REMOTE_ADDR"] = CLIENT_ADDRESS
    token = reader_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    personal_values = [CLIENT_ADDRESS, token, get_profile_id(reader_client), str(story.id)]

    save_story(reader_client, story)

    assert "IntegrityError" in caplog.text
    assert [value for value in personal_values if value in caplog.text] == []


def test_unexpected_exception_logs_stack_and_cause(db_session, reader_client, failing_save, caplog):
    save_story(reader_client, create_story(db_session))

    stack = parse_log_lines(caplog)[0]["exc_info"]
    assert "insert_duplicate_profile" in stack
    assert "UniqueViolation" in stack
