from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from tests.api_requests import (
    format_ids,
    get_error,
    get_profile_id,
    list_story_ids,
    list_values,
    merge_story,
    save_story,
    unsave_story,
)
from tests.concurrency import run_during_transaction
from tests.factories import create_empty_stories, create_story
from yelpaze.models import SavedStory, Story, StoryStatus
from yelpaze.services.saved_stories import set_story_saved

FIRST_TIME = "2026-03-01T10:00:00Z"
SECOND_TIME = "2026-03-01T10:00:00.001000Z"
THIRD_TIME = "2026-03-01T10:00:00.002000Z"
EARLIER_SAVE_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def create_saved_stories(db_session, client, story_count):
    stories = create_empty_stories(db_session, story_count)
    columns = {
        "profile_id": UUID(get_profile_id(client)),
        "is_saved": True,
        "changed_at": EARLIER_SAVE_TIME,
        "received_at": EARLIER_SAVE_TIME,
    }
    db_session.add_all(SavedStory(story_id=story.id, **columns) for story in stories)
    db_session.commit()
    return stories


def test_saved_stories_are_newest_first(db_session, reader_client):
    stories = create_empty_stories(db_session, 3)
    for story, changed_at in zip(stories, [SECOND_TIME, THIRD_TIME, FIRST_TIME], strict=True):
        save_story(reader_client, story, changed_at)

    assert list_story_ids(reader_client, "/saved") == format_ids(stories[1], stories[0], stories[2])


def test_saved_stories_are_private(db_session, reader_client, create_reader_client):
    save_story(reader_client, create_story(db_session))

    assert list_story_ids(create_reader_client(), "/saved") == []


def test_retried_save_adds_no_duplicate(db_session, reader_client):
    story = create_story(db_session)

    statuses = [save_story(reader_client, story).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_story_ids(reader_client, "/saved") == format_ids(story)


def test_unsave_removes_story(db_session, reader_client):
    story = create_story(db_session)

    save_story(reader_client, story, FIRST_TIME)
    unsave_story(reader_client, story, SECOND_TIME)

    assert list_story_ids(reader_client, "/saved") == []


def test_save_then_unsave_delivered_in_reverse_order_stays_unsaved(db_session, reader_client):
    story = create_story(db_session)

    unsave_story(reader_client, story, SECOND_TIME)
    response = save_story(reader_client, story, FIRST_TIME)

    assert response.status_code == 204
    assert list_story_ids(reader_client, "/saved") == []


def test_unsave_then_save_delivered_in_reverse_order_stays_saved(db_session, reader_client):
    story = create_story(db_session)

    save_story(reader_client, story, SECOND_TIME)
    unsave_story(reader_client, story, FIRST_TIME)

    assert list_values(reader_client, "/saved", "savedAt") == [SECOND_TIME]


@pytest.mark.parametrize("changed_at", ["1999-01-01T00:00:00Z", "2199-01-01T00:00:00Z"])
def test_change_time_is_not_compared_with_server_clock(db_session, reader_client, changed_at):
    save_story(reader_client, create_story(db_session), changed_at)

    assert list_values(reader_client, "/saved", "savedAt") == [changed_at]


@pytest.mark.parametrize("changed_at", ["", "2026-03-01T10:00:00", "0001-01-01T00:00:00+10:00"])
def test_invalid_change_time_is_refused(db_session, reader_client, changed_at):
    response = save_story(reader_client, create_story(db_session), changed_at)

    assert get_error(response) == (422, "invalid_input")


def test_save_of_unknown_story_is_not_found(reader_client):
    assert get_error(save_story(reader_client, Story(id=uuid4()))) == (404, "not_found")


def test_archived_story_stays_in_saved(db_session, reader_client):
    story = create_story(db_session, status=StoryStatus.ARCHIVED)
    save_story(reader_client, story)

    assert list_story_ids(reader_client, "/saved") == format_ids(story)


def test_two_saved_stories_become_one_after_merge(db_session, reader_client, editor_client):
    story, target = create_story(db_session), create_story(db_session)
    save_story(reader_client, target, FIRST_TIME)
    save_story(reader_client, story, SECOND_TIME)

    merge_story(editor_client, story, target)

    assert list_story_ids(reader_client, "/saved") == format_ids(target)
    assert list_values(reader_client, "/saved", "savedAt") == [SECOND_TIME]


def test_newer_unsave_wins_among_merged_stories(db_session, reader_client, editor_client):
    story, target = create_story(db_session), create_story(db_session)
    save_story(reader_client, target, FIRST_TIME)
    unsave_story(reader_client, story, SECOND_TIME)

    merge_story(editor_client, story, target)

    assert list_story_ids(reader_client, "/saved") == []


@pytest.mark.parametrize("unsaved_index", [0, 1], ids=["merged_id", "target_id"])
def test_either_id_unsaves_merged_story(db_session, reader_client, editor_client, unsaved_index):
    stories = [create_story(db_session), create_story(db_session)]
    save_story(reader_client, stories[0], FIRST_TIME)
    merge_story(editor_client, *stories)

    unsave_story(reader_client, stories[unsaved_index], SECOND_TIME)

    assert list_story_ids(reader_client, "/saved") == []


def test_501st_save_is_refused(db_session, reader_client):
    create_saved_stories(db_session, reader_client, 499)

    accepted = save_story(reader_client, create_story(db_session))
    refused = save_story(reader_client, create_story(db_session))

    assert accepted.status_code == 204
    assert get_error(refused) == (409, "saved_limit_reached")
    assert refused.json["message"] == "A profile saves at most 500 stories"


def test_501st_save_is_refused_while_500th_is_uncommitted(db_session, reader_client):
    create_saved_stories(db_session, reader_client, 499)
    first_story, second_story = create_empty_stories(db_session, 2)
    profile_id, now = UUID(get_profile_id(reader_client)), datetime.now(UTC)
    set_story_saved(db_session, profile_id, first_story.id, is_saved=True, changed_at=now, now=now)

    response = run_during_transaction(db_session, lambda: save_story(reader_client, second_story))

    assert response.status_code == 409
    assert len(list_story_ids(reader_client, "/saved")) == 500


def test_saved_story_can_be_saved_again_at_limit(db_session, reader_client):
    stories = create_saved_stories(db_session, reader_client, 500)

    assert save_story(reader_client, stories[0]).status_code == 204


def test_unsave_at_limit_allows_another_save(db_session, reader_client):
    stories = create_saved_stories(db_session, reader_client, 500)

    unsave_story(reader_client, stories[0], FIRST_TIME)

    assert save_story(reader_client, create_story(db_session)).status_code == 204


def test_limit_counts_merged_stories_once(db_session, reader_client, editor_client):
    stories = create_saved_stories(db_session, reader_client, 500)

    merge_story(editor_client, stories[0], stories[1])

    assert save_story(reader_client, create_story(db_session)).status_code == 204
