"""Marking a story important, and the one notification that this creates."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from yelpaze.models import Notification, Story
from yelpaze.services.push_audience import count_audience
from yelpaze.services.push_delivery import enqueue_delivery
from yelpaze.services.stories import resolve_story
from yelpaze.services.story_lock import lock_open_story
from yelpaze.services.story_recomputation import recompute_stories


@dataclass(frozen=True)
class NotificationPlan:
    title: str
    audience_size: int
    is_already_sent: bool


def plan_notification(db_session: Session, story_id: UUID, now: datetime) -> NotificationPlan:
    """Describe what marking the story at `now` would send."""
    story = resolve_story(db_session, story_id)
    return NotificationPlan(
        title=story.headline,
        audience_size=count_audience(db_session, now),
        is_already_sent=_has_notification(db_session, story.id),
    )


def mark_story_important(
    db_session: Session, story_id: UUID, now: datetime, *, is_push_configured: bool
) -> None:
    """Mark the story, and queue its notification in the same transaction unless it has one."""
    story = lock_open_story(db_session, story_id)
    story.important = story.is_curated = True
    # Read before the recomputation, so that the title is the one that the editor confirmed.
    title = story.headline
    recompute_stories(db_session, [story.id])
    if is_push_configured and not _has_notification(db_session, story.id):
        notification = Notification(id=uuid4(), story_id=story.id, title=title, sent_at=now)
        db_session.add(notification)
        enqueue_delivery(db_session, notification.id, attempt=1)


def _has_notification(db_session: Session, story_id: UUID) -> bool:
    """Check the story and every story that was merged into it."""
    condition = exists().where(Notification.story_id == Story.id, Story.resolved_id == story_id)
    return db_session.execute(select(condition)).scalar_one()
