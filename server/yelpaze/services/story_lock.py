"""The lock that serialises every change to stories."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Story, StoryStatus
from yelpaze.services.stories import resolve_story

STORY_LOCK_KEY = 1


def lock_stories(db_session: Session) -> None:
    """Hold the advisory lock until the transaction ends. Call it before loading the stories."""
    db_session.execute(select(func.pg_advisory_xact_lock(STORY_LOCK_KEY)))


def lock_open_story(db_session: Session, story_id: UUID) -> Story:
    """Take the lock and return the resolved story, which must not be archived."""
    lock_stories(db_session)
    story = resolve_story(db_session, story_id)
    if story.status is StoryStatus.ARCHIVED:
        raise YelpazeError(ErrorCode.STORY_ARCHIVED, f"Story {story.id} is archived")
    return story
