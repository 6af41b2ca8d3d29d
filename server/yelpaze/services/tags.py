"""Tag search and the tags' story counts."""

from collections.abc import Collection

from sqlalchemy import bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import TSQUERY, array, insert
from sqlalchemy.orm import Session

from yelpaze.domain.turkish import create_slug
from yelpaze.models import Story, Tag
from yelpaze.services.stories import load_rows

TAG_LIST_LENGTH = 20

SELECT_TOP_TAGS = (
    select(Tag.slug, Tag.label, Tag.story_count)
    .where(Tag.story_count > 0)
    .order_by(Tag.story_count.desc(), Tag.label)
    .limit(TAG_LIST_LENGTH)
)
SELECT_MATCHING_TAGS = SELECT_TOP_TAGS.where(
    # The first condition can use an index; the second checks the order of the words.
    Tag.words.bool_op("@@")(cast(bindparam("word_query"), TSQUERY)),
    ("-" + Tag.slug).contains(bindparam("word_sequence")),
)


def list_popular_tags(db_session: Session) -> list[dict[str, object]]:
    return load_rows(db_session, SELECT_TOP_TAGS)


def search_tags(db_session: Session, prefix: str) -> list[dict[str, object]]:
    """Match `prefix` at the start of any word, so that a surname finds the full name."""
    slug_prefix = create_slug(prefix)
    if not slug_prefix:
        return []
    return load_rows(
        db_session,
        SELECT_MATCHING_TAGS,
        word_query=f"{slug_prefix.replace('-', ' & ')}:*",
        word_sequence=f"-{slug_prefix}",
    )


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
