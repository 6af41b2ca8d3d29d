from datetime import UTC, datetime
from urllib.parse import urlsplit

from sqlalchemy import select

from tests.api_requests import format_ids, list_story_ids, save_story
from tests.factories import create_story, get_past_time
from yelpaze.models import Article, RssFeed, Story
from yelpaze.services.retention import archive_old_stories


def test_restart_after_a_week_gives_30_radar_stories(start_samples, reader_client):
    start_samples(started_at=get_past_time(days=7))
    assert reader_client.get("/radar").json["items"] == []

    start_samples()

    assert len(reader_client.get("/radar").json["items"]) == 30


def test_restart_reopens_archived_samples(start_samples, db_session, reader_client):
    start_samples(started_at=get_past_time(days=40))
    archive_old_stories(db_session, datetime.now(UTC))
    db_session.commit()

    start_samples()

    assert len(reader_client.get("/radar").json["items"]) == 30


def test_restart_keeps_a_saved_story(start_samples, db_session, reader_client):
    start_samples(base_url="http://home.example:8000", started_at=get_past_time(days=7))
    story = db_session.scalar(select(Story))
    save_story(reader_client, story)

    start_samples(base_url="http://office.example:9000")

    assert list_story_ids(reader_client, "/saved") == format_ids(story)


def test_restart_on_another_address_adds_no_article(start_samples, db_session):
    start_samples(base_url="http://home.example:8000")
    expected_ids = set(db_session.scalars(select(Article.id)))

    start_samples(base_url="http://office.example:9000")

    assert set(db_session.scalars(select(Article.id))) == expected_ids


def test_restart_on_another_address_moves_article_and_image_urls(start_samples, reader_client):
    start_samples(base_url="http://home.example:8000")

    start_samples(base_url="http://office.example:9000")

    radar_text = reader_client.get("/radar").text
    assert "http://office.example:9000/outlets/illustrations/ferry.svg" in radar_text
    assert "http://office.example:9000/outlets/kuzeybulteni/" in radar_text
    assert "home.example" not in radar_text


def test_restart_on_another_port_polls_that_port_at_once(start_samples, db_session):
    start_samples()

    site = start_samples()

    rss_feeds = db_session.scalars(select(RssFeed))
    polls = [(urlsplit(rss_feed.url).port, rss_feed.last_success_at) for rss_feed in rss_feeds]
    assert polls == [(urlsplit(site.rss_base_url).port, site.started_at)] * 14


def test_database_with_other_sources_is_unchanged(start_samples, db_session):
    published_at = get_past_time(days=5)
    story = create_story(db_session, published_at=published_at)

    start_samples()

    rows = db_session.execute(select(Story.id, Story.first_seen_at)).all()
    assert rows == [(story.id, published_at)]
