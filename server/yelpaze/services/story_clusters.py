"""Loads articles and open stories in the form that clustering reads."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, select
from sqlalchemy.orm import Session

from yelpaze.domain.clusterer import CLUSTERING_WINDOW
from yelpaze.domain.clusters import Cluster, ClusterArticle
from yelpaze.models import Article, Source, Story, StoryStatus

# Bounds the driver's copy of the rows, which the allocator would keep after a run.
FETCH_BATCH_SIZE = 1_000

# The columns are in the order of ClusterArticle's fields. The row order makes runs repeatable.
SELECT_CLUSTER_ARTICLES = select(
    Article.id,
    Article.source_id.cast(Text),
    Article.title,
    Article.published_at,
    Article.terms,
).order_by(Article.published_at, Article.url)


def load_pending_articles(db_session: Session) -> list[ClusterArticle]:
    rows = db_session.execute(SELECT_CLUSTER_ARTICLES.where(Article.story_id.is_(None)))
    return [ClusterArticle(*row) for row in rows]


def build_window_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    """Match the open stories last updated within CLUSTERING_WINDOW of `start` to `end`."""
    return and_(
        Story.status == StoryStatus.OPEN,
        Story.article_count > 0,
        Story.last_updated_at.between(start - CLUSTERING_WINDOW, end + CLUSTERING_WINDOW),
    )


def load_open_clusters(db_session: Session, start: datetime, end: datetime) -> list[Cluster]:
    return load_clusters(db_session, build_window_condition(start, end), FETCH_BATCH_SIZE)


def load_clusters(
    db_session: Session, story_condition: ColumnElement[bool], batch_size: int | None = None
) -> list[Cluster]:
    """A `batch_size` streams the rows through a cursor, which needs a transaction."""
    statement = (
        SELECT_CLUSTER_ARTICLES.add_columns(Story.id, Story.is_curated)
        .join_from(Article, Story)
        .join(Article.source)
        .where(story_condition, Source.active)
        .execution_options(yield_per=batch_size)
    )
    articles_by_story: dict[tuple[UUID, bool], list[ClusterArticle]] = defaultdict(list)
    for *article_columns, story_id, is_curated in db_session.execute(statement):
        articles_by_story[story_id, is_curated].append(ClusterArticle(*article_columns))
    return [
        Cluster(tuple(articles), (story_id,), is_curated)
        for (story_id, is_curated), articles in articles_by_story.items()
    ]
