"""View events and the Recent list."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Article, Story, ViewEvent
from yelpaze.services.profiles import lock_profile
from yelpaze.services.stories import (
    RESOLVED_ID,
    SELECT_STORY_CARDS,
    StoryCardRow,
    build_story_not_found_error,
    load_story_cards,
)

RECENT_STORY_COUNT = 50

IS_OWN_VIEW = ViewEvent.profile_id == bindparam("profile_id")
IS_OWN_STORY_VIEW = IS_OWN_VIEW & ViewEvent.article_id.is_(None)
LAST_VIEWED_AT = func.max(ViewEvent.viewed_at).label("viewed_at")
RECENT_VIEWS = (
    select(Story.resolved_id, LAST_VIEWED_AT)
    .join(Story, Story.id == ViewEvent.story_id)
    .where(IS_OWN_STORY_VIEW)
    .group_by(Story.resolved_id)
    .order_by(LAST_VIEWED_AT.desc())
    .limit(RECENT_STORY_COUNT)
    .subquery()
)
SELECT_RECENT_CARDS = (
    SELECT_STORY_CARDS.add_columns(RECENT_VIEWS.c.viewed_at)
    .join(RECENT_VIEWS, RECENT_VIEWS.c.resolved_id == Story.id)
    .order_by(RECENT_VIEWS.c.viewed_at.desc(), Story.id)
)
SELECT_VIEW_TARGET = select(RESOLVED_ID, exists().where(Article.id == bindparam("article_id")))
INSERT_VIEW = insert(ViewEvent).on_conflict_do_nothing()
DELETE_STORY_VIEWS = delete(ViewEvent).where(IS_OWN_STORY_VIEW)


@dataclass(frozen=True)
class ViewValues:
    id: UUID
    story_id: UUID
    article_id: UUID | None
    viewed_at: datetime


def record_view(db_session: Session, profile_id: UUID, view: ViewValues, now: datetime) -> None:
    """Store `view` once per id. A future `viewed_at` becomes `now`, so that retention ends it."""
    lock_profile(db_session, profile_id)
    connection = db_session.connection()
    ids = {"story_id": view.story_id, "article_id": view.article_id}
    resolved_story_id, has_article = connection.execute(SELECT_VIEW_TARGET, ids).one()
    if resolved_story_id is None:
        raise build_story_not_found_error(view.story_id)
    if view.article_id is not None and not has_article:
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Article {view.article_id} does not exist")
    connection.execute(
        INSERT_VIEW,
        {
            "profile_id": profile_id,
            "id": view.id,
            "story_id": resolved_story_id,
            "article_id": view.article_id,
            "viewed_at": min(view.viewed_at, now),
        },
    )


def list_recent_stories(db_session: Session, profile_id: UUID, now: datetime) -> list[StoryCardRow]:
    """Return the cards of the last distinct stories opened, each with its `viewed_at`."""
    return load_story_cards(db_session, SELECT_RECENT_CARDS, now, profile_id=profile_id)


def clear_recent_stories(db_session: Session, profile_id: UUID) -> None:
    """Delete the story opens. The article opens stay for the perspective analysis."""
    lock_profile(db_session, profile_id)
    db_session.connection().execute(DELETE_STORY_VIEWS, {"profile_id": profile_id})
