from datetime import UTC, datetime
from uuid import uuid4

from tests.api_requests import (
    format_ids,
    get_article_ids,
    get_error,
    list_story_ids,
    list_values,
    merge_story,
    post_view,
)
from tests.factories import create_empty_stories, create_story, get_past_time
from yelpaze.models import Story, StoryStatus


def get_open_count(client):
    return client.get("/perspective").json["openCount"]


def test_recent_holds_newest_50_of_51_stories(db_session, reader_client):
    stories = create_empty_stories(db_session, 51)
    for age_minutes, story in enumerate(stories):
        post_view(reader_client, story, viewed_at=get_past_time(minutes=age_minutes))

    assert list_story_ids(reader_client, "/views/recent") == format_ids(*stories[:50])


def test_reopened_story_appears_once_with_latest_time(db_session, reader_client):
    story = create_story(db_session)

    post_view(reader_client, story, viewed_at="2026-03-01T15:00:00+03:00")
    post_view(reader_client, story, viewed_at="2026-03-01T10:00:00Z")

    assert list_values(reader_client, "/views/recent", "viewedAt") == ["2026-03-01T12:00:00Z"]


def test_recent_is_private(db_session, reader_client, create_reader_client):
    post_view(reader_client, create_story(db_session))

    assert list_story_ids(create_reader_client(), "/views/recent") == []


def test_retried_view_counts_once(db_session, reader_client):
    story = create_story(db_session)
    view = {"view_id": uuid4(), "article_id": get_article_ids(reader_client, story)[0]}

    statuses = [post_view(reader_client, story, **view).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_open_count(reader_client) == 1


def test_view_id_is_scoped_to_profile(db_session, reader_client, create_reader_client):
    story, view_id = create_story(db_session), uuid4()
    post_view(create_reader_client(), story, view_id=view_id)

    post_view(reader_client, story, view_id=view_id)

    assert list_story_ids(reader_client, "/views/recent") == format_ids(story)


def test_future_view_time_becomes_current_time(db_session, reader_client):
    start_time = datetime.now(UTC)

    post_view(reader_client, create_story(db_session), viewed_at="2199-01-01T00:00:00Z")

    [viewed_at] = list_values(reader_client, "/views/recent", "viewedAt")
    assert start_time <= datetime.fromisoformat(viewed_at) <= datetime.now(UTC)


def test_merged_stories_appear_once_as_target(db_session, reader_client, editor_client):
    story, target = create_story(db_session), create_story(db_session)
    post_view(reader_client, target)
    post_view(reader_client, story)

    merge_story(editor_client, story, target)

    assert list_story_ids(reader_client, "/views/recent") == format_ids(target)


def test_view_of_merged_id_is_recorded_for_target(db_session, reader_client, editor_client):
    story, target = create_story(db_session), create_story(db_session)
    merge_story(editor_client, story, target)

    post_view(reader_client, story)

    assert list_story_ids(reader_client, "/views/recent") == format_ids(target)


def test_archived_story_stays_in_recent(db_session, reader_client):
    story = create_story(db_session, status=StoryStatus.ARCHIVED)
    post_view(reader_client, story)

    assert list_story_ids(reader_client, "/views/recent") == format_ids(story)


def test_clear_all_empties_recent_and_keeps_perspective(db_session, reader_client):
    story = create_story(db_session)
    post_view(reader_client, story)
    post_view(reader_client, story, article_id=get_article_ids(reader_client, story)[0])

    reader_client.delete("/views/recent")

    assert list_story_ids(reader_client, "/views/recent") == []
    assert get_open_count(reader_client) == 1


def test_clear_all_keeps_other_readers_views(db_session, reader_client, create_reader_client):
    story = create_story(db_session)
    post_view(reader_client, story)

    create_reader_client().delete("/views/recent")

    assert list_story_ids(reader_client, "/views/recent") == format_ids(story)


def test_view_of_unknown_story_is_not_found(reader_client):
    assert get_error(post_view(reader_client, Story(id=uuid4()))) == (404, "not_found")


def test_view_of_unknown_article_is_not_found(db_session, reader_client):
    response = post_view(reader_client, create_story(db_session), article_id=uuid4())

    assert get_error(response) == (404, "not_found")
