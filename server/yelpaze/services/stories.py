"""Reads of single stories, their cards and their articles."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnCollection, ColumnElement, Executable, bindparam, func, select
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

SELECT_ARTICLE_ROWS = select(
    Article.id,
    Article.story_id,
    Article.url,
    Article.title,
    Article.summary,
    Article.image_url,
    Article.published_at,
    func.json_build_object(
        "id", Source.id, "name", Source.name, "domain", Source.domain, "leaning", Source.leaning
    ).label("source"),
).join(Article.source)


def _build_newest_first_order(
    columns: type[Article] | ColumnCollection[str, Any],
) -> list[ColumnElement[Any]]:
    return [columns.published_at.desc(), columns.id.asc()]


# A deactivated source leaves open stories; an archived story shows all that was published.
IS_VISIBLE = Source.active | (Story.status == StoryStatus.ARCHIVED)
NEWEST_FIRST = _build_newest_first_order(Article)
SELECT_VISIBLE_ARTICLES = (
    select(Article)
    .join(Article.source)
    .join(Story, Story.id == Article.story_id)
    .where(IS_VISIBLE)
    .options(contains_eager(Article.source))
    .order_by(*NEWEST_FIRST)
)

# Readers' statements are built once, because building one costs more than running it.
SELECT_RESOLVED_ID = select(Story.resolved_id).where(Story.id == bindparam("story_id"))
RESOLVED_ID = SELECT_RESOLVED_ID.correlate(None).scalar_subquery()
IS_RESOLVED_STORY = Story.id == RESOLVED_ID
STORY_ARTICLES = (
    SELECT_ARTICLE_ROWS.where(Article.story_id == Story.id, IS_VISIBLE).correlate(Story).subquery()
)
ARTICLES_JSON = func.json_agg(STORY_ARTICLES.table_valued()).aggregate_order_by(
    *_build_newest_first_order(STORY_ARTICLES.c)
)
# One statement, so that the card's counts and the articles come from one snapshot.
SELECT_STORY_DETAIL = SELECT_STORY_CARDS.where(IS_RESOLVED_STORY).add_columns(
    select(func.coalesce(ARTICLES_JSON, func.json_build_array())).label("articles")
)


def load_rows(
    db_session: Session, statement: Executable, **parameters: object
) -> list[dict[str, Any]]:
    """Run `statement` on the connection, which skips the ORM's processing of each row."""
    db_session.flush()
    result = db_session.connection().execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def load_story_cards(
    db_session: Session, statement: Executable, now: datetime, **parameters: object
) -> list[StoryCardRow]:
    """Run `statement`, which extends SELECT_STORY_CARDS, and add each Radar score at `now`."""
    cards = load_rows(db_session, statement, **parameters)
    for card in cards:
        card["radar_score"] = calculate_radar_score(card["base_score"], card["first_seen_at"], now)
    return cards


def resolve_story_id(db_session: Session, story_id: UUID) -> UUID:
    """Return `story_id`, or the id of the story that it was merged into."""
    resolved_id = db_session.scalar(SELECT_RESOLVED_ID, {"story_id": story_id})
    if resolved_id is None:
        raise build_story_not_found_error(story_id)
    return resolved_id


def resolve_story(db_session: Session, story_id: UUID) -> Story:
    return db_session.get_one(Story, resolve_story_id(db_session, story_id))


def list_visible_articles(db_session: Session, story_id: UUID) -> Sequence[Article]:
    statement = SELECT_VISIBLE_ARTICLES.where(IS_RESOLVED_STORY)
    return db_session.scalars(statement, {"story_id": story_id}).all()


def get_story_detail(db_session: Session, story_id: UUID, now: datetime) -> StoryCardRow:
    """Return the card of the resolved story, with its `articles`."""
    cards = load_story_cards(db_session, SELECT_STORY_DETAIL, now, story_id=story_id)
    if not cards:
        raise build_story_not_found_error(story_id)
    return cards[0]


def build_story_not_found_error(story_id: UUID) -> YelpazeError:
    return YelpazeError(ErrorCode.NOT_FOUND, f"Story {story_id} does not exist")
