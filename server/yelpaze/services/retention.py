"""The daily job: archives old stories and deletes expired reader data."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from yelpaze.models import (
    AnalyticsCount,
    Article,
    PushDelivery,
    RateLimitCounter,
    Source,
    Story,
    StoryStatus,
    ViewEvent,
)
from yelpaze.services.analytics import get_analytics_day
from yelpaze.services.push_audience import PUSH_CAP_WINDOW
from yelpaze.services.saved_stories import delete_tombstones
from yelpaze.services.story_lock import lock_stories
from yelpaze.services.story_recomputation import recompute_stories
from yelpaze.services.tags import recount_tags

ARCHIVE_AGE = timedelta(days=30)
RETENTION_PERIOD = timedelta(days=90)


def archive_old_stories(db_session: Session, now: datetime) -> None:
    lock_stories(db_session)
    is_old = (Story.status == StoryStatus.OPEN) & (Story.first_seen_at < now - ARCHIVE_AGE)
    # An archived story shows its deactivated sources again, so its counts change.
    changed_story_ids = db_session.scalars(
        select(Story.id).join(Article).join(Article.source).where(is_old, ~Source.active).distinct()
    ).all()
    slug_lists = db_session.scalars(
        update(Story).where(is_old).values(status=StoryStatus.ARCHIVED).returning(Story.tag_slugs)
    )
    recount_tags(db_session, {slug for slugs in slug_lists for slug in slugs})
    recompute_stories(db_session, changed_story_ids)


def delete_expired_data(db_session: Session, now: datetime) -> None:
    cutoff = now - RETENTION_PERIOD
    delete_tombstones(db_session, received_before=cutoff)
    for statement in (
        delete(ViewEvent).where(ViewEvent.viewed_at < cutoff),
        delete(AnalyticsCount).where(AnalyticsCount.day < get_analytics_day(cutoff)),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(PushDelivery).where(PushDelivery.reserved_at < now - PUSH_CAP_WINDOW),
    ):
        db_session.execute(statement)
