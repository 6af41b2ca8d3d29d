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
    SELECT_STORY_CARDS,
    StoryCardRow,
    load_story_cards,
    resolve_story_id,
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
INSERT_VIEW = insert(ViewEvent).on_conflict_do_nothing()


@dataclass(frozen=True)
class ViewValues:
    id: UUID
    story_id: UUID
    article_id: UUID | None
    viewed_at: datetime


def record_view(db_session: Session, profile_id: UUID, view: ViewValues, now: datetime) -> None:
    """Store `view` once per id. A future `viewed_at` becomes `now`, so that retention ends it."""
    lock_profile(db_session, profile_id)
    if view.article_id is not None:
        _check_article_exists(db_session, view.article_id)
    db_session.execute(
        INSERT_VIEW,
        {
            "profile_id": profile_id,
            "id": view.id,
            "story_id": resolve_story_id(db_session, view.story_id),
            "article_id": view.article_id,
            "viewed_at": min(view.viewed_at, now),
        },
    )


def list_recent_stories(db_session: Session, profile_id: UUID, now: datetime) -> list[StoryCardRow]:
    """Return the cards of the last distinct stories opened, each with its `viewed_at`."""
    return load_story_cards(db_session, SELECT_RECENT_CARDS, now, profile_id=profile_id)


def clear_recent_stories(db_session: Session, profile_id: UUID) -> None:
    """Delete the story opens. The article opens stay for the perspective analysis."""
    db_session.execute(delete(ViewEvent).where(IS_OWN_STORY_VIEW), {"profile_id": profile_id})


def _check_article_exists(db_session: Session, article_id: UUID) -> None:
    if not db_session.scalar(select(exists().where(Article.id == article_id))):
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Article {article_id} does not exist")
