from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.api_requests import (
    get_bucket_counts,
    get_error,
    get_story,
    list_story_ids,
    list_values,
    put_source,
)
from tests.concurrency import map_concurrently
from tests.factories import create_article, create_rss_feed, create_source, create_story
from tests.queries import list_job_names
from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.models import StoryStatus

SOURCE_BODY = {"name": "Liman Postası", "domain": "example.com", "leaning": -1}


def post_source(client, **fields):
    return client.post("/sources", json=SOURCE_BODY | fields)


def test_readers_see_active_sources_in_turkish_order(db_session, reader_client):
    for name in ("Zeytin", "İskele", "Çınar", "Irmak", "Cadde"):
        create_source(db_session, name=name)
    create_source(db_session, name="Ada", active=False)

    names = list_values(reader_client, "/sources", "name")

    assert names == ["Cadde", "Çınar", "Irmak", "İskele", "Zeytin"]


def test_created_source_has_its_note_and_rss_feeds(editor_client):
    rss_feeds = [{"url": "https://example.com/spor.xml", "category": "sports"}]

    response = post_source(editor_client, leaningNote="Yayın ilkeleri", rssFeeds=rss_feeds)

    [rss_feed] = response.json["rssFeeds"]
    assert response.status_code == 201
    assert (response.json["leaning"], response.json["leaningNote"]) == (-1, "Yayın ilkeleri")
    assert (rss_feed["url"], rss_feed["category"]) == ("https://example.com/spor.xml", "sports")
    assert editor_client.get("/editor/sources").json == {"items": [response.json]}


def test_creation_queues_poll(db_session, editor_client):
    post_source(editor_client)

    assert list_job_names(db_session) == ["poll_rss_feeds"]


@pytest.mark.parametrize("leaning", [-2, 2, None])
def test_extreme_and_unrated_leanings_are_accepted(editor_client, leaning):
    assert post_source(editor_client, leaning=leaning).json["leaning"] == leaning


@pytest.mark.parametrize(
    ("domain", "expected_domain"),
    [
        ("https://www.Example.com/", "example.com"),
        (" WWW.EXAMPLE.COM. ", "example.com"),
        ("http://example.com:8080/haber?id=1", "example.com"),
        ("example.com/git?url=https://other.example", "example.com"),
        ("haber.example.com", "haber.example.com"),
        ("örnek.example", "xn--rnek-4qa.example"),
    ],
)
def test_domain_is_normalized(editor_client, domain, expected_domain):
    assert post_source(editor_client, domain=domain).json["domain"] == expected_domain


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"domain": "example"}, "domain"),
        ({"domain": "two words.example"}, "domain"),
        ({"domain": "192.0.2.1"}, "domain"),
        ({"leaning": 3}, "leaning"),
        ({"leaning": -3}, "leaning"),
        ({"leaning": 0.5}, "leaning"),
        ({"leaning": True}, "leaning"),
        ({"rssFeeds": [{"url": "ftp://example.com/rss"}]}, "rssFeeds.0.url"),
        ({"rssFeeds": [{"url": "https://example.com/" + "ş" * 400}]}, "rssFeeds.0.url"),
    ],
)
def test_invalid_source_is_reported_by_field(editor_client, fields, expected_field):
    response = post_source(editor_client, **fields)

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["details"]) == [expected_field]


def test_duplicate_domain_is_field_error(db_session, editor_client):
    create_source(db_session, domain="example.com")

    response = post_source(editor_client, domain="https://www.Example.com/")

    assert get_error(response) == (409, "duplicate_domain")
    assert list(response.json["details"]) == ["domain"]


def test_edit_cannot_take_domain_of_other_source(db_session, editor_client):
    create_source(db_session, domain="example.com")

    response = put_source(editor_client, create_source(db_session), domain="example.com")

    assert get_error(response) == (409, "duplicate_domain")


def test_concurrent_creations_store_domain_once(editor_client):
    responses = map_concurrently(post_source, [editor_client] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_edit_of_unknown_source_is_not_found(editor_client):
    response = editor_client.put(f"/sources/{uuid4()}", json=SOURCE_BODY)

    assert get_error(response) == (404, "not_found")


def test_edit_replaces_rss_feeds_and_keeps_health_of_unchanged_url(db_session, editor_client):
    source, success_time = create_source(db_session), datetime(2026, 3, 1, tzinfo=UTC)
    for url in ("https://example.com/a", "https://example.com/b"):
        create_rss_feed(db_session, source, url=url, last_success_at=success_time)
    rss_feeds = [{"url": "https://example.com/b"}, {"url": "https://example.com/c"}]

    body = put_source(editor_client, source, rssFeeds=rss_feeds).json

    assert [(item["url"], item["lastSuccessAt"]) for item in body["rssFeeds"]] == [
        ("https://example.com/b", "2026-03-01T00:00:00Z"),
        ("https://example.com/c", None),
    ]


def test_edit_without_rss_feeds_keeps_them(db_session, editor_client):
    source = create_source(db_session)
    create_rss_feed(db_session, source)

    assert len(put_source(editor_client, source).json["rssFeeds"]) == 1


def test_console_lists_failing_sources_first_and_deactivated_last(db_session, editor_client):
    create_source(db_session, name="Ada", active=False)
    create_source(db_session, name="Cadde")
    failing_source = create_source(db_session, name="Zeytin")
    create_rss_feed(db_session, failing_source, failure_cause=RssFailureCause.TIMEOUT)

    assert list_values(editor_client, "/editor/sources", "name") == ["Zeytin", "Cadde", "Ada"]


def test_console_shows_time_of_last_article(db_session, editor_client):
    source = create_source(db_session)
    for day in (2, 1):
        create_article(db_session, source, published_at=datetime(2026, 3, day, tzinfo=UTC))

    times = list_values(editor_client, "/editor/sources", "lastArticleAt")

    assert times == ["2026-03-02T00:00:00Z"]


def test_rerating_updates_bar_and_representatives(db_session, editor_client):
    source = create_source(db_session, leaning=-1)
    story = create_story(db_session, sources=[source, create_source(db_session, leaning=0)])

    put_source(editor_client, source, leaning=2)

    body = get_story(editor_client, story)
    assert get_bucket_counts(body) == (0, 1, 1)
    assert [article["source"]["leaning"] for article in body["representativeArticles"]] == [0, 2]


def test_renaming_updates_representatives(db_session, editor_client):
    source = create_source(db_session)
    story = create_story(db_session, sources=[source])

    put_source(editor_client, source, name="Yeni Ad")

    [article] = get_story(editor_client, story)["representativeArticles"]
    assert article["source"]["name"] == "Yeni Ad"


def test_deactivated_source_leaves_open_story(db_session, editor_client):
    source = create_source(db_session, leaning=-1)
    story = create_story(db_session, sources=[source, create_source(db_session, leaning=0)])

    put_source(editor_client, source, active=False)

    body = get_story(editor_client, story)
    assert (get_bucket_counts(body), len(body["articles"])) == ((0, 1, 0), 1)
    assert list_story_ids(editor_client, "/radar") == []


def test_reactivation_restores_story_that_had_no_active_source(db_session, editor_client):
    source = create_source(db_session)
    story = create_story(db_session, sources=[source])
    article_counts = []

    for active in (False, True):
        put_source(editor_client, source, active=active)
        article_counts.append(get_story(editor_client, story)["articleCount"])

    assert article_counts == [0, 1]


def test_deactivated_source_stays_in_archived_story(db_session, editor_client):
    source = create_source(db_session)
    story = create_story(db_session, sources=[source], status=StoryStatus.ARCHIVED)

    put_source(editor_client, source, active=False)

    body = get_story(editor_client, story)
    assert (body["sourceCount"], len(body["articles"])) == (1, 1)
