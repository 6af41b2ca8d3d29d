"""Merges one story into another, for the worker and for editors."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Article, Story, StoryStatus
from yelpaze.services.story_lock import lock_open_story
from yelpaze.services.story_recomputation import recompute_stories


def merge_stories(db_session: Session, story_id: UUID, target_story_id: UUID) -> Story:
    """Move the articles of `story_id` to the target, which keeps its headline and is returned."""
    story = lock_open_story(db_session, story_id)
    target = lock_open_story(db_session, target_story_id)
    if story is target:
        raise YelpazeError(
            ErrorCode.ALREADY_MERGED, f"Stories {story_id} and {target_story_id} are one story"
        )
    db_session.execute(
        update(Article).where(Article.story_id == story.id).values(story_id=target.id)
    )
    db_session.execute(
        update(Story)
        .where(Story.resolved_id == story.id)
        .values(status=StoryStatus.MERGED, merged_into=target.id),
        execution_options={"synchronize_session": "fetch"},
    )
    target.important = target.important or story.important
    # The summary and the representatives are chosen against the headline, so it must not change.
    was_headline_locked = target.is_headline_locked
    target.is_headline_locked = True
    recompute_stories(db_session, [story.id, target.id])
    target.is_headline_locked = was_headline_locked
    return target
