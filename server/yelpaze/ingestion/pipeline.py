"""Stores parsed articles, then assigns them to stories. The caller commits each step."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.domain.clusterer import Clusterer
from yelpaze.domain.clusters import Cluster
from yelpaze.ingestion.rss_parser import ParsedArticle
from yelpaze.models import Article
from yelpaze.services.story_clusters import load_open_clusters, load_pending_articles
from yelpaze.services.story_lock import lock_stories
from yelpaze.services.story_merging import merge_stories
from yelpaze.services.story_recomputation import build_new_story, recompute_stories

MAX_ARTICLE_AGE = timedelta(hours=72)


def store_articles(
    db_session: Session,
    *,
    source_id: UUID,
    rss_category: Category | None,
    articles: Sequence[ParsedArticle],
    now: datetime,
) -> int:
    """Insert the recent articles whose URL is unknown, without a story, and return their number."""
    rows = [
        asdict(article) | {"source_id": source_id, "rss_category": rss_category}
        # Concurrent inserts of the same URLs deadlock unless they use one order.
        for article in sorted(articles, key=lambda article: article.url)
        if now - article.published_at <= MAX_ARTICLE_AGE
    ]
    if not rows:
        return 0
    statement = insert(Article).on_conflict_do_nothing(index_elements=[Article.url])
    inserted_ids = db_session.scalars(statement.returning(Article.id), rows).all()
    if rss_category is not None:
        _fill_rss_category(db_session, [article.url for article in articles], rss_category)
    return len(inserted_ids)


def cluster_pending_articles(db_session: Session, now: datetime) -> int:
    """Give a story to every article that has none, and return the number of those articles."""
    lock_stories(db_session)
    pending_articles = load_pending_articles(db_session)
    if not pending_articles:
        return 0
    earliest_time = min(article.published_at for article in pending_articles)
    open_clusters = load_open_clusters(db_session, earliest_time, now)
    story_ids_by_article = {}
    for cluster in Clusterer(open_clusters, pending_articles).assign_new_articles():
        story_id = _store_cluster(db_session, cluster)
        story_ids_by_article.update(dict.fromkeys(cluster.articles, story_id))
    db_session.flush()
    db_session.execute(
        update(Article),
        [
            {"id": article.id, "story_id": story_ids_by_article[article]}
            for article in pending_articles
        ],
    )
    recompute_stories(db_session, set(story_ids_by_article.values()))
    return len(pending_articles)


def _fill_rss_category(db_session: Session, urls: list[str], rss_category: Category) -> None:
    # Waiting for a row that clustering has locked could deadlock; a later poll fills that row.
    unlocked_ids = (
        select(Article.id)
        .where(Article.url == any_(literal(urls, ARRAY(Text))), Article.rss_category.is_(None))
        .with_for_update(key_share=True, skip_locked=True)
    )
    db_session.execute(
        update(Article).where(Article.id.in_(unlocked_ids)).values(rss_category=rss_category)
    )


def _store_cluster(db_session: Session, cluster: Cluster) -> UUID:
    """Create the story of `cluster` or merge its stories into the oldest, and return the id."""
    if not cluster.story_ids:
        story = build_new_story(cluster.articles[0].title, cluster.first_seen_at)
        db_session.add(story)
        return story.id
    target_story_id, *newer_story_ids = cluster.story_ids
    for story_id in newer_story_ids:
        merge_stories(db_session, story_id, target_story_id)
    return target_story_id
