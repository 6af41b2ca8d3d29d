from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.api_requests import (
    format_ids,
    get_story,
    list_story_ids,
    list_values,
    mark_important,
    merge_story,
    post_view,
    save_story,
    unsave_story,
)
from tests.factories import create_source, create_story, create_subscriber
from tests.push_jobs import run_delivery_jobs
from tests.queries import count_rows, find_tables_containing
from yelpaze.models import (
    AnalyticsCount,
    AnalyticsEventName,
    RateLimitCounter,
    SavedStory,
    ViewEvent,
)
from yelpaze.services.analytics import record_analytics_event
from yelpaze.services.retention import archive_old_stories, delete_expired_data

START_TIME = datetime(2026, 3, 1, 12, tzinfo=UTC)


@pytest.fixture
def apply_retention(session_factory):
    """Return a function that runs the job at `start_time`, by default now, plus `delay`."""

    def run_job(start_time=None, **delay):
        now = (start_time or datetime.now(UTC)) + timedelta(**delay)
        with session_factory.begin() as db_session:
            archive_old_stories(db_session, now)
            delete_expired_data(db_session, now)

    return run_job


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, "open"), (1, "archived")])
def test_story_is_archived_after_30_days(
    db_session, reader_client, apply_retention, extra_seconds, expected_status
):
    story = create_story(db_session, published_at=START_TIME)

    apply_retention(START_TIME, days=30, seconds=extra_seconds)

    assert get_story(reader_client, story)["status"] == expected_status


def test_merged_story_opens_its_archived_target(db_session, editor_client, apply_retention):
    story, target = create_story(db_session), create_story(db_session)
    merge_story(editor_client, story, target)

    apply_retention(days=31)

    body = get_story(editor_client, story)
    assert (body["id"], body["status"], len(body["articles"])) == (str(target.id), "archived", 4)


def test_archiving_lowers_story_count_of_tag(db_session, reader_client, apply_retention):
    for published_at in (START_TIME, START_TIME + timedelta(days=20)):
        create_story(db_session, title="İzmir'de yeni iskele açıldı", published_at=published_at)

    apply_retention(START_TIME, days=31)

    assert list_values(reader_client, "/tags?prefix=izmir", "storyCount") == [1]


def test_archived_story_counts_its_deactivated_source(db_session, reader_client, apply_retention):
    sources = [create_source(db_session), create_source(db_session, active=False)]
    story = create_story(db_session, sources=sources)

    apply_retention(days=31)

    body = get_story(reader_client, story)
    assert (body["sourceCount"], len(body["articles"])) == (2, 2)


@pytest.mark.parametrize(("extra_seconds", "expected_count"), [(0, 1), (1, 0)])
def test_view_event_is_deleted_after_90_days(
    db_session, reader_client, apply_retention, extra_seconds, expected_count
):
    post_view(reader_client, create_story(db_session), viewed_at=START_TIME)

    apply_retention(START_TIME, days=90, seconds=extra_seconds)

    assert count_rows(db_session, ViewEvent) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (91, 0)])
def test_analytics_are_deleted_after_90_days(
    db_session, apply_retention, day_count, expected_count
):
    record_analytics_event(db_session, uuid4(), AnalyticsEventName.APP_OPENED, START_TIME)
    db_session.commit()

    apply_retention(START_TIME, days=day_count)

    assert count_rows(db_session, AnalyticsCount) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
def test_tombstone_is_deleted_90_days_after_it_was_received(
    db_session, reader_client, apply_retention, day_count, expected_count
):
    unsave_story(reader_client, create_story(db_session), "1999-01-01T00:00:00Z")

    apply_retention(days=day_count)

    assert count_rows(db_session, SavedStory) == expected_count


def test_tombstone_expiry_keeps_saves_of_other_stories_and_readers(
    db_session, reader_client, create_reader_client, apply_retention
):
    story = create_story(db_session)
    save_story(reader_client, story, "2026-03-01T10:00:00Z")
    unsave_story(reader_client, create_story(db_session), "2026-03-01T11:00:00Z")
    unsave_story(create_reader_client(), story, "2026-03-01T11:00:00Z")

    apply_retention(days=1000)

    assert list_story_ids(reader_client, "/saved") == format_ids(story)


def test_tombstone_expiry_does_not_restore_save_of_merged_story(
    db_session, reader_client, editor_client, apply_retention
):
    story, target = create_story(db_session), create_story(db_session)
    save_story(reader_client, story, "2026-03-01T10:00:00Z")
    merge_story(editor_client, story, target)
    unsave_story(reader_client, target, "2026-03-01T11:00:00Z")

    apply_retention(days=91)

    assert list_story_ids(reader_client, "/saved") == []


def test_tombstone_expiry_keeps_newer_save_of_merged_story(
    db_session, reader_client, editor_client, apply_retention
):
    story, target = create_story(db_session), create_story(db_session)
    unsave_story(reader_client, target, "2026-03-01T10:00:00Z")
    save_story(reader_client, story, "2026-03-01T11:00:00Z")
    merge_story(editor_client, story, target)

    apply_retention(days=91)

    assert list_story_ids(reader_client, "/saved") == format_ids(target)


@pytest.mark.parametrize(("minute_count", "expected_count"), [(55, 1), (61, 0)])
def test_rate_limit_counter_is_deleted_after_its_window(
    db_session, client, apply_retention, minute_count, expected_count
):
    client.post("/session/anonymous")

    apply_retention(minutes=minute_count)

    assert count_rows(db_session, RateLimitCounter) == expected_count


@pytest.mark.parametrize(
    ("hour_count", "expected_tables"), [(23, {"profiles", "push_deliveries"}), (25, {"profiles"})]
)
def test_delivery_is_deleted_once_cap_no_longer_counts_it(
    db_session,
    session_factory,
    push_gateway,
    editor_client,
    apply_retention,
    hour_count,
    expected_tables,
):
    create_subscriber(db_session, "ios:a")
    mark_important(editor_client, create_story(db_session))
    run_delivery_jobs(session_factory, push_gateway)

    apply_retention(hours=hour_count)

    assert find_tables_containing(db_session, "ios:a") == expected_tables
