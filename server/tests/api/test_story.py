from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.api_requests import format_ids, get_article_ids, get_bucket_counts, get_error, get_story
from tests.factories import create_article, create_source, create_story, get_past_time
from yelpaze.models import StoryStatus
from yelpaze.services.story_recomputation import recompute_stories


def add_article(db_session, story, source=None, **columns):
    source = source or create_source(db_session)
    article = create_article(db_session, source, story_id=story.id, **columns)
    recompute_stories(db_session, [story.id])
    db_session.commit()
    return article


def test_leaning_bar_counts_sources_by_bucket(db_session, reader_client):
    story = create_story(db_session, leanings=(-2, 0, 0, 1))

    assert get_bucket_counts(get_story(reader_client, story)) == (1, 2, 1)


def test_source_with_three_articles_counts_once(db_session, reader_client):
    sources = [create_source(db_session, leaning=-1)] * 3 + [create_source(db_session, leaning=2)]

    body = get_story(reader_client, create_story(db_session, sources=sources))

    assert get_bucket_counts(body) == (1, 0, 1)
    assert (body["articleCount"], body["sourceCount"]) == (4, 2)


def test_unrated_source_is_listed_and_counted_but_not_in_bar(db_session, reader_client):
    body = get_story(reader_client, create_story(db_session, leanings=(None, 0)))

    assert get_bucket_counts(body) == (0, 1, 0)
    assert body["sourceCount"] == 2
    assert {article["source"]["leaning"] for article in body["articles"]} == {None, 0}


def test_card_has_one_representative_per_bucket_from_left_to_right(db_session, reader_client):
    create_story(db_session, leanings=(2, 2, None, 0, -1, -1))

    [card] = reader_client.get("/radar").json["items"]

    leanings = [article["source"]["leaning"] for article in card["representativeArticles"]]
    assert leanings == [-1, 0, 2]


def test_articles_are_newest_first(db_session, reader_client):
    story = create_story(db_session, leanings=())
    articles = [
        add_article(db_session, story, published_at=get_past_time(hours=age)) for age in (2, 1, 3)
    ]

    expected_ids = format_ids(articles[1], articles[0], articles[2])
    assert get_article_ids(reader_client, story) == expected_ids


def test_times_are_earliest_and_latest_article_times(db_session, reader_client):
    story = create_story(db_session, published_at=datetime(2026, 3, 1, 10, tzinfo=UTC))
    add_article(db_session, story, published_at=datetime(2026, 3, 1, 12, tzinfo=UTC))
    add_article(db_session, story, published_at=datetime(2026, 3, 1, 9, tzinfo=UTC))

    body = get_story(reader_client, story)

    assert body["firstSeenAt"] == "2026-03-01T09:00:00Z"
    assert body["lastUpdatedAt"] == "2026-03-01T12:00:00Z"


def test_summary_is_credited_to_its_source(db_session, reader_client):
    summary = "Sis dağılınca vapur seferleri öğleden sonra bütün hatlarda yeniden başladı."
    story = create_story(db_session)
    add_article(db_session, story, create_source(db_session, name="Liman Postası"), summary=summary)

    body = get_story(reader_client, story)

    assert (body["summary"], body["summarySourceName"]) == (summary, "Liman Postası")


def test_tags_have_slug_and_label(db_session, reader_client):
    story = create_story(db_session, title="İzmir'de yeni iskele açıldı")

    assert {"slug": "izmir", "label": "İzmir"} in get_story(reader_client, story)["tags"]


def test_single_source_story_opens(db_session, reader_client):
    story = create_story(db_session, leanings=[0])

    assert len(get_article_ids(reader_client, story)) == 1


def test_archived_story_opens(db_session, reader_client):
    story = create_story(db_session, status=StoryStatus.ARCHIVED)

    assert len(get_article_ids(reader_client, story)) == 2


@pytest.mark.parametrize("story_id", [uuid4(), "not-a-uuid"], ids=["unknown", "malformed"])
def test_missing_story_is_not_found(reader_client, story_id):
    assert get_error(reader_client.get(f"/stories/{story_id}")) == (404, "not_found")
