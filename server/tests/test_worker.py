import pytest
from procrastinate import PsycopgConnector
from sqlalchemy import select

from tests.api_requests import get_story, list_story_ids, mark_important, post_view, put_source
from tests.factories import (
    create_source,
    create_story,
    create_subscriber,
    get_past_time,
)
from tests.local_http_server import LocalHttpServer, is_loopback_address
from tests.queries import list_job_names
from yelpaze.ingestion.rss_fetcher import RssFetcher
from yelpaze.models import Story
from yelpaze.services import source_stories
from yelpaze.services.jobs import enqueue_job
from yelpaze.worker import WorkerContext, job_queue


@pytest.fixture
def run_queued_jobs(database_url, session_factory):
    """Return a function that runs the real job queue until no job is due."""
    rss_fetcher = RssFetcher(is_address_allowed=is_loopback_address)

    def run_jobs(push_gateway=None):
        context = WorkerContext(session_factory, rss_fetcher, push_gateway)
        with job_queue.replace_connector(PsycopgConnector(conninfo=database_url)):
            job_queue.run_worker(
                wait=False,
                delete_jobs="always",
                additional_context={"worker_context": context},
                install_signal_handlers=False,
            )

    return run_jobs


def enqueue_periodic_job(db_session, name):
    enqueue_job(db_session, name, timestamp=0)
    db_session.commit()


def test_worker_delivers_marked_story(db_session, editor_client, push_gateway, run_queued_jobs):
    story = create_story(db_session)
    create_subscriber(db_session, "ios:a")
    mark_important(editor_client, story)

    run_queued_jobs(push_gateway)

    assert [push.story_id for push in push_gateway.pushes] == [story.id]


def test_worker_without_gateway_keeps_delivery_queued(db_session, editor_client, run_queued_jobs):
    mark_important(editor_client, create_story(db_session))

    run_queued_jobs(push_gateway=None)

    assert "deliver_notification" in list_job_names(db_session)


def test_worker_polls_rss_feed_that_editor_added(db_session, editor_client, run_queued_jobs):
    with LocalHttpServer() as server:
        rss_feeds = [{"url": server.add_response("/rss", status=304)}]
        put_source(editor_client, create_source(db_session), rssFeeds=rss_feeds)

        run_queued_jobs()

    assert [request.path for request in server.requests] == ["/rss"]


def test_worker_finishes_rerating_beyond_first_batch(
    db_session, editor_client, run_queued_jobs, monkeypatch
):
    monkeypatch.setattr(source_stories, "BATCH_SIZE", 2)
    source = create_source(db_session, leaning=-1)
    for age_hours in (1, 2, 3):
        create_story(db_session, sources=[source], published_at=get_past_time(hours=age_hours))
    select_right_counts = select(Story.right_count).order_by(Story.first_seen_at.desc())
    put_source(editor_client, source, leaning=1)
    counts_before_job = db_session.scalars(select_right_counts).all()

    run_queued_jobs()

    assert counts_before_job == [1, 1, 0]
    assert db_session.scalars(select_right_counts).all() == [1, 1, 1]


def test_worker_applies_retention(db_session, reader_client, run_queued_jobs):
    story = create_story(db_session, published_at=get_past_time(days=92))
    post_view(reader_client, story, viewed_at=get_past_time(days=91))
    enqueue_periodic_job(db_session, "apply_retention")

    run_queued_jobs()

    assert get_story(reader_client, story)["status"] == "archived"
    assert list_story_ids(reader_client, "/views/recent") == []
