"""Creates work for the API and worker processes, and reads their progress."""

from datetime import UTC, datetime

import urllib3
from sqlalchemy import select, text

from benchmarks.processes import TIMEOUT_SECONDS, wait_until
from tests.factories import TOKEN_KEY, create_rss_feed, create_source, create_story
from tests.rss_documents import build_item, build_rss
from yelpaze.models import Profile, Story
from yelpaze.services.notifications import mark_story_important
from yelpaze.services.tokens import issue_reader_token


def queue_notification(db_session, device_count=1):
    """Return the sorted tokens of the subscribed devices."""
    tokens = sorted(str(index) for index in range(device_count))
    db_session.add_all(
        Profile(notify_important=True, push_device_id=f"ios:{token}") for token in tokens
    )
    story = create_story(db_session)
    mark_story_important(db_session, story.id, datetime.now(UTC), is_push_configured=True)
    db_session.commit()
    return tokens


def publish_rss_feeds(db_session, outlet, rss_feed_count, **response_options):
    """Give each of `rss_feed_count` new sources one article about the same event."""
    for index in range(rss_feed_count):
        document = build_rss(build_item(link=f"https://example.com/{index}"))
        url = outlet.add_response(f"/{index}", document, **response_options)
        create_rss_feed(db_session, create_source(db_session), url=url)


def send_save(api, profile, story):
    """Return the response's status."""
    return urllib3.request(
        "PUT",
        f"{api.url}/saved/{story.id}?changedAt=2026-01-01T00:00:00Z",
        headers={"Authorization": f"Bearer {issue_reader_token(profile.id, TOKEN_KEY)}"},
        timeout=TIMEOUT_SECONDS,
        retries=False,
    ).status


def count_committed_rows(engine, from_clause):
    with engine.connect() as connection:
        return connection.scalar(text(f"SELECT count(*) FROM {from_clause}"))


def list_story_sizes(engine):
    with engine.connect() as connection:
        return connection.scalars(select(Story.article_count)).all()


def wait_for_jobs(engine, job_name):
    wait_until(
        lambda: (
            not count_committed_rows(engine, f"procrastinate_jobs WHERE task_name = '{job_name}'")
        )
    )


def wait_for_clustering(engine, article_count):
    wait_until(
        lambda: count_committed_rows(engine, "articles WHERE story_id IS NOT NULL") >= article_count
    )


def wait_for_blocked_statement(engine):
    """Return once a statement waits for a row lock."""
    condition = "datname = current_database() AND wait_event = 'transactionid'"
    wait_until(lambda: count_committed_rows(engine, f"pg_stat_activity WHERE {condition}"))


def kill_process(process):
    process.kill()
    process.wait()


def advance_five_minutes(engine):
    """Age the heartbeats, schedules and RSS claims, so that no test waits for their expiry."""
    with engine.begin() as connection:
        connection.exec_driver_sql("""
            UPDATE procrastinate_workers SET last_heartbeat = last_heartbeat - interval '5 minutes';
            UPDATE procrastinate_periodic_defers SET defer_timestamp = defer_timestamp - 300;
            UPDATE procrastinate_jobs SET scheduled_at = scheduled_at - interval '5 minutes';
            UPDATE rss_feeds SET next_poll_at = next_poll_at - interval '5 minutes';
        """)
