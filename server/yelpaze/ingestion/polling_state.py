"""The polling state of an RSS feed: its claim, its validators and its last result."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.ingestion.pipeline import store_articles
from yelpaze.ingestion.rss_fetcher import Validators
from yelpaze.ingestion.rss_parser import ParsedArticle
from yelpaze.models import RssFeed, Source

POLL_INTERVAL = timedelta(minutes=5)
BACKOFF_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (5, 10, 20, 40, 60))


@dataclass(frozen=True, slots=True)
class Claim:
    rss_feed_id: UUID
    rss_url: str
    validators: Validators


@dataclass(frozen=True, slots=True)
class Download:
    articles: list[ParsedArticle]
    validators: Validators


@dataclass(frozen=True, slots=True)
class Failure:
    cause: RssFailureCause
    detail: str
    retry_after: timedelta


def claim_due_rss_feeds(db_session: Session, now: datetime) -> list[Claim]:
    """A claim only advances next_poll_at, so that of a killed worker needs no recovery."""
    rss_feeds = db_session.scalars(
        select(RssFeed)
        .join(Source)
        .where(Source.active, RssFeed.next_poll_at <= now)
        # Failing RSS feeds go last, so that their timeouts delay no other.
        .order_by(RssFeed.failure_count, RssFeed.next_poll_at)
        .with_for_update(of=RssFeed, skip_locked=True)
    ).all()
    for rss_feed in rss_feeds:
        rss_feed.next_poll_at = _calculate_next_poll_time(now, POLL_INTERVAL)
    return [
        Claim(rss_feed.id, rss_feed.url, Validators(rss_feed.etag, rss_feed.last_modified))
        for rss_feed in rss_feeds
    ]


def record_success(db_session: Session, claim: Claim, download: Download, now: datetime) -> None:
    rss_feed = _lock_claimed_rss_feed(db_session, claim)
    if rss_feed is None:
        return
    store_articles(
        db_session,
        source_id=rss_feed.source_id,
        rss_category=rss_feed.category,
        articles=download.articles,
        now=now,
    )
    rss_feed.etag = download.validators.etag
    rss_feed.last_modified = download.validators.last_modified
    rss_feed.last_polled_at = now
    rss_feed.last_success_at = now
    rss_feed.failing_since = None
    rss_feed.failure_count = 0
    rss_feed.failure_cause = None
    rss_feed.failure_detail = None


def record_failure(db_session: Session, claim: Claim, failure: Failure, now: datetime) -> None:
    """Keep the validators of the last stored document, so the next poll gets what was missed."""
    rss_feed = _lock_claimed_rss_feed(db_session, claim)
    if rss_feed is None:
        return
    backoff_delay = BACKOFF_DELAYS[min(rss_feed.failure_count, len(BACKOFF_DELAYS) - 1)]
    backoff_end = _calculate_next_poll_time(now, backoff_delay)
    rss_feed.next_poll_at = max(backoff_end, now + failure.retry_after)
    rss_feed.last_polled_at = now
    rss_feed.failing_since = rss_feed.failing_since or now
    rss_feed.failure_count += 1
    rss_feed.failure_cause = failure.cause
    rss_feed.failure_detail = failure.detail


def _lock_claimed_rss_feed(db_session: Session, claim: Claim) -> RssFeed | None:
    """Return None if an editor has removed, replaced or deactivated it since the claim."""
    statement = (
        select(RssFeed)
        .join(Source)
        .where(Source.active, RssFeed.id == claim.rss_feed_id, RssFeed.url == claim.rss_url)
    )
    # An editor's update locks the source before its RSS feeds. The same order avoids a deadlock.
    db_session.execute(statement.with_only_columns(Source.id).with_for_update(of=Source, read=True))
    return db_session.scalar(statement.with_for_update(of=RssFeed))


def _calculate_next_poll_time(now: datetime, delay: timedelta) -> datetime:
    # Runs start a varying moment after each minute; keeping the seconds would often miss one.
    return now.replace(second=0, microsecond=0) + delay
