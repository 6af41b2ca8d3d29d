"""The articles about one event."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from yelpaze.domain.categories import Category
from yelpaze.models.base import Base, UuidPrimaryKey


class StoryStatus(StrEnum):
    OPEN = "open"
    MERGED = "merged"
    ARCHIVED = "archived"


class Story(Base):
    """Holds its whole card, so that a list is one query. `recompute_stories` keeps it current."""

    __tablename__ = "stories"
    __table_args__ = (
        CheckConstraint("(status = 'merged') = (merged_into IS NOT NULL)", name="merge_target"),
        CheckConstraint("merged_into <> id", name="no_self_merge"),
        CheckConstraint(
            "left_count + centre_count + right_count <= source_count"
            " AND source_count <= article_count",
            name="count_order",
        ),
        # Readers' saves and views join these columns without reading the wide rows.
        Index(None, "id", postgresql_include=["resolved_id", "category", "feed_rank"]),
        Index("ix_stories_feed", "feed_rank", "id", postgresql_where="is_listed"),
        Index("ix_stories_category", "category", "feed_rank", "id", postgresql_where="is_listed"),
        Index("ix_stories_radar", "radar_rank", postgresql_where="is_listed"),
        Index("ix_stories_category_radar", "category", "radar_rank", postgresql_where="is_listed"),
        Index("ix_stories_editor", "status", "feed_rank", "id"),
        Index(None, "tag_slugs", postgresql_using="gin", postgresql_where="is_listed"),
    )

    id: Mapped[UuidPrimaryKey]
    status: Mapped[StoryStatus] = mapped_column(default=StoryStatus.OPEN)
    # Always the end of the chain: a merge re-points the stories that were merged earlier.
    merged_into: Mapped[UUID | None] = mapped_column(ForeignKey("stories.id"))
    resolved_id: Mapped[UUID] = mapped_column(
        Computed("coalesce(merged_into, id)", persisted=True), index=True
    )
    # Whether the feed, the category feeds and the Radar may show the story.
    is_listed: Mapped[bool] = mapped_column(
        Computed("status = 'open' AND source_count >= 2", persisted=True)
    )

    headline: Mapped[str]
    headline_slug: Mapped[str] = mapped_column(default="")
    summary: Mapped[str | None]
    summary_source_name: Mapped[str | None]
    image_url: Mapped[str | None]
    category: Mapped[Category] = mapped_column(default=Category.AGENDA)
    tags: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    tag_slugs: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    representative_articles: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
    first_seen_at: Mapped[datetime]
    last_updated_at: Mapped[datetime] = mapped_column(index=True)

    article_count: Mapped[int] = mapped_column(default=0)
    source_count: Mapped[int] = mapped_column(default=0)
    left_count: Mapped[int] = mapped_column(default=0)
    centre_count: Mapped[int] = mapped_column(default=0)
    right_count: Mapped[int] = mapped_column(default=0)
    base_score: Mapped[int] = mapped_column(default=0)
    radar_rank: Mapped[float] = mapped_column(default=0)
    feed_rank: Mapped[float] = mapped_column(default=0)

    important: Mapped[bool] = mapped_column(default=False)
    # Set by any editor action; excludes the story from automatic merges.
    is_curated: Mapped[bool] = mapped_column(default=False)
    is_headline_locked: Mapped[bool] = mapped_column(default=False)
    is_category_locked: Mapped[bool] = mapped_column(default=False)
