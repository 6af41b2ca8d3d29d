"""Outlets and their RSS feeds."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from yelpaze.domain.categories import Category
from yelpaze.domain.leaning import MAX_LEANING, MIN_LEANING
from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.models.base import Base, UuidPrimaryKey


class RssFeed(Base):
    __tablename__ = "rss_feeds"
    __table_args__ = (UniqueConstraint("source_id", "url"),)

    id: Mapped[UuidPrimaryKey]
    source_id: Mapped[UUID] = mapped_column(ForeignKey("sources.id"))
    url: Mapped[str]
    category: Mapped[Category | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    next_poll_at: Mapped[datetime]
    last_polled_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    failing_since: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    failure_cause: Mapped[RssFailureCause | None]
    failure_detail: Mapped[str | None]


class Source(Base):
    __tablename__ = "sources"
    __table_args__ = (
        CheckConstraint(f"leaning BETWEEN {MIN_LEANING} AND {MAX_LEANING}", name="leaning_range"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    domain: Mapped[str] = mapped_column(unique=True)
    # Lets a later import recognise the source after an editor has changed `domain`.
    catalogue_domain: Mapped[str | None] = mapped_column(unique=True)
    leaning: Mapped[int | None]
    leaning_note: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime]

    rss_feeds: Mapped[list[RssFeed]] = relationship(
        cascade="all, delete-orphan", order_by=RssFeed.url
    )
    # Loaded only by the queries of the editor console.
    last_article_at: Mapped[datetime | None] = query_expression()
