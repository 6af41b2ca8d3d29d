"""The analysis of one reader's article opens."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, contains_eager

from yelpaze.domain.categories import Category
from yelpaze.domain.leaning import (
    LEANINGS_BY_BUCKET,
    Balance,
    Bucket,
    calculate_balance_index,
    classify_balance,
    count_by_bucket,
)
from yelpaze.models import Article, Source, Story, ViewEvent

ANALYSIS_PERIOD = timedelta(days=30)
MIN_OPEN_COUNT = 10
MAX_SUGGESTION_COUNT = 3


@dataclass(frozen=True)
class CategoryCount:
    category: Category
    open_count: int


@dataclass(frozen=True)
class ReadingAnalysis:
    left_count: int
    centre_count: int
    right_count: int
    unrated_count: int
    balance_index: float | None
    balance: Balance | None
    categories: list[CategoryCount]
    suggestions: list[Article]


@dataclass(frozen=True)
class ReadingSummary:
    open_count: int
    analysis: ReadingAnalysis | None


def summarize_reading(db_session: Session, profile_id: UUID, now: datetime) -> ReadingSummary:
    period_start = now - ANALYSIS_PERIOD
    # The story is reached through the article, which follows merges and splits.
    opens = db_session.execute(
        select(Article.story_id, Article.source_id, Source.leaning, Story.category)
        .join_from(ViewEvent, Article, Article.id == ViewEvent.article_id)
        .join(Article.source)
        .join(Story, Story.id == Article.story_id)
        .where(ViewEvent.profile_id == profile_id, ViewEvent.viewed_at >= period_start)
    ).all()
    if len(opens) < MIN_OPEN_COUNT:
        return ReadingSummary(len(opens), analysis=None)

    bucket_counts = count_by_bucket(row.leaning for row in opens)
    least_read_bucket = min(Bucket, key=lambda bucket: bucket_counts[bucket])
    leanings_by_pair = {(row.story_id, row.source_id): row.leaning for row in opens}
    balance_index = calculate_balance_index(leanings_by_pair.values())
    category_counts = Counter(sorted(row.category for row in opens))
    analysis = ReadingAnalysis(
        left_count=bucket_counts[Bucket.LEFT],
        centre_count=bucket_counts[Bucket.CENTRE],
        right_count=bucket_counts[Bucket.RIGHT],
        unrated_count=bucket_counts[None],
        balance_index=balance_index,
        balance=None if balance_index is None else classify_balance(balance_index),
        categories=[CategoryCount(*entry) for entry in category_counts.most_common()],
        suggestions=_suggest_articles(db_session, profile_id, least_read_bucket, period_start),
    )
    return ReadingSummary(len(opens), analysis)


def _suggest_articles(
    db_session: Session, profile_id: UUID, bucket: Bucket, period_start: datetime
) -> list[Article]:
    """Return one unread article from `bucket` for each of the top stories that were opened."""
    opened_story_ids = (
        select(Story.resolved_id)
        .join(ViewEvent, ViewEvent.story_id == Story.id)
        .where(ViewEvent.profile_id == profile_id, ViewEvent.viewed_at >= period_start)
    )
    is_read = exists().where(ViewEvent.profile_id == profile_id, ViewEvent.article_id == Article.id)
    statement = (
        select(Article)
        .join(Article.source)
        .join(Story, Story.id == Article.story_id)
        .options(contains_eager(Article.source))
        .where(
            Article.story_id.in_(opened_story_ids),
            Source.active,
            Source.leaning.in_(LEANINGS_BY_BUCKET[bucket]),
            ~is_read,
        )
        .ext(distinct_on(Story.feed_rank, Story.id))
        .order_by(Story.feed_rank.desc(), Story.id, Article.published_at.desc())
        .limit(MAX_SUGGESTION_COUNT)
    )
    return list(db_session.scalars(statement))
