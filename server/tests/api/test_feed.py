from urllib.parse import quote

import pytest

from tests.api_requests import format_ids, get_error, list_story_ids, merge_story, put_profile
from tests.factories import create_source, create_story, get_past_time
from yelpaze.domain.categories import Category
from yelpaze.models import StoryStatus

PAGED_PATHS = ["/feed", "/categories/agenda/feed"]
LIST_PATHS = [*PAGED_PATHS, "/radar"]


@pytest.fixture
def reader_client(reader_client):
    put_profile(reader_client, categories=["agenda", "politics", "economy"])
    return reader_client


def create_stories(db_session, published_times):
    sources = [create_source(db_session), create_source(db_session)]
    return [
        create_story(db_session, sources=sources, published_at=published_at)
        for published_at in published_times
    ]


def fetch_pages(client, path, limit, cursor=""):
    """Return the story ids of each page from `cursor` on."""
    pages = []
    while cursor is not None:
        body = client.get(f"{path}?cursor={cursor}&limit={limit}").json
        pages.append([story["id"] for story in body["items"]])
        cursor = body["nextCursor"]
    return pages


def test_feed_holds_only_chosen_categories(db_session, reader_client):
    story = create_story(db_session, category=Category.ECONOMY)
    create_story(db_session, category=Category.SPORTS)

    assert list_story_ids(reader_client, "/feed") == format_ids(story)


def test_feed_is_empty_before_interests_are_chosen(db_session, create_reader_client):
    create_story(db_session)

    assert create_reader_client().get("/feed").json == {"items": [], "nextCursor": None}


def test_followed_tag_adds_new_story_of_unselected_category(db_session, reader_client):
    create_story(
        db_session, title="İzmir'de yeni iskele açıldı", published_at=get_past_time(days=1)
    )
    reader_client.post("/tags/izmir/follow")

    story = create_story(db_session, title="İzmir'de yelken yarışı", category=Category.SPORTS)

    assert list_story_ids(reader_client, "/feed")[0] == str(story.id)


def test_story_matching_category_and_tag_appears_once(db_session, reader_client):
    story = create_story(db_session, title="İzmir'de yeni iskele açıldı")
    reader_client.post("/tags/izmir/follow")

    assert list_story_ids(reader_client, "/feed") == format_ids(story)


def test_category_feed_ignores_interests(db_session, reader_client):
    story = create_story(db_session, category=Category.SPORTS)
    create_story(db_session, category=Category.AGENDA)

    assert list_story_ids(reader_client, "/categories/sports/feed") == format_ids(story)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_requires_two_distinct_sources(db_session, reader_client, path):
    create_story(db_session, sources=[create_source(db_session)] * 2)
    story = create_story(db_session, leanings=(0, None))

    assert list_story_ids(reader_client, path) == format_ids(story)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_excludes_archived_story(db_session, reader_client, path):
    create_story(db_session, status=StoryStatus.ARCHIVED)

    assert list_story_ids(reader_client, path) == []


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_excludes_merged_story(db_session, reader_client, editor_client, path):
    target = create_story(db_session)
    merge_story(editor_client, create_story(db_session), target)

    assert list_story_ids(reader_client, path) == format_ids(target)


def test_feed_orders_by_recency_plus_half_radar_score(db_session, reader_client):
    # (30 + base_score / 2) * exp(-age_hours / 36) gives 31.3, 32.1, 33.9 and 33.1.
    large_old = create_story(db_session, leanings=[0] * 6, published_at=get_past_time(hours=8))
    small_new = create_story(db_session, leanings=[0] * 2, published_at=get_past_time(hours=1))
    large_new = create_story(db_session, leanings=[0] * 6, published_at=get_past_time(hours=5))
    important = create_story(db_session, important=True, published_at=get_past_time(hours=5))

    expected_ids = format_ids(large_new, important, small_new, large_old)
    assert list_story_ids(reader_client, "/feed") == expected_ids


def test_default_page_holds_20_stories(db_session, reader_client):
    create_stories(db_session, [get_past_time(hours=1)] * 21)

    assert len(list_story_ids(reader_client, "/feed")) == 20


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_pages_have_no_repeat_or_gap(db_session, reader_client, path):
    ids = format_ids(*create_stories(db_session, [get_past_time(hours=age) for age in range(5)]))

    assert fetch_pages(reader_client, path, limit=2) == [ids[:2], ids[2:4], ids[4:]]


def test_pages_of_equal_ranks_have_no_repeat_or_gap(db_session, reader_client):
    stories = create_stories(db_session, [get_past_time(hours=1)] * 5)
    ids = sorted(format_ids(*stories), reverse=True)

    assert fetch_pages(reader_client, "/feed", limit=2) == [ids[:2], ids[2:4], ids[4:]]


def test_new_story_does_not_shift_next_page(db_session, reader_client):
    stories = create_stories(db_session, [get_past_time(hours=age) for age in (2, 3, 4)])
    cursor = reader_client.get("/feed?limit=2").json["nextCursor"]

    create_story(db_session, published_at=get_past_time(hours=1))

    assert fetch_pages(reader_client, "/feed", 2, cursor) == [format_ids(stories[2])]


def test_full_last_page_has_no_cursor(db_session, reader_client):
    create_stories(db_session, [get_past_time(hours=1)] * 2)

    assert reader_client.get("/feed?limit=2").json["nextCursor"] is None


def test_cursor_is_url_safe(db_session, reader_client):
    create_stories(db_session, [get_past_time(hours=1)] * 2)

    cursor = reader_client.get("/feed?limit=1").json["nextCursor"]

    assert quote(cursor, safe="") == cursor


@pytest.mark.parametrize(
    "path", ["/feed?cursor=abc", "/feed?limit=0", "/feed?limit=x", "/categories/weather/feed"]
)
def test_invalid_list_parameter_is_refused(reader_client, path):
    assert get_error(reader_client.get(path)) == (422, "invalid_input")
