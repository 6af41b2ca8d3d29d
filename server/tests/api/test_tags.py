import pytest
from sqlalchemy import update

from tests.api_requests import get_error, list_values, merge_story, put_profile
from tests.concurrency import map_concurrently
from tests.factories import create_story, create_tag
from yelpaze.models import Profile
from yelpaze.models.profile import MAX_FOLLOWED_TAG_COUNT


def get_followed_slugs(client):
    return client.get("/profile").json["tags"]


@pytest.mark.parametrize("prefix", ["is", "ist", "İST", "IST", "ıst", " İstanbul ", "%23ist"])
def test_search_folds_turkish_letters(db_session, reader_client, prefix):
    create_tag(db_session, "istanbul", label="İstanbul")
    create_tag(db_session, "pakistan", label="Pakistan")

    assert list_values(reader_client, f"/tags?prefix={prefix}", "label") == ["İstanbul"]


@pytest.mark.parametrize("prefix", ["bank", "merkez b"])
def test_search_matches_start_of_any_word(db_session, reader_client, prefix):
    create_tag(db_session, "merkez-bankasi")

    assert list_values(reader_client, f"/tags?prefix={prefix}", "slug") == ["merkez-bankasi"]


def test_search_lists_tag_once_when_two_words_match(db_session, reader_client):
    create_tag(db_session, "kars-kalesi")

    assert list_values(reader_client, "/tags?prefix=ka", "slug") == ["kars-kalesi"]


def test_search_matches_tag_that_starts_with_one_letter_word(db_session, reader_client):
    create_tag(db_session, "a-milli-takim")

    assert list_values(reader_client, "/tags?prefix=a mil", "slug") == ["a-milli-takim"]


@pytest.mark.parametrize("prefix", ["%25%25", "__"])
def test_search_treats_sql_wildcards_as_text(db_session, reader_client, prefix):
    create_tag(db_session, "istanbul")

    assert list_values(reader_client, f"/tags?prefix={prefix}", "slug") == []


@pytest.mark.parametrize("path", ["/tags", "/tags?prefix=i", "/tags?prefix=i%20"])
def test_search_requires_two_characters(reader_client, path):
    assert get_error(reader_client.get(path)) == (422, "invalid_input")


def test_popular_tags_order_by_story_count_then_turkish_alphabet(db_session, reader_client):
    create_tag(db_session, "denizli", label="Denizli")
    create_tag(db_session, "corum", label="Çorum")
    create_tag(db_session, "van", label="Van", story_count=2)

    assert list_values(reader_client, "/tags/popular", "label") == ["Van", "Çorum", "Denizli"]


def test_tag_without_stories_is_not_offered(db_session, reader_client):
    create_tag(db_session, "van", story_count=0)

    assert list_values(reader_client, "/tags/popular", "slug") == []


def test_story_count_follows_merge(db_session, editor_client):
    stories = [create_story(db_session, title="İzmir'de yeni iskele açıldı") for _ in range(3)]

    merge_story(editor_client, stories[0], stories[1])

    assert list_values(editor_client, "/tags?prefix=izmir", "storyCount") == [2]


def test_repeated_follow_stores_tag_once(db_session, reader_client):
    create_tag(db_session, "van")

    statuses = [reader_client.post("/tags/van/follow").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_followed_slugs(reader_client) == ["van"]


def test_unfollow_removes_only_that_tag(db_session, reader_client):
    for slug in ("van", "kars"):
        create_tag(db_session, slug)
        reader_client.post(f"/tags/{slug}/follow")

    reader_client.delete("/tags/van/follow")

    assert get_followed_slugs(reader_client) == ["kars"]


def test_unfollow_of_unfollowed_tag_succeeds(reader_client):
    assert reader_client.delete("/tags/van/follow").status_code == 204


def test_follow_of_unknown_tag_is_not_found(reader_client):
    assert get_error(reader_client.post("/tags/van/follow")) == (404, "not_found")


def test_follow_of_unknown_tag_at_limit_is_not_found(db_session, reader_client):
    slugs = [f"tag-{index}" for index in range(MAX_FOLLOWED_TAG_COUNT)]
    db_session.execute(update(Profile).values(tags=slugs))
    db_session.commit()

    assert get_error(reader_client.post("/tags/van/follow")) == (404, "not_found")


def test_settings_update_keeps_followed_tags(db_session, reader_client):
    create_tag(db_session, "van")
    reader_client.post("/tags/van/follow")

    assert put_profile(reader_client).json["tags"] == ["van"]


def test_concurrent_follows_are_all_stored(db_session, reader_client):
    slugs = [create_tag(db_session, slug).slug for slug in ("bolu", "kars", "rize", "van")]

    map_concurrently(lambda slug: reader_client.post(f"/tags/{slug}/follow"), slugs)

    assert sorted(get_followed_slugs(reader_client)) == slugs
