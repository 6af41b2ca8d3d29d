from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.concurrency import run_during_transaction
from tests.factories import create_article, create_source, create_story
from yelpaze.ingestion.pipeline import cluster_pending_articles
from yelpaze.models import Story, StoryStatus

NOW = datetime(2026, 3, 2, 12, tzinfo=UTC)
STORM_TITLE = "Şiddetli fırtına limanı vurdu"
BOAT_TITLE = "Altı balıkçı teknesi battı"
COMBINED_TITLE = "Şiddetli fırtına limanı vurdu, altı balıkçı teknesi battı"


def create_pending_article(db_session, title, age_hours=0):
    published_at = NOW - timedelta(hours=age_hours)
    return create_article(
        db_session, create_source(db_session), title=title, published_at=published_at
    )


def create_aged_story(db_session, title, age_hours=0, **columns):
    published_at = NOW - timedelta(hours=age_hours)
    return create_story(db_session, title=title, published_at=published_at, **columns)


def run_clustering(db_session):
    article_count = cluster_pending_articles(db_session, NOW)
    db_session.commit()
    db_session.expire_all()
    return article_count


def list_article_counts(db_session):
    return db_session.scalars(select(Story.article_count).order_by(Story.article_count)).all()


def test_run_without_pending_articles_returns_zero(db_session):
    create_aged_story(db_session, STORM_TITLE)

    assert run_clustering(db_session) == 0


def test_identical_titles_form_listed_story_in_empty_database(db_session):
    create_pending_article(db_session, STORM_TITLE, age_hours=9)
    create_pending_article(db_session, STORM_TITLE)

    run_clustering(db_session)

    story = db_session.scalars(select(Story)).one()
    assert (story.headline, story.source_count, story.is_listed) == (STORM_TITLE, 2, True)


def test_unrelated_article_starts_own_story(db_session):
    create_aged_story(db_session, STORM_TITLE)
    create_pending_article(db_session, "Kitap fuarı kapılarını açtı")

    run_clustering(db_session)

    assert list_article_counts(db_session) == [1, 2]


def test_late_article_joins_story_of_its_own_time(db_session):
    story = create_aged_story(db_session, STORM_TITLE, age_hours=70)
    article = create_pending_article(db_session, STORM_TITLE, age_hours=69)

    run_clustering(db_session)

    assert article.story_id == story.id


def test_out_of_order_article_becomes_first_of_story(db_session):
    story = create_aged_story(db_session, STORM_TITLE)
    create_pending_article(db_session, STORM_TITLE, age_hours=5)

    run_clustering(db_session)

    assert story.first_seen_at == datetime(2026, 3, 2, 7, tzinfo=UTC)


def test_archived_story_takes_no_article(db_session):
    create_aged_story(db_session, STORM_TITLE, status=StoryStatus.ARCHIVED)
    create_pending_article(db_session, STORM_TITLE)

    run_clustering(db_session)

    assert list_article_counts(db_session) == [1, 2]


def test_article_does_not_join_story_through_deactivated_source(db_session):
    story = create_aged_story(db_session, "Kitap fuarı kapılarını açtı")
    source = create_source(db_session, active=False)
    create_article(db_session, source, story_id=story.id, title=STORM_TITLE, published_at=NOW)
    article = create_pending_article(db_session, STORM_TITLE)

    run_clustering(db_session)

    assert article.story_id != story.id


def test_curated_story_takes_new_article(db_session):
    story = create_aged_story(db_session, STORM_TITLE, is_curated=True)
    article = create_pending_article(db_session, STORM_TITLE)

    run_clustering(db_session)

    assert article.story_id == story.id


def test_stories_that_grow_alike_merge_into_older(db_session):
    older_story = create_aged_story(db_session, STORM_TITLE, age_hours=2)
    newer_story = create_aged_story(db_session, BOAT_TITLE, age_hours=1)
    create_pending_article(db_session, COMBINED_TITLE)

    run_clustering(db_session)

    assert newer_story.merged_into == older_story.id
    assert older_story.article_count == 5


def test_automatic_merge_does_not_lock_headline(db_session):
    older_story = create_aged_story(db_session, STORM_TITLE, age_hours=2)
    create_aged_story(db_session, BOAT_TITLE, age_hours=1)
    create_pending_article(db_session, COMBINED_TITLE)

    run_clustering(db_session)

    assert (older_story.article_count, older_story.headline) == (5, COMBINED_TITLE)


@pytest.mark.parametrize("is_older_curated", [True, False])
def test_curated_story_is_never_merged(db_session, is_older_curated):
    create_aged_story(db_session, STORM_TITLE, age_hours=2, is_curated=is_older_curated)
    create_aged_story(db_session, BOAT_TITLE, age_hours=1, is_curated=not is_older_curated)
    create_pending_article(db_session, COMBINED_TITLE)

    run_clustering(db_session)

    assert list_article_counts(db_session) == [2, 3]


def test_next_run_clusters_articles_of_rolled_back_run(db_session):
    create_pending_article(db_session, STORM_TITLE)
    cluster_pending_articles(db_session, NOW)
    db_session.rollback()

    assert run_clustering(db_session) == 1
    assert list_article_counts(db_session) == [1]


def test_concurrent_runs_cluster_article_once(db_session, session_factory):
    create_pending_article(db_session, STORM_TITLE)
    cluster_pending_articles(db_session, NOW)

    with session_factory() as other_session:
        article_count = run_during_transaction(db_session, lambda: run_clustering(other_session))

    assert article_count == 0
    assert list_article_counts(db_session) == [1]
