"""Sources and their RSS feeds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, selectinload, with_expression

from yelpaze.domain.categories import Category
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Article, RssFeed, Source
from yelpaze.models.base import TURKISH_COLLATION
from yelpaze.services.jobs import JobName, enqueue_job
from yelpaze.services.source_stories import refresh_source_stories
from yelpaze.services.stories import load_rows
from yelpaze.services.story_lock import lock_stories

NAME_ORDER = Source.name.collate(TURKISH_COLLATION)
SELECT_ACTIVE_SOURCES = select(Source.__table__).where(Source.active).order_by(NAME_ORDER)
LAST_ARTICLE_AT = select(func.max(Article.published_at)).where(Article.source_id == Source.id)
SELECT_SOURCES_WITH_HEALTH = (
    select(Source)
    .options(
        selectinload(Source.rss_feeds),
        with_expression(Source.last_article_at, LAST_ARTICLE_AT.scalar_subquery()),
    )
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class SourceValues:
    name: str
    domain: str
    leaning: int | None
    leaning_note: str | None
    active: bool
    # None keeps the RSS feeds that the source has.
    categories_by_rss_url: dict[str, Category | None] | None


def list_active_sources(db_session: Session) -> list[dict[str, object]]:
    return load_rows(db_session, SELECT_ACTIVE_SOURCES)


def list_sources_with_health(db_session: Session) -> Sequence[Source]:
    """Return every source: those with a failing RSS feed first, deactivated ones last."""
    is_failing = Source.rss_feeds.any(RssFeed.failure_cause.is_not(None))
    return db_session.scalars(
        SELECT_SOURCES_WITH_HEALTH.order_by(Source.active.desc(), is_failing.desc(), NAME_ORDER)
    ).all()


def get_source_with_health(db_session: Session, source_id: UUID) -> Source:
    source = db_session.scalar(SELECT_SOURCES_WITH_HEALTH.where(Source.id == source_id))
    if source is None:
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Source {source_id} does not exist")
    return source


def create_source(db_session: Session, values: SourceValues, now: datetime) -> Source:
    lock_stories(db_session)
    source = Source(id=uuid4())
    _store_values(db_session, source, values, now)
    return source


def update_source(
    db_session: Session, source_id: UUID, values: SourceValues, now: datetime
) -> None:
    lock_stories(db_session)
    source = get_source_with_health(db_session, source_id)
    affects_stories = _get_story_fields(source) != _get_story_fields(values)
    _store_values(db_session, source, values, now)
    if affects_stories:
        refresh_source_stories(db_session, source.id)


def request_poll(db_session: Session) -> None:
    """Poll the due RSS feeds at once, so that an editor sees whether a new one works."""
    enqueue_job(db_session, JobName.POLL_RSS_FEEDS)


def _get_story_fields(source: Source | SourceValues) -> tuple[str, str, int | None, bool]:
    return source.name, source.domain, source.leaning, source.active


def _store_values(db_session: Session, source: Source, values: SourceValues, now: datetime) -> None:
    """The caller holds `lock_stories`, which also makes the domain check and the write atomic."""
    is_duplicate = exists().where(Source.domain == values.domain, Source.id != source.id)
    if db_session.scalar(select(is_duplicate)):
        raise YelpazeError(
            ErrorCode.DUPLICATE_DOMAIN, f"Another source has domain {values.domain}", field="domain"
        )
    source.name = values.name
    source.domain = values.domain
    source.leaning = values.leaning
    source.leaning_note = values.leaning_note
    source.active = values.active
    source.updated_at = now
    if values.categories_by_rss_url is not None:
        _replace_rss_feeds(source, values.categories_by_rss_url, now)
    db_session.add(source)
    db_session.flush()


def _replace_rss_feeds(
    source: Source, categories_by_rss_url: dict[str, Category | None], now: datetime
) -> None:
    """An RSS feed whose URL stays keeps its validators and its last result."""
    rss_feeds_by_url = {rss_feed.url: rss_feed for rss_feed in source.rss_feeds}
    source.rss_feeds = [
        rss_feeds_by_url.get(url) or RssFeed(url=url, next_poll_at=now)
        for url in categories_by_rss_url
    ]
    for rss_feed in source.rss_feeds:
        rss_feed.category = categories_by_rss_url[rss_feed.url]
