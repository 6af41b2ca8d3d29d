import threading
from collections import Counter

from sqlalchemy import select

from benchmarks.processes import TIMEOUT_SECONDS, wait_until
from tests.factories import create_article, create_source, create_story, get_past_time
from tests.faults.workloads import (
    advance_five_minutes,
    count_committed_rows,
    kill_process,
    list_story_sizes,
    publish_rss_feeds,
    queue_notification,
    wait_for_blocked_statement,
    wait_for_clustering,
    wait_for_jobs,
)
from yelpaze.models import Article
from yelpaze.services.jobs import JobName, JobQueue
from yelpaze.services.push_delivery import SEND_BATCH_SIZE
from yelpaze.services.sources import request_poll
from yelpaze.services.story_lock import lock_stories


def test_kill_during_download_loses_no_article(engine, db_session, outlet, start_worker):
    kill_event = threading.Event()
    publish_rss_feeds(db_session, outlet, 3, on_request=lambda: kill_event.wait(TIMEOUT_SECONDS))
    worker = start_worker()
    wait_until(lambda: outlet.requests)

    kill_process(worker)
    kill_event.set()
    advance_five_minutes(engine)
    start_worker()

    wait_for_clustering(engine, 3)
    assert list_story_sizes(engine) == [3]


def test_kill_during_clustering_stores_story_once(engine, db_session, start_worker):
    for _ in range(3):
        create_article(db_session, create_source(db_session))
    # Clustering then blocks with its new story written but not committed.
    db_session.execute(select(Article.id).with_for_update())
    worker = start_worker()
    wait_for_blocked_statement(engine)

    kill_process(worker)
    db_session.rollback()
    start_worker()

    wait_for_clustering(engine, 3)
    assert list_story_sizes(engine) == [3]


def test_kill_during_push_repeats_only_uncommitted_batch(engine, db_session, relay, start_worker):
    queue_notification(db_session, device_count=SEND_BATCH_SIZE + 50)
    relay.block_responses_after(SEND_BATCH_SIZE + 10)
    worker = start_worker()
    wait_until(lambda: relay.is_blocked)

    kill_process(worker)
    relay.resume_responses()
    advance_five_minutes(engine)
    start_worker()

    wait_for_jobs(engine, JobName.DELIVER_NOTIFICATION)
    push_counts = Counter(relay.tokens)
    assert len(push_counts) == SEND_BATCH_SIZE + 50
    assert {push_counts[token] for token in relay.tokens[:SEND_BATCH_SIZE]} == {1}


def test_sigterm_lets_running_poll_finish(engine, db_session, outlet, start_worker):
    publish_rss_feeds(db_session, outlet, 1, on_request=lambda: worker.terminate())

    worker = start_worker()

    assert worker.wait(TIMEOUT_SECONDS) == 0
    assert list_story_sizes(engine) == [1]


def start_two_workers(engine, start_worker):
    start_worker()
    start_worker()
    wait_until(lambda: count_committed_rows(engine, "procrastinate_workers") == 2 * len(JobQueue))


def test_two_workers_download_each_rss_feed_once(engine, db_session, outlet, start_worker):
    start_two_workers(engine, start_worker)
    publish_rss_feeds(db_session, outlet, 10)

    for _ in range(10):
        request_poll(db_session)
    db_session.commit()

    wait_for_jobs(engine, JobName.POLL_RSS_FEEDS)
    assert len(outlet.requests) == 10
    assert list_story_sizes(engine) == [10]


def test_two_workers_send_each_push_once(engine, db_session, relay, start_worker):
    start_two_workers(engine, start_worker)

    expected_tokens = queue_notification(db_session, device_count=50)

    wait_for_jobs(engine, JobName.DELIVER_NOTIFICATION)
    assert sorted(relay.tokens) == expected_tokens


def test_push_does_not_wait_for_blocked_polls(engine, db_session, relay, start_worker):
    for _ in range(20):
        request_poll(db_session)
    queue_notification(db_session)
    lock_stories(db_session)

    start_worker()

    wait_for_jobs(engine, JobName.DELIVER_NOTIFICATION)
    assert relay.tokens == ["0"]
    assert (
        count_committed_rows(engine, "procrastinate_jobs WHERE task_name = 'poll_rss_feeds'") >= 20
    )


def test_job_failure_is_logged_before_its_retries_end(db_session, settings, start_worker, log_path):
    queue_notification(db_session)
    settings.push_relay_url = None

    start_worker()

    wait_until(lambda: "deliver_notification" in log_path.read_text())
    assert "PUSH_RELAY_URL is set for the API but not for the worker" in log_path.read_text()


def test_start_runs_daily_job_that_was_missed(engine, db_session, start_worker):
    story = create_story(db_session, published_at=get_past_time(days=31))

    start_worker()

    wait_until(lambda: not count_committed_rows(engine, "stories WHERE status = 'open'"))
    db_session.refresh(story)
    assert story.status == "archived"
