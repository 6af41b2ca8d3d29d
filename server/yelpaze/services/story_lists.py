"""The ranked story lists: feed, category feed, Radar and the editor's search."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, tuple_
from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.domain.ranking import RADAR_WINDOW
from yelpaze.domain.turkish import create_slug
from yelpaze.models import Profile, Story, StoryStatus
from yelpaze.services.stories import SELECT_STORY_CARDS, StoryCardRow, load_story_cards

RADAR_STORY_COUNT = 30
# The feed rank and the id of the last story of the previous page.
CURSOR_PATTERN = r"^[0-9]{1,9}\.[0-9]{1,17}_[0-9a-f]{32}$"


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Page:
    items: list[StoryCardRow]
    next_cursor: str | None


def get_feed_page(
    db_session: Session, profile: Profile, page_request: PageRequest, now: datetime
) -> Page:
    is_followed = Story.category.in_(profile.categories) | Story.tag_slugs.overlap(profile.tags)
    return _get_page(db_session, Story.is_listed & is_followed, page_request, now)


def get_category_page(
    db_session: Session, category: Category, page_request: PageRequest, now: datetime
) -> Page:
    return _get_page(db_session, Story.is_listed & (Story.category == category), page_request, now)


def search_open_stories(
    db_session: Session, query: str, page_request: PageRequest, now: datetime
) -> Page:
    """Page the open stories, single-source ones too, whose headline has every word of `query`."""
    condition = and_(
        Story.status == StoryStatus.OPEN,
        Story.article_count > 0,
        *(Story.headline_slug.contains(word) for word in create_slug(query).split("-")),
    )
    return _get_page(db_session, condition, page_request, now)


def list_radar_stories(
    db_session: Session, category: Category | None, now: datetime
) -> list[StoryCardRow]:
    statement = (
        SELECT_STORY_CARDS.where(Story.is_listed, Story.first_seen_at >= now - RADAR_WINDOW)
        .order_by(Story.radar_rank.desc())
        .limit(RADAR_STORY_COUNT)
    )
    if category is not None:
        statement = statement.where(Story.category == category)
    return load_story_cards(db_session, statement, now)


def list_stories_by_id(
    db_session: Session, story_ids: list[UUID], now: datetime
) -> list[StoryCardRow]:
    """Return the cards in the order of `story_ids`."""
    cards = load_story_cards(db_session, SELECT_STORY_CARDS.where(Story.id.in_(story_ids)), now)
    return sorted(cards, key=lambda card: story_ids.index(card["id"]))


def _get_page(
    db_session: Session, condition: ColumnElement[bool], page_request: PageRequest, now: datetime
) -> Page:
    # The one extra row tells whether another page follows.
    statement = (
        SELECT_STORY_CARDS.where(condition)
        .order_by(Story.feed_rank.desc(), Story.id.desc())
        .limit(page_request.limit + 1)
    )
    if page_request.cursor is not None:
        feed_rank, story_id = page_request.cursor.split("_")
        statement = statement.where(
            tuple_(Story.feed_rank, Story.id) < (float(feed_rank), UUID(story_id))
        )
    cards = load_story_cards(db_session, statement, now)
    if len(cards) <= page_request.limit:
        return Page(cards, next_cursor=None)
    items = cards[:-1]
    return Page(items, next_cursor=f"{items[-1]['feed_rank']!r}_{items[-1]['id'].hex}")
