from tests.factories import create_story, get_past_time
from yelpaze.models import StoryStatus
from yelpaze.services import similar_stories
from yelpaze.services.similar_stories import find_similar_story_ids

TITLE = "Tarihi taş köprü trafiğe açıldı"


def test_other_stories_are_ordered_by_similarity(db_session):
    story = create_story(db_session, title=TITLE)
    unrelated_story = create_story(db_session, title="Kitap fuarı başladı")
    related_story = create_story(db_session, title="Tarihi çarşı esnafı köprü istiyor")
    closest_story = create_story(db_session, title="Taş köprü açıldı")

    story_ids = find_similar_story_ids(db_session, story.id, limit=10)

    assert story_ids == [closest_story.id, related_story.id, unrelated_story.id]


def test_limit_keeps_most_similar_story(db_session):
    story = create_story(db_session, title=TITLE)
    create_story(db_session, title="Kitap fuarı başladı")
    closest_story = create_story(db_session, title="Taş köprü açıldı")

    assert find_similar_story_ids(db_session, story.id, limit=1) == [closest_story.id]


def test_story_outside_48_hours_is_excluded(db_session):
    story = create_story(db_session, title=TITLE, published_at=get_past_time(hours=1))
    create_story(db_session, title=TITLE, published_at=get_past_time(hours=50))

    assert find_similar_story_ids(db_session, story.id, limit=10) == []


def test_archived_story_has_no_similar_stories(db_session):
    story = create_story(db_session, title=TITLE, status=StoryStatus.ARCHIVED)
    create_story(db_session, title=TITLE)

    assert find_similar_story_ids(db_session, story.id, limit=10) == []


def test_only_stories_nearest_in_time_are_compared(db_session, monkeypatch):
    monkeypatch.setattr(similar_stories, "MAX_COMPARED_STORY_COUNT", 2)
    _, story, nearest_story = (
        create_story(db_session, published_at=get_past_time(hours=age)) for age in (1, 10, 12)
    )

    assert find_similar_story_ids(db_session, story.id, limit=10) == [nearest_story.id]
