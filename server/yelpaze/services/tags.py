"""Tag search and the tags' story counts."""

from collections.abc import Collection, Sequence

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.orm import Session

from yelpaze.domain.turkish import create_slug
from yelpaze.models import Story, Tag
from yelpaze.models.base import TURKISH_COLLATION

TAG_LIST_LENGTH = 20

SELECT_TOP_TAGS = (
    select(Tag)
    .where(Tag.story_count > 0)
    .order_by(Tag.story_count.desc(), Tag.label.collate(TURKISH_COLLATION))
    .limit(TAG_LIST_LENGTH)
)


def list_popular_tags(db_session: Session) -> Sequence[Tag]:
    return db_session.scalars(SELECT_TOP_TAGS).all()


def search_tags(db_session: Session, prefix: str) -> Sequence[Tag]:
    """Match `prefix` at the start of any word, so that a surname finds the full name."""
    slug_prefix = create_slug(prefix)
    if not slug_prefix:
        return []
    has_prefix = Tag.slug.startswith(slug_prefix) | Tag.slug.contains(f"-{slug_prefix}")
    return db_session.scalars(SELECT_TOP_TAGS.where(has_prefix)).all()


def create_missing_tags(db_session: Session, labels_by_slug: dict[str, str]) -> None:
    if labels_by_slug:
        rows = [{"slug": slug, "label": label} for slug, label in labels_by_slug.items()]
        db_session.execute(insert(Tag).on_conflict_do_nothing(), rows)


def recount_tags(db_session: Session, slugs: Collection[str]) -> None:
    """Set each tag's `story_count` to the number of listed stories that carry it."""
    story_count = select(func.count()).where(
        Story.is_listed, Story.tag_slugs.contains(array([Tag.slug]))
    )
    db_session.execute(
        update(Tag).where(Tag.slug.in_(slugs)).values(story_count=story_count.scalar_subquery())
    )
