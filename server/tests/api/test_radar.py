import pytest

from tests.api_requests import format_ids, get_error, list_story_ids, list_values
from tests.factories import create_source, create_story, get_past_time
from yelpaze.domain.categories import Category


@pytest.fixture
def top_30_stories(db_session):
    sources = [create_source(db_session), create_source(db_session)]
    return [
        create_story(db_session, sources=sources, published_at=get_past_time(hours=age))
        for age in range(30)
    ]


def test_radar_excludes_high_scoring_story_first_seen_80_hours_ago(db_session, reader_client):
    story = create_story(
        db_session, leanings=[0] * 8, important=True, published_at=get_past_time(hours=80)
    )
    story.last_updated_at = get_past_time(hours=1)
    db_session.commit()

    assert list_story_ids(reader_client, "/radar") == []


def test_radar_window_ends_at_72_hours(db_session, reader_client):
    story = create_story(db_session, published_at=get_past_time(hours=71, minutes=55))
    create_story(db_session, published_at=get_past_time(hours=72, seconds=1))

    assert list_story_ids(reader_client, "/radar") == format_ids(story)


def test_radar_orders_by_decayed_score(db_session, reader_client):
    create_story(db_session, leanings=[0] * 2, published_at=get_past_time(hours=0))
    create_story(db_session, leanings=[0] * 5, published_at=get_past_time(hours=36))
    create_story(db_session, leanings=[0] * 2, published_at=get_past_time(hours=18), important=True)

    scores = list_values(reader_client, "/radar", "radarScore")

    assert scores == pytest.approx([9.70, 6.00, 5.52], abs=0.02)


def test_radar_holds_top_30(db_session, reader_client, top_30_stories):
    create_story(db_session, published_at=get_past_time(hours=40))

    assert list_story_ids(reader_client, "/radar") == format_ids(*top_30_stories)


def test_radar_filters_by_category_before_taking_30(db_session, reader_client, top_30_stories):
    story = create_story(db_session, category=Category.SPORTS, published_at=get_past_time(hours=40))

    assert list_story_ids(reader_client, "/radar?category=sports") == format_ids(story)


def test_empty_category_means_all_categories(db_session, reader_client):
    story = create_story(db_session)

    assert list_story_ids(reader_client, "/radar?category=") == format_ids(story)


def test_unknown_category_is_refused(reader_client):
    assert get_error(reader_client.get("/radar?category=weather")) == (422, "invalid_input")
