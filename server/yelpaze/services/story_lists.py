"""The ranked story lists: feed, category feed, Radar and the editor's search."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Float, Text, Uuid, any_, bindparam, tuple_
from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.domain.ranking import RADAR_WINDOW, calculate_radar_rank
from yelpaze.domain.turkish import create_slug
from yelpaze.models import Profile, Story, StoryStatus
from yelpaze.services.stories import SELECT_STORY_CARDS, StoryCardRow, load_story_cards

RADAR_STORY_COUNT = 30
# The feed rank and the id of the last story of the previous page.
CURSOR_PATTERN = r"^[0-9]{1,9}\.[0-9]{1,17}_[0-9a-f]{32}$"
FIRST_PAGE_CURSOR = f"inf_{UUID(int=0).hex}"

SELECT_PAGE = (
    SELECT_STORY_CARDS.where(
        tuple_(Story.feed_rank, Story.id)
        < tuple_(bindparam("cursor_rank", type_=Float), bindparam("cursor_id", type_=Uuid))
    )
    .order_by(Story.feed_rank.desc(), Story.id.desc())
    .limit(bindparam("row_count"))
)
SELECT_FEED_PAGE = SELECT_PAGE.where(
    Story.is_listed,
    (Story.category == any_(bindparam("categories", type_=ARRAY(Text))))
    | Story.tag_slugs.overlap(bindparam("tags")),
)
SELECT_CATEGORY_PAGE = SELECT_PAGE.where(Story.is_listed, Story.category == bindparam("category"))
SELECT_RADAR = (
    SELECT_STORY_CARDS.where(
        Story.is_listed,
        Story.first_seen_at >= bindparam("window_start"),
        # Ends the index scan when the window has fewer than RADAR_STORY_COUNT stories.
        Story.radar_rank >= bindparam("min_rank"),
    )
    .order_by(Story.radar_rank.desc())
    .limit(RADAR_STORY_COUNT)
)
SELECT_CATEGORY_RADAR = SELECT_RADAR.where(Story.category == bindparam("category"))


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
    return _get_page(
        db_session,
        SELECT_FEED_PAGE,
        page_request,
        now,
        categories=profile.categories,
        tags=profile.tags,
    )


def get_category_page(
    db_session: Session, category: Category, page_request: PageRequest, now: datetime
) -> Page:
    return _get_page(db_session, SELECT_CATEGORY_PAGE, page_request, now, category=category)


def search_open_stories(
    db_session: Session, query: str, page_request: PageRequest, now: datetime
) -> Page:
    """Page the open stories, single-source ones too, whose headline has every word of `query`."""
    statement = SELECT_PAGE.where(
        Story.status == StoryStatus.OPEN,
        Story.article_count > 0,
        *(Story.headline_slug.contains(word) for word in create_slug(query).split("-")),
    )
    return _get_page(db_session, statement, page_request, now)


def list_radar_stories(
    db_session: Session, category: Category | None, now: datetime
) -> list[StoryCardRow]:
    window_start = now - RADAR_WINDOW
    return load_story_cards(
        db_session,
        SELECT_RADAR if category is None else SELECT_CATEGORY_RADAR,
        now,
        category=category,
        window_start=window_start,
        min_rank=calculate_radar_rank(0, window_start),
    )


def list_stories_by_id(
    db_session: Session, story_ids: list[UUID], now: datetime
) -> list[StoryCardRow]:
    """Return the cards in the order of `story_ids`."""
    cards = load_story_cards(db_session, SELECT_STORY_CARDS.where(Story.id.in_(story_ids)), now)
    return sorted(cards, key=lambda card: story_ids.index(card["id"]))


def _get_page(
    db_session: Session,
    statement: Executable,
    page_request: PageRequest,
    now: datetime,
    **parameters: object,
) -> Page:
    """Run `statement`, which extends SELECT_PAGE."""
    feed_rank, story_id = (page_request.cursor or FIRST_PAGE_CURSOR).split("_")
    cards = load_story_cards(
        db_session,
        statement,
        now,
        cursor_rank=float(feed_rank),
        cursor_id=UUID(story_id),
        # The one extra row tells whether another page follows.
        row_count=page_request.limit + 1,
        **parameters,
    )
    if len(cards) <= page_request.limit:
        return Page(cards, next_cursor=None)
    items = cards[:-1]
    return Page(items, next_cursor=f"{items[-1]['feed_rank']!r}_{items[-1]['id'].hex}")
