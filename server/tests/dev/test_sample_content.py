from collections import defaultdict
from urllib.parse import urlsplit

from sqlalchemy import select

from sample_outlets.content import ARTICLES_BY_PATH, DATA_DIRECTORY
from yelpaze.models import Article, Story


def list_stored_samples(db_session):
    rows = db_session.execute(select(Article.url, Story).join(Story))
    return [(ARTICLES_BY_PATH[urlsplit(url).path], story) for url, story in rows]


def group_paths(keyed_paths):
    paths_by_key = defaultdict(set)
    for key, path in keyed_paths:
        paths_by_key[key].add(path)
    return {frozenset(paths) for paths in paths_by_key.values()}


def test_each_event_becomes_one_story(start_samples, db_session):
    start_samples()

    story_groups = group_paths(
        (story.id, sample.path) for sample, story in list_stored_samples(db_session)
    )
    event_groups = group_paths(
        (sample.event.slug, sample.path) for sample in ARTICLES_BY_PATH.values()
    )
    assert story_groups == event_groups


def test_each_story_has_the_category_of_its_event(start_samples, db_session):
    start_samples()

    categories = {
        sample.event.slug: story.category for sample, story in list_stored_samples(db_session)
    }
    expected_categories = {
        sample.event.slug: sample.category for sample in ARTICLES_BY_PATH.values()
    }
    assert categories == expected_categories


def test_ferry_fare_story_is_first_on_the_radar(start_samples, reader_client):
    start_samples(base_url="http://laptop.example:8000")

    story = reader_client.get("/radar").json["items"][0]
    assert story["imageUrl"] == "http://laptop.example:8000/outlets/illustrations/ferry.svg"
    assert (story["leftCount"], story["centreCount"], story["rightCount"]) == (4, 3, 5)


def test_each_illustration_belongs_to_one_event():
    events = {sample.event.slug: sample.event for sample in ARTICLES_BY_PATH.values()}.values()
    used_names = [event.illustration for event in events if event.illustration]
    file_names = [path.stem for path in DATA_DIRECTORY.with_name("illustrations").glob("*.svg")]

    assert sorted(used_names) == sorted(file_names)


def test_no_article_is_published_after_the_start():
    assert min(sample.age for sample in ARTICLES_BY_PATH.values()).total_seconds() > 0
