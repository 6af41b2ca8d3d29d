import threading
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete, select, update

from benchmarks.processes import wait_until
from tests.factories import create_rss_feed, create_source
from tests.local_http_server import is_loopback_address
from tests.rss_documents import build_item, build_rss
from yelpaze.ingestion import polling, polling_state
from yelpaze.ingestion.pipeline import store_articles
from yelpaze.ingestion.rss_fetcher import RssFetcher
from yelpaze.models import Article, RssFeed, Source

NOW = datetime(2026, 11, 4, 12, 0, tzinfo=UTC)
DOCUMENT = build_rss(build_item())
ARTICLE_URL = "https://example.com/1"
NEW_VALIDATORS = {"ETag": '"v2"', "Last-Modified": "Wed, 04 Nov 2026 11:00:00 GMT"}

FAILURES = {
    "no-response": (lambda server: server.add_unresponsive_path("/rss"), "timeout"),
    "slow-response": (
        lambda server: server.add_endless_response("/rss", b'HTTP/1.1 200 OK\nETag: "v2"\n\n'),
        "timeout",
    ),
    "redirect-loop": (lambda server: server.add_redirect("/rss", "/rss"), "too_many_redirects"),
    "server-error": (
        lambda server: server.add_response("/rss", status=503, headers=NEW_VALIDATORS),
        "http_error",
    ),
    "html-error-page": (
        lambda server: server.add_response("/rss", b"<html>502</html>", headers=NEW_VALIDATORS),
        "invalid_document",
    ),
    "truncated-document": (
        lambda server: server.add_response("/rss", DOCUMENT[:-20], headers=NEW_VALIDATORS),
        "invalid_document",
    ),
    "oversized-document": (
        lambda server: server.add_response("/rss", b" " * 11_000_000, headers=NEW_VALIDATORS),
        "too_large",
    ),
    "binary-status-line": (
        lambda server: server.add_raw_response("/rss", b"\x00\xff" * 999),
        "connection_failed",
    ),
}


@pytest.fixture
def add_rss_feed(db_session):
    def add_with_source(url, *, is_active=True, **columns):
        create_rss_feed(db_session, create_source(db_session, active=is_active), url=url, **columns)

    return add_with_source


def run_poll(session_factory, *, minute=0, timeout_seconds=20):
    fetcher = RssFetcher(is_address_allowed=is_loopback_address, timeout_seconds=timeout_seconds)
    polling.poll_rss_feeds(session_factory, fetcher, NOW + timedelta(minutes=minute))


def read_rows(session_factory, *columns):
    with session_factory() as db_session:
        return db_session.execute(select(*columns).order_by(*columns)).all()


def test_articles_are_stored_and_clustered(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT), category="sports")

    run_poll(session_factory)

    columns = (Article.url, Article.rss_category, Article.story_id.is_not(None))
    assert read_rows(session_factory, *columns) == [(ARTICLE_URL, "sports", True)]


def test_next_poll_sends_the_stored_validators(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT, headers=NEW_VALIDATORS))

    run_poll(session_factory)
    run_poll(session_factory, minute=5)

    headers = http_server.requests[1].headers
    assert headers["If-None-Match"] == '"v2"'
    assert headers["If-Modified-Since"] == "Wed, 04 Nov 2026 11:00:00 GMT"


@pytest.mark.parametrize("header", ["ETag", "Last-Modified"])
def test_nul_in_a_validator_loses_no_article(session_factory, add_rss_feed, http_server, header):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT, headers={header: "v\x002"}))

    run_poll(session_factory)

    assert read_rows(session_factory, Article.url) == [(ARTICLE_URL,)]


def test_unmodified_document_is_a_success(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", status=304), etag='"v1"')

    run_poll(session_factory)

    assert read_rows(session_factory, RssFeed.etag, RssFeed.last_success_at) == [('"v1"', NOW)]


def test_rss_feed_is_polled_in_every_fifth_minute(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT))
    request_counts = []

    for minute in (0.2, 4.9, 5.1):
        run_poll(session_factory, minute=minute)
        request_counts.append(len(http_server.requests))

    assert request_counts == [1, 1, 2]


def test_inactive_source_is_not_polled(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT), is_active=False)

    run_poll(session_factory)

    assert http_server.requests == []


def test_rss_feeds_are_fetched_concurrently(session_factory, add_rss_feed, http_server):
    barrier = threading.Barrier(3, timeout=10)
    for path in ("/a", "/b", "/c"):
        add_rss_feed(http_server.add_response(path, DOCUMENT, on_request=barrier.wait))

    run_poll(session_factory)

    assert read_rows(session_factory, RssFeed.last_success_at) == [(NOW,)] * 3


def test_slow_download_does_not_delay_other_stories(
    db_session, session_factory, add_rss_feed, http_server, monkeypatch
):
    def wait_for_story():
        wait_until(lambda: db_session.scalar(select(Article.story_id)))

    monkeypatch.setattr(polling, "BATCH_TIMEOUT_SECONDS", 0.01)
    add_rss_feed(http_server.add_response("/fast", DOCUMENT))
    add_rss_feed(http_server.add_response("/slow", build_rss(), on_request=wait_for_story))

    run_poll(session_factory)

    assert db_session.scalars(select(RssFeed.failure_cause)).all() == [None, None]


def test_second_worker_skips_a_claimed_rss_feed(session_factory, add_rss_feed, http_server):
    url = http_server.add_response("/rss", DOCUMENT, on_request=lambda: run_poll(session_factory))
    add_rss_feed(url)

    run_poll(session_factory)

    assert len(http_server.requests) == 1


def test_claim_of_a_killed_worker_expires_after_five_minutes(
    session_factory, add_rss_feed, http_server
):
    class ExitingFetcher:
        def fetch_document(self, rss_url, validators):
            raise SystemExit

    add_rss_feed(http_server.add_response("/rss", DOCUMENT))
    with pytest.raises(SystemExit):
        polling.poll_rss_feeds(session_factory, ExitingFetcher(), NOW)

    run_poll(session_factory, minute=5)

    assert read_rows(session_factory, Article.url) == [(ARTICLE_URL,)]


@pytest.mark.parametrize("status", [200, 503])
@pytest.mark.parametrize(
    "edit",
    [delete(RssFeed), update(RssFeed).values(url="/new"), update(Source).values(active=False)],
    ids=["removed", "replaced", "deactivated"],
)
def test_rss_feed_edited_during_its_download_is_skipped(
    session_factory, add_rss_feed, http_server, edit, status
):
    def apply_edit():
        with session_factory.begin() as db_session:
            db_session.execute(edit)

    url = http_server.add_response("/rss", DOCUMENT, status=status, on_request=apply_edit)
    add_rss_feed(url)

    run_poll(session_factory)

    assert read_rows(session_factory, Article.url) == []
    assert (NOW,) not in read_rows(session_factory, RssFeed.last_polled_at)


@pytest.mark.parametrize(("add_failure", "expected_cause"), FAILURES.values(), ids=list(FAILURES))
def test_failure_is_recorded_with_its_cause_and_keeps_the_validators(
    session_factory, add_rss_feed, http_server, add_failure, expected_cause
):
    add_rss_feed(add_failure(http_server), etag='"v1"')

    run_poll(session_factory, timeout_seconds=0.2 if expected_cause == "timeout" else 20)

    columns = (RssFeed.failure_cause, RssFeed.etag, RssFeed.last_modified)
    assert read_rows(session_factory, *columns) == [(expected_cause, '"v1"', None)]


def test_next_poll_recovers_from_a_truncated_document(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", DOCUMENT[:-20]))
    run_poll(session_factory)
    http_server.add_response("/rss", DOCUMENT)

    run_poll(session_factory, minute=5)

    columns = (RssFeed.failure_count, RssFeed.failure_cause, RssFeed.failing_since)
    assert read_rows(session_factory, *columns) == [(0, None, None)]
    assert read_rows(session_factory, Article.url) == [(ARTICLE_URL,)]


@pytest.mark.parametrize(
    ("failure_count", "expected_minutes"), [(0, 5), (1, 10), (3, 40), (4, 60), (5000, 60)]
)
def test_backoff_doubles_up_to_an_hour(
    session_factory, add_rss_feed, http_server, failure_count, expected_minutes
):
    add_rss_feed(http_server.add_response("/rss", status=500), failure_count=failure_count)

    run_poll(session_factory)

    assert read_rows(session_factory, RssFeed.next_poll_at) == [
        (NOW + timedelta(minutes=expected_minutes),)
    ]


def test_repeated_failure_keeps_its_start_time(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", status=500))

    run_poll(session_factory)
    run_poll(session_factory, minute=5)

    assert read_rows(session_factory, RssFeed.failure_count, RssFeed.failing_since) == [(2, NOW)]


def test_retry_after_extends_the_backoff(session_factory, add_rss_feed, http_server):
    add_rss_feed(http_server.add_response("/rss", status=429, headers={"Retry-After": "7200"}))

    run_poll(session_factory)

    assert read_rows(session_factory, RssFeed.next_poll_at) == [(NOW + timedelta(hours=2),)]


def test_storage_error_rolls_back_only_its_own_rss_feed(
    session_factory, add_rss_feed, http_server, monkeypatch
):
    def store_then_fail_for_sports(db_session, **arguments):
        store_articles(db_session, **arguments)
        if arguments["rss_category"] == "sports":
            raise RuntimeError

    monkeypatch.setattr(polling_state, "store_articles", store_then_fail_for_sports)
    sports_document = build_rss(build_item(link="/spor/2"))
    sports_url = http_server.add_response("/spor", sports_document, headers=NEW_VALIDATORS)
    add_rss_feed(sports_url, category="sports")
    add_rss_feed(http_server.add_response("/rss", DOCUMENT, headers=NEW_VALIDATORS))

    run_poll(session_factory)

    assert read_rows(session_factory, Article.url) == [(ARTICLE_URL,)]
    assert read_rows(session_factory, RssFeed.etag, RssFeed.failure_cause) == [
        ('"v2"', None),
        (None, "internal_error"),
    ]
