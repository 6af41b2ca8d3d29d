from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.concurrency import map_concurrently
from tests.factories import create_source
from yelpaze.domain.categories import Category
from yelpaze.ingestion.pipeline import store_articles
from yelpaze.ingestion.rss_parser import ParsedArticle
from yelpaze.models import Article

NOW = datetime(2026, 3, 2, 12, tzinfo=UTC)


def build_parsed_article(number=1, title="Köprü açıldı", age_hours=1):
    return ParsedArticle(
        title=title,
        url=f"https://kaynak.example/{number}",
        summary=None,
        image_url=None,
        published_at=NOW - timedelta(hours=age_hours),
    )


@pytest.fixture
def commit_articles(db_session, session_factory):
    source = create_source(db_session)

    def commit_articles(articles, rss_category=None):
        with session_factory.begin() as worker_session:
            return store_articles(
                worker_session,
                source_id=source.id,
                rss_category=rss_category,
                articles=articles,
                now=NOW,
            )

    return commit_articles


def test_article_is_stored_without_story(db_session, commit_articles):
    commit_articles([build_parsed_article()], Category.CULTURE)

    row = db_session.execute(select(Article.title, Article.rss_category, Article.story_id)).one()
    assert row == ("Köprü açıldı", Category.CULTURE, None)


def test_each_article_of_batch_gets_own_terms(db_session, commit_articles):
    commit_articles([build_parsed_article(1, "Köprü"), build_parsed_article(2, "Liman")])

    stored_terms = db_session.scalars(select(Article.terms).order_by(Article.url))
    assert [list(terms["weights"]) for terms in stored_terms] == [["kopru"], ["liman"]]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(72, 1), (73, 0)])
def test_article_older_than_72_hours_is_skipped(commit_articles, age_hours, expected_count):
    assert commit_articles([build_parsed_article(age_hours=age_hours)]) == expected_count


def test_known_url_keeps_first_article(db_session, commit_articles):
    commit_articles([build_parsed_article(title="Köprü açıldı")])

    inserted_count = commit_articles([build_parsed_article(title="Köprü törenle açıldı")])

    assert inserted_count == 0
    assert db_session.scalars(select(Article.title)).all() == ["Köprü açıldı"]


def test_url_repeated_in_batch_is_stored_once(commit_articles):
    assert commit_articles([build_parsed_article(), build_parsed_article()]) == 1


@pytest.mark.parametrize(
    "rss_categories",
    [(None, Category.SPORTS), (Category.SPORTS, None), (Category.SPORTS, Category.WORLD)],
)
def test_article_takes_first_rss_category(db_session, commit_articles, rss_categories):
    for rss_category in rss_categories:
        commit_articles([build_parsed_article()], rss_category)

    assert db_session.scalar(select(Article.rss_category)) == Category.SPORTS


def test_concurrent_workers_store_each_url_once(commit_articles):
    articles = [build_parsed_article(number) for number in range(200)]

    inserted_counts = map_concurrently(commit_articles, [articles, articles[::-1]])

    assert sum(inserted_counts) == 200
