"""Tag search and the tags' story counts."""

import re
from collections.abc import Collection

from sqlalchemy import Select, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.orm import Session

from yelpaze.domain.turkish import create_slug
from yelpaze.models import Story, Tag, TagPrefix
from yelpaze.services.stories import load_rows

TAG_LIST_LENGTH = 20
# The first two characters of each word of a slug.
WORD_PREFIX_PATTERN = re.compile(r"\b\w{1,2}")


def _select_top_tags(model: type[Tag | TagPrefix]) -> Select[str, str, int]:
    return (
        select(model.slug, model.label, model.story_count)
        .where(model.story_count > 0)
        .order_by(model.story_count.desc(), model.label)
        .limit(TAG_LIST_LENGTH)
    )


SELECT_TOP_TAGS = _select_top_tags(Tag)
SELECT_MATCHING_TAGS = _select_top_tags(TagPrefix).where(
    TagPrefix.prefix == bindparam("word_prefix"),
    func.strpos("-" + TagPrefix.slug, bindparam("word_sequence")) > 0,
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
        word_prefix=WORD_PREFIX_PATTERN.findall(slug_prefix)[0],
        word_sequence=f"-{slug_prefix}",
    )


def create_missing_tags(db_session: Session, labels_by_slug: dict[str, str]) -> None:
    if labels_by_slug:
        rows = [{"slug": slug, "label": label} for slug, label in labels_by_slug.items()]
        db_session.execute(insert(Tag).on_conflict_do_nothing(), rows)
        prefix_rows = [
            row | {"prefix": prefix}
            for row in rows
            for prefix in WORD_PREFIX_PATTERN.findall(row["slug"])
        ]
        db_session.execute(insert(TagPrefix).on_conflict_do_nothing(), prefix_rows)


def recount_tags(db_session: Session, slugs: Collection[str]) -> None:
    """Set each tag's `story_count` to the number of listed stories that carry it."""
    story_count = select(func.count()).where(
        Story.is_listed, Story.tag_slugs.contains(array([Tag.slug]))
    )
    db_session.execute(
        update(Tag).where(Tag.slug.in_(slugs)).values(story_count=story_count.scalar_subquery())
    )
    db_session.execute(
        update(TagPrefix)
        .where(
            Tag.slug.in_(slugs),
            TagPrefix.slug == Tag.slug,
            TagPrefix.story_count != Tag.story_count,
        )
        .values(story_count=Tag.story_count)
    )
