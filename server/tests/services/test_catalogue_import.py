from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from tests.api_requests import put_source
from tests.factories import create_source
from tests.queries import count_rows
from yelpaze.models import RssFeed, Source
from yelpaze.services.catalogue import import_catalogue, load_catalogue

OUTLETS = load_catalogue()


def run_import(session_factory):
    with session_factory.begin() as db_session:
        return import_catalogue(db_session, datetime.now(UTC))


def test_import_adds_every_outlet_and_rss_feed(db_session, session_factory):
    expected_rss_feed_count = sum(len(outlet.categories_by_rss_url) for outlet in OUTLETS)

    added_count = run_import(session_factory)

    assert added_count == count_rows(db_session, Source) == len(OUTLETS)
    assert count_rows(db_session, RssFeed) == expected_rss_feed_count


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Yeni Ad", "leaning": None, "active": False, "rssFeeds": []},
        {"domain": "example.com"},
    ],
)
def test_second_import_keeps_editor_changes(db_session, session_factory, editor_client, changes):
    run_import(session_factory)
    response = put_source(editor_client, db_session.scalar(select(Source)), **changes)
    expected_sources = editor_client.get("/editor/sources").json["items"]

    added_count = run_import(session_factory)

    assert (response.status_code, added_count) == (200, 0)
    assert editor_client.get("/editor/sources").json["items"] == expected_sources


def test_import_skips_outlet_that_editor_created(db_session, session_factory):
    source = create_source(db_session, name="Yeni Ad", domain=OUTLETS[0].domain)

    added_count = run_import(session_factory)

    db_session.refresh(source)
    assert (added_count, source.name) == (len(OUTLETS) - 1, "Yeni Ad")
