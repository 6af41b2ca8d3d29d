"""The analysis of one reader's article opens."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Integer, any_, bindparam, case, func, select, true
from sqlalchemy.orm import Session, aliased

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
from yelpaze.services.stories import NEWEST_FIRST, SELECT_ARTICLE_ROWS, load_rows
from yelpaze.services.views import IS_OWN_VIEW

ANALYSIS_PERIOD = timedelta(days=30)
MIN_OPEN_COUNT = 10
MAX_SUGGESTION_COUNT = 3
# Suggestions come from the stories of this many latest view events.
SUGGESTION_VIEW_COUNT = 30

IS_IN_PERIOD = ViewEvent.viewed_at >= bindparam("period_start")
IS_ARTICLE_VIEW = ViewEvent.article_id.is_not(None)

# One row per story and source. The story is the article's, which follows merges and splits.
SELECT_OPENED_PAIRS = (
    select(Source.leaning, Story.category, func.count())
    .join_from(ViewEvent, Article, Article.id == ViewEvent.article_id)
    .join(Article.source)
    .join(Story, Story.id == Article.story_id)
    .where(IS_OWN_VIEW, IS_IN_PERIOD, IS_ARTICLE_VIEW)
    .group_by(Story.id, Source.id)
)

MERGE_TARGET = aliased(Story)
# Only a merged story needs a second lookup, which a join would make for every story.
RESOLVED_FEED_RANK = case(
    (Story.id == Story.resolved_id, Story.feed_rank),
    else_=select(MERGE_TARGET.feed_rank)
    .where(MERGE_TARGET.id == Story.resolved_id)
    .scalar_subquery(),
)
LATEST_VIEWS = (
    select(Story.resolved_id.label("id"), RESOLVED_FEED_RANK.label("feed_rank"))
    .join_from(ViewEvent, Story, Story.id == ViewEvent.story_id)
    .where(IS_OWN_VIEW, IS_IN_PERIOD)
    .order_by(ViewEvent.viewed_at.desc())
    .limit(SUGGESTION_VIEW_COUNT)
    .subquery()
)
OPENED_STORIES = (
    select(LATEST_VIEWS)
    .distinct()
    # Sorted here too, so that articles are read only until there are enough suggestions.
    .order_by(LATEST_VIEWS.c.feed_rank.desc(), LATEST_VIEWS.c.id)
    .subquery()
)
NEWEST_UNREAD_ARTICLE = (
    SELECT_ARTICLE_ROWS.where(
        Article.story_id == OPENED_STORIES.c.id,
        Article.id.not_in(select(ViewEvent.article_id).where(IS_OWN_VIEW, IS_ARTICLE_VIEW)),
        Source.active,
        Source.leaning == any_(bindparam("leanings", type_=ARRAY(Integer))),
    )
    .order_by(*NEWEST_FIRST)
    .limit(1)
    .lateral()
)
SELECT_SUGGESTIONS = (
    select(NEWEST_UNREAD_ARTICLE)
    .join_from(OPENED_STORIES, NEWEST_UNREAD_ARTICLE, true())
    .order_by(OPENED_STORIES.c.feed_rank.desc(), OPENED_STORIES.c.id)
    .limit(MAX_SUGGESTION_COUNT)
)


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
    suggestions: list[dict[str, object]]


@dataclass(frozen=True)
class ReadingSummary:
    open_count: int
    analysis: ReadingAnalysis | None


def summarize_reading(db_session: Session, profile_id: UUID, now: datetime) -> ReadingSummary:
    parameters = {"profile_id": profile_id, "period_start": now - ANALYSIS_PERIOD}
    pairs = db_session.connection().execute(SELECT_OPENED_PAIRS, parameters).all()
    opens = [
        (leaning, category) for leaning, category, open_count in pairs for _ in range(open_count)
    ]
    if len(opens) < MIN_OPEN_COUNT:
        return ReadingSummary(len(opens), analysis=None)

    bucket_counts = count_by_bucket(leaning for leaning, _ in opens)
    least_read_bucket = min(Bucket, key=lambda bucket: bucket_counts[bucket])
    balance_index = calculate_balance_index([leaning for leaning, _, _ in pairs])
    category_counts = Counter(sorted(category for _, category in opens))
    analysis = ReadingAnalysis(
        left_count=bucket_counts[Bucket.LEFT],
        centre_count=bucket_counts[Bucket.CENTRE],
        right_count=bucket_counts[Bucket.RIGHT],
        unrated_count=bucket_counts[None],
        balance_index=balance_index,
        balance=None if balance_index is None else classify_balance(balance_index),
        categories=[CategoryCount(*entry) for entry in category_counts.most_common()],
        suggestions=load_rows(
            db_session,
            SELECT_SUGGESTIONS,
            leanings=list(LEANINGS_BY_BUCKET[least_read_bucket]),
            **parameters,
        ),
    )
    return ReadingSummary(len(opens), analysis)
