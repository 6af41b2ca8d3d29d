"""Saved stories, ordered by last-write-wins."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import Session, aliased

from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import SavedStory, Story
from yelpaze.services.profiles import lock_profile
from yelpaze.services.stories import (
    RESOLVED_ID,
    SELECT_STORY_CARDS,
    StoryCardRow,
    build_story_not_found_error,
    load_story_cards,
)

MAX_SAVED_STORY_COUNT = 500

# The profile's newest change per story, taking merged stories as their target.
LATEST_CHANGES = (
    select(Story.resolved_id, SavedStory.is_saved, SavedStory.changed_at)
    .join(Story, Story.id == SavedStory.story_id)
    .where(SavedStory.profile_id == bindparam("profile_id"))
    .ext(distinct_on(Story.resolved_id))
    .order_by(Story.resolved_id, SavedStory.changed_at.desc(), SavedStory.is_saved)
    .subquery()
)
IS_CHANGED_STORY = LATEST_CHANGES.c.resolved_id == RESOLVED_ID
SELECT_SAVED_STATE = select(
    RESOLVED_ID.label("story_id"),
    func.max(LATEST_CHANGES.c.changed_at).filter(IS_CHANGED_STORY).label("changed_at"),
    func.bool_or(LATEST_CHANGES.c.is_saved).filter(IS_CHANGED_STORY).label("is_saved"),
    func.count().filter(LATEST_CHANGES.c.is_saved).label("saved_count"),
)
SELECT_SAVED_CARDS = (
    SELECT_STORY_CARDS.add_columns(LATEST_CHANGES.c.changed_at.label("saved_at"))
    .join(LATEST_CHANGES, LATEST_CHANGES.c.resolved_id == Story.id)
    .where(LATEST_CHANGES.c.is_saved)
    .order_by(LATEST_CHANGES.c.changed_at.desc(), Story.id)
)
INSERT_CHANGE = insert(SavedStory)
UPSERT_CHANGE = INSERT_CHANGE.on_conflict_do_update(
    index_elements=["profile_id", "story_id"],
    set_={name: INSERT_CHANGE.excluded[name] for name in ("is_saved", "changed_at", "received_at")},
)


def list_saved_stories(db_session: Session, profile_id: UUID, now: datetime) -> list[StoryCardRow]:
    """Return the cards, each with its `saved_at`, newest first."""
    return load_story_cards(db_session, SELECT_SAVED_CARDS, now, profile_id=profile_id)


def set_story_saved(
    db_session: Session,
    profile_id: UUID,
    story_id: UUID,
    *,
    is_saved: bool,
    changed_at: datetime,
    now: datetime,
) -> None:
    """Apply a save or an unsave, unless a change at or after `changed_at` is already stored."""
    lock_profile(db_session, profile_id)
    connection = db_session.connection()
    key = {"profile_id": profile_id, "story_id": story_id}
    stored = connection.execute(SELECT_SAVED_STATE, key).one()
    if stored.story_id is None:
        raise build_story_not_found_error(story_id)
    if stored.changed_at is not None and stored.changed_at >= changed_at:
        return
    if is_saved and not stored.is_saved and stored.saved_count >= MAX_SAVED_STORY_COUNT:
        raise YelpazeError(
            ErrorCode.SAVED_LIMIT_REACHED,
            f"A profile saves at most {MAX_SAVED_STORY_COUNT} stories",
        )
    values = {"is_saved": is_saved, "changed_at": changed_at, "received_at": now}
    connection.execute(UPSERT_CHANGE, {**key, **values, "story_id": stored.story_id})


def delete_tombstones(db_session: Session, received_before: datetime) -> None:
    """Also delete the saves of merged stories that a tombstone outranks, or they would reappear."""
    tombstone, unsaved_story = aliased(SavedStory), aliased(Story)
    db_session.execute(
        delete(SavedStory).where(
            ~tombstone.is_saved,
            tombstone.received_at < received_before,
            unsaved_story.id == tombstone.story_id,
            Story.resolved_id == unsaved_story.resolved_id,
            SavedStory.story_id == Story.id,
            SavedStory.profile_id == tombstone.profile_id,
            SavedStory.changed_at <= tombstone.changed_at,
        )
    )
