from tests.api_requests import (
    format_ids,
    get_bucket_counts,
    get_story,
    merge_story,
    post_view,
    put_source,
)
from tests.factories import create_source, create_story, get_past_time
from yelpaze.domain.categories import Category


def open_articles(client, story, leanings, viewed_at=None):
    """Record one open per item of `leanings`, of the story's article with that leaning."""
    articles = get_story(client, story)["articles"]
    article_ids_by_leaning = {article["source"]["leaning"]: article["id"] for article in articles}
    for leaning in leanings:
        post_view(client, story, article_id=article_ids_by_leaning[leaning], viewed_at=viewed_at)


def get_analysis(client):
    return client.get("/perspective").json["analysis"]


def test_analysis_appears_at_tenth_article_open(db_session, reader_client):
    story = create_story(db_session, leanings=(-1, 1))
    open_articles(reader_client, story, [-1] * 9)
    body_after_nine_opens = reader_client.get("/perspective").json

    open_articles(reader_client, story, [1])

    assert body_after_nine_opens == {"openCount": 9, "analysis": None}
    assert get_bucket_counts(get_analysis(reader_client)) == (9, 0, 1)


def test_story_open_is_not_article_open(db_session, reader_client):
    post_view(reader_client, create_story(db_session))

    assert reader_client.get("/perspective").json["openCount"] == 0


def test_opens_of_other_readers_are_excluded(db_session, reader_client, create_reader_client):
    open_articles(create_reader_client(), create_story(db_session), [1])

    assert reader_client.get("/perspective").json["openCount"] == 0


def test_period_ends_at_30_days(db_session, reader_client):
    story = create_story(db_session)

    open_articles(reader_client, story, [1], get_past_time(days=29, hours=23))
    open_articles(reader_client, story, [1], get_past_time(days=30, seconds=1))

    assert reader_client.get("/perspective").json["openCount"] == 1


def test_balance_index_counts_each_story_and_source_pair_once(db_session, reader_client):
    open_articles(reader_client, create_story(db_session, leanings=(-2, 1)), [-2] * 9 + [1])

    analysis = get_analysis(reader_client)

    assert (analysis["balanceIndex"], analysis["balance"]) == (-0.5, "balanced")


def test_balance_index_counts_source_again_until_stories_merge(db_session, editor_client):
    sources = [create_source(db_session, leaning=-2), create_source(db_session, leaning=1)]
    story, target = (create_story(db_session, sources=sources) for _ in range(2))
    open_articles(editor_client, story, [-2] * 8)
    open_articles(editor_client, target, [-2, 1])
    index_before_merge = get_analysis(editor_client)["balanceIndex"]

    merge_story(editor_client, story, target)

    assert (index_before_merge, get_analysis(editor_client)["balanceIndex"]) == (-1, -0.5)


def test_unrated_opens_count_towards_threshold_but_not_index(db_session, reader_client):
    open_articles(reader_client, create_story(db_session, leanings=(None, 2)), [None] * 9 + [2])

    analysis = get_analysis(reader_client)

    assert (analysis["unratedCount"], analysis["balanceIndex"]) == (9, 2)


def test_balance_is_null_when_all_opens_are_unrated(db_session, reader_client):
    open_articles(reader_client, create_story(db_session, leanings=(None, 2)), [None] * 10)

    analysis = get_analysis(reader_client)

    assert (analysis["balanceIndex"], analysis["balance"]) == (None, None)


def test_categories_are_most_read_first(db_session, reader_client):
    open_articles(reader_client, create_story(db_session, category=Category.HEALTH), [1] * 3)
    open_articles(reader_client, create_story(db_session, category=Category.SPORTS), [1] * 7)

    assert get_analysis(reader_client)["categories"] == [
        {"category": "sports", "openCount": 7},
        {"category": "health", "openCount": 3},
    ]


def test_suggestions_come_from_least_read_bucket_of_top_three_stories(db_session, reader_client):
    stories = [
        create_story(db_session, leanings=(-1, 0, 2, 2), published_at=get_past_time(hours=age))
        for age in range(5)
    ]
    for story in stories[1:]:
        open_articles(reader_client, story, [-1, -1, 0])

    suggestions = get_analysis(reader_client)["suggestions"]

    assert [article["storyId"] for article in suggestions] == format_ids(*stories[1:4])
    assert [article["source"]["leaning"] for article in suggestions] == [2, 2, 2]


def test_merged_story_is_suggested_once_as_its_target(db_session, reader_client, editor_client):
    story, target = (create_story(db_session, leanings=(-1, 0, 1)) for _ in range(2))
    open_articles(reader_client, story, [-1] * 5)
    open_articles(reader_client, target, [0] * 5)

    merge_story(editor_client, story, target)

    suggestions = get_analysis(reader_client)["suggestions"]
    assert [article["storyId"] for article in suggestions] == format_ids(target)


def test_read_article_is_not_suggested(db_session, reader_client):
    open_articles(reader_client, create_story(db_session, leanings=(-1, 0, 1)), [-1, 0] * 5 + [1])

    assert get_analysis(reader_client)["suggestions"] == []


def test_deactivated_source_is_not_suggested(db_session, reader_client, editor_client):
    sources = [create_source(db_session, leaning=leaning) for leaning in (-1, 0, 1)]
    open_articles(reader_client, create_story(db_session, sources=sources), [-1, 0] * 5)

    put_source(editor_client, sources[2], active=False)

    assert get_analysis(reader_client)["suggestions"] == []


def test_story_before_latest_30_views_is_not_suggested(db_session, reader_client):
    earlier_story = create_story(db_session, leanings=(-1, 0, 1))
    post_view(reader_client, earlier_story, viewed_at=get_past_time(hours=1))
    latest_story = create_story(db_session, leanings=(-1, 0, 1))

    open_articles(reader_client, latest_story, [-1, 0] * 15)

    suggestions = get_analysis(reader_client)["suggestions"]
    assert [article["storyId"] for article in suggestions] == format_ids(latest_story)
