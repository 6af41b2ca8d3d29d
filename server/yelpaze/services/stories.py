"""Reads of single stories, their cards and their articles."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Select, select
from sqlalchemy.orm import Session, contains_eager

from yelpaze.domain.ranking import calculate_radar_score
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Article, Source, Story, StoryStatus

# Cards are read as plain rows: building ORM objects costs more than the query does.
StoryCardRow = dict[str, Any]

SELECT_STORY_CARDS = select(
    Story.id,
    Story.status,
    Story.headline,
    Story.summary,
    Story.summary_source_name,
    Story.image_url,
    Story.category,
    Story.tags,
    Story.representative_articles,
    Story.first_seen_at,
    Story.last_updated_at,
    Story.article_count,
    Story.source_count,
    Story.left_count,
    Story.centre_count,
    Story.right_count,
    Story.important,
    Story.base_score,
    Story.feed_rank,
)

# A deactivated source leaves open stories; an archived story shows all that was published.
SELECT_VISIBLE_ARTICLES = (
    select(Article)
    .join(Article.source)
    .join(Story, Story.id == Article.story_id)
    .where(Source.active | (Story.status == StoryStatus.ARCHIVED))
    .options(contains_eager(Article.source))
    .order_by(Article.published_at.desc(), Article.id)
)


def load_story_cards(
    db_session: Session, statement: Executable, now: datetime
) -> list[StoryCardRow]:
    """Run `statement`, which extends SELECT_STORY_CARDS, and add each Radar score at `now`."""
    cards = [row._asdict() for row in db_session.execute(statement)]
    for card in cards:
        card["radar_score"] = calculate_radar_score(card["base_score"], card["first_seen_at"], now)
    return cards


def resolve_story_id(db_session: Session, story_id: UUID) -> UUID:
    """Return `story_id`, or the id of the story that it was merged into."""
    resolved_id = db_session.scalar(_select_resolved_id(story_id))
    if resolved_id is None:
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Story {story_id} does not exist")
    return resolved_id


def resolve_story(db_session: Session, story_id: UUID) -> Story:
    return db_session.get_one(Story, resolve_story_id(db_session, story_id))


def list_visible_articles(db_session: Session, story_id: UUID) -> Sequence[Article]:
    """Resolve `story_id` in the same statement, or a concurrent merge could empty the list."""
    resolved_id = _select_resolved_id(story_id).correlate(None).scalar_subquery()
    return db_session.scalars(SELECT_VISIBLE_ARTICLES.where(Article.story_id == resolved_id)).all()


def get_story_detail(db_session: Session, story_id: UUID, now: datetime) -> StoryCardRow:
    """Return the card of the resolved story, with its `articles`."""
    resolved_id = resolve_story_id(db_session, story_id)
    [card] = load_story_cards(db_session, SELECT_STORY_CARDS.where(Story.id == resolved_id), now)
    return {**card, "articles": list_visible_articles(db_session, resolved_id)}


def _select_resolved_id(story_id: UUID) -> Select[UUID]:
    return select(Story.resolved_id).where(Story.id == story_id)
