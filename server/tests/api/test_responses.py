import gzip
import json

import pytest
from sqlalchemy import event

from tests.api_requests import post_view, put_profile, save_story
from tests.factories import create_story


@pytest.fixture
def count_statements(engine):
    """Return a function that counts the SQL statements of one GET request."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_request_statements(client, path):
        statements.clear()
        assert client.get(path).status_code == 200
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_request_statements
    event.remove(engine, "before_cursor_execute", record_statement)


def add_story_to_lists(db_session, client):
    story = create_story(db_session)
    save_story(client, story)
    post_view(client, story)


@pytest.mark.parametrize(
    "path",
    [
        "/feed",
        "/categories/agenda/feed",
        "/radar",
        "/saved",
        "/views/recent",
        "/sources",
        "/editor/stories",
        "/editor/sources",
    ],
)
def test_statement_count_does_not_grow_with_list(db_session, editor_client, count_statements, path):
    put_profile(editor_client)
    add_story_to_lists(db_session, editor_client)
    expected_count = count_statements(editor_client, path)

    for _ in range(3):
        add_story_to_lists(db_session, editor_client)

    assert len(editor_client.get(path).json["items"]) >= 4
    assert count_statements(editor_client, path) == expected_count


def test_statement_count_does_not_grow_with_articles(db_session, reader_client, count_statements):
    stories = [create_story(db_session, leanings=[0] * size) for size in (2, 6)]

    counts = [count_statements(reader_client, f"/stories/{story.id}") for story in stories]

    assert counts[0] == counts[1]


def test_response_is_compressed_on_request(db_session, reader_client):
    story = create_story(db_session)

    response = reader_client.get("/radar", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert json.loads(gzip.decompress(response.data))["items"][0]["id"] == str(story.id)


def test_turkish_letters_are_not_escaped(db_session, reader_client):
    create_story(db_session, title="Yeni kütüphane açıldı")

    assert "Yeni kütüphane açıldı" in reader_client.get("/radar").text


def test_reading_history_stays_out_of_http_caches(reader_client):
    assert reader_client.get("/views/recent").cache_control.no_store
